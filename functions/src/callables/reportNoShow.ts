import { assignmentSchema, type NoShowReport, statusEventSchema } from '@/domain/documents';
import { getNoShowRefusal } from '@/domain/noShows';
import { type ReportNoShowRequest, reportNoShowRequestSchema } from '@/domain/requests';
import { getEffectiveState } from '@/domain/statuses';
import type { Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { queryStatusEvents } from '../firestore/queries';
import { parseOrSkipDocuments } from '../firestore/snapshots';
import { readCallerAssignment, readJob, requireCompanyDocument } from './access';
import { type Call, parseWorkerRequest } from './calls';
import { applyInTransaction, type RequestContext } from './idempotency';
import { createRefusal } from './refusals';

async function applyNoShow(
  transaction: Transaction,
  context: RequestContext<ReportNoShowRequest>,
): Promise<void> {
  const { firestore, request, caller, target, now } = context;
  const member = requireCompanyDocument(assignmentSchema, target, caller);
  const reporter = await readCallerAssignment(transaction, context, member);
  const [job, eventsSnapshot] = await Promise.all([
    readJob(context, member.jobId),
    transaction.get(queryStatusEvents(firestore, member)),
  ]);

  const events = parseOrSkipDocuments(statusEventSchema, eventsSnapshot.docs);
  const refusalReason = getNoShowRefusal({
    job,
    reporter,
    member: { ...member, state: getEffectiveState(member.state, events) },
    reportedAt: request.at,
    now,
  });
  if (refusalReason) throw createRefusal(refusalReason, `assignment ${member.id} at ${request.at}`);

  const report: Omit<NoShowReport, 'id'> = {
    companyId: member.companyId,
    assignmentId: member.id,
    jobId: member.jobId,
    workerId: member.workerId,
    comment: request.comment,
    reportedBy: caller.id,
    at: request.at,
  };
  transaction.create(firestore.doc(`noShowReports/${request.requestId}`), report);
  transaction.update(firestore.doc(`assignments/${member.id}`), { state: 'noShow' });
}

export async function reportNoShow(dependencies: Dependencies, call: Call): Promise<void> {
  const request = parseWorkerRequest(reportNoShowRequestSchema, call);
  const targetPath = `assignments/${request.assignmentId}`;
  await applyInTransaction(dependencies, { request, targetPath, apply: applyNoShow });
}
