import { assignmentSchema, timeEntrySchema } from '@/domain/documents';
import { type SubmitTimeEntryRequest, submitTimeEntryRequestSchema } from '@/domain/requests';
import { buildTimeEntry, getTimeEntryRefusal } from '@/domain/timeEntries';
import { areWorkedTimesValid } from '@/domain/workedTimes';
import type { Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { parseDocument } from '../firestore/snapshots';
import { readCallerAssignment, readJob, requireCompanyDocument } from './access';
import { type Call, parseWorkerRequest } from './calls';
import { applyInTransaction, type RequestContext } from './idempotency';
import { createRefusal } from './refusals';
import { appendRevision, writeTimeEntry } from './timeEntryWrites';

async function applyTimeEntry(
  transaction: Transaction,
  context: RequestContext<SubmitTimeEntryRequest>,
): Promise<void> {
  const { firestore, request, caller, target, now } = context;
  const member = requireCompanyDocument(assignmentSchema, target, caller);
  const editor = await readCallerAssignment(transaction, context, member);
  const [job, entrySnapshot] = await Promise.all([
    readJob(context, member.jobId),
    transaction.get(firestore.doc(`timeEntries/${member.id}`)),
  ]);

  const entryTarget = {
    member,
    editor,
    existingEntry: parseDocument(timeEntrySchema, entrySnapshot),
  };
  const subject = `assignment ${member.id}, ${request.start} to ${request.end}`;
  const refusalReason = getTimeEntryRefusal(entryTarget, job, now);
  if (refusalReason) throw createRefusal(refusalReason, subject);
  if (!areWorkedTimesValid(request)) throw createRefusal('invalidTimeEntry', subject);

  const entry = buildTimeEntry(entryTarget, request, now.toISOString());
  writeTimeEntry(transaction, firestore, entry);
  appendRevision(transaction, firestore, entry, request.requestId);
}

export async function submitTimeEntry(dependencies: Dependencies, call: Call): Promise<void> {
  const request = parseWorkerRequest(submitTimeEntryRequestSchema, call);
  const targetPath = `assignments/${request.assignmentId}`;
  await applyInTransaction(dependencies, { request, targetPath, apply: applyTimeEntry });
}
