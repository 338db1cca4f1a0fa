import { getAssignmentId, isConfirmedTeamLead } from '@/domain/assignments';
import {
  type Assignment,
  assignmentSchema,
  type Signature,
  timeEntrySchema,
} from '@/domain/documents';
import { type SaveSignatureRequest, saveSignatureRequestSchema } from '@/domain/requests';
import { type CrewRecords, findMembersWithoutEntry, lockSignedEntries } from '@/domain/signatures';
import { areWorkedTimesValid, normalizeWorkedTimes } from '@/domain/workedTimes';
import type { Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { queryByJob } from '../firestore/queries';
import { parseOrSkipDocuments } from '../firestore/snapshots';
import { readJob, requireCompanyDocument } from './access';
import { type Call, parseWorkerRequest } from './calls';
import { applyInTransaction, type RequestContext } from './idempotency';
import { createRefusal } from './refusals';
import { appendRevision, writeTimeEntry } from './timeEntryWrites';

/**
 * The query runs outside the transaction and only finds the documents to lock. A locking query
 * deadlocks with a trigger that writes the leader's assignment, which is locked already.
 */
async function readCrewRecords(
  transaction: Transaction,
  context: RequestContext<SaveSignatureRequest>,
): Promise<CrewRecords> {
  const { firestore, request, caller } = context;
  const job = { id: request.jobId, companyId: caller.companyId };
  const [{ docs: members }] = await Promise.all([
    queryByJob(firestore, 'assignments', job).where('answer', '==', 'accepted').select().get(),
    // Refuses a job of another company.
    readJob(context, job.id),
  ]);
  const [assignments, timeEntries] = await Promise.all([
    transaction.getAll(...members.map(({ ref }) => ref)),
    transaction.getAll(...members.map(({ id }) => firestore.doc(`timeEntries/${id}`))),
  ]);
  return {
    assignments: parseOrSkipDocuments(assignmentSchema, assignments),
    timeEntries: parseOrSkipDocuments(timeEntrySchema, timeEntries),
  };
}

function buildSignature(
  request: SaveSignatureRequest,
  teamLead: Assignment,
): Omit<Signature, 'id'> {
  return {
    companyId: teamLead.companyId,
    jobId: teamLead.jobId,
    signerName: request.signerName,
    strokesSvg: request.strokesSvg,
    signedAt: request.signedAt,
    capturedBy: teamLead.workerId,
    signedEntries: request.signedEntries.map((entry) => ({
      assignmentId: entry.assignmentId,
      ...normalizeWorkedTimes(entry),
    })),
  };
}

async function applySignature(
  transaction: Transaction,
  context: RequestContext<SaveSignatureRequest>,
): Promise<void> {
  const { firestore, request, caller, target, now } = context;
  const { requestId, jobId, signedEntries } = request;
  const teamLead = requireCompanyDocument(assignmentSchema, target, caller);
  if (!isConfirmedTeamLead(teamLead)) throw createRefusal('permissionDenied', `job ${jobId}`);

  const invalidEntry = signedEntries.find((entry) => !areWorkedTimesValid(entry));
  if (invalidEntry) {
    throw createRefusal('invalidTimeEntry', `assignment ${invalidEntry.assignmentId}`);
  }

  const crew = await readCrewRecords(transaction, context);
  const missingIds = findMembersWithoutEntry(crew).map((member) => member.id);
  if (missingIds.length > 0) {
    throw createRefusal('crewEntriesMissing', `assignments ${missingIds.join(', ')}`);
  }

  transaction.create(firestore.doc(`signatures/${requestId}`), buildSignature(request, teamLead));
  const signature = { id: requestId, signedEntries };
  const lockedEntries = lockSignedEntries(crew, signature, teamLead, now.toISOString());
  for (const { entry, isRevised } of lockedEntries) {
    writeTimeEntry(transaction, firestore, entry);
    if (isRevised) appendRevision(transaction, firestore, entry, requestId);
  }
}

export async function saveSignature(dependencies: Dependencies, call: Call): Promise<void> {
  const request = parseWorkerRequest(saveSignatureRequestSchema, call);
  const targetPath = `assignments/${getAssignmentId(request.jobId, request.callerId)}`;
  await applyInTransaction(dependencies, { request, targetPath, apply: applySignature });
}
