import { getAnswerRefusal } from '@/domain/answers';
import { assignmentSchema, jobSchema } from '@/domain/documents';
import { deriveJobState } from '@/domain/jobs';
import { type AnswerInvitationRequest, answerInvitationRequestSchema } from '@/domain/requests';
import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { countConfirmedAssignments } from '../firestore/queries';
import { requireCompanyDocument } from './access';
import { type Call, parseWorkerRequest } from './calls';
import { applyOptimistically, type RequestContext } from './idempotency';
import { createRefusal } from './refusals';

async function applyAnswer(
  batch: WriteBatch,
  { firestore, request, caller, target, now }: RequestContext<AnswerInvitationRequest>,
): Promise<void> {
  const assignment = requireCompanyDocument(assignmentSchema, target, caller);
  const subject = `assignment ${assignment.id}`;
  if (assignment.workerId !== caller.id) throw createRefusal('permissionDenied', subject);

  // The job is read before the count, so an accept that the count misses fails the precondition.
  const jobSnapshot = await firestore.doc(`jobs/${assignment.jobId}`).get();
  const job = requireCompanyDocument(jobSchema, jobSnapshot, caller);
  const confirmedCount = await countConfirmedAssignments(firestore, job);
  const refusalReason = getAnswerRefusal({ request, job, assignment, confirmedCount, now });
  if (refusalReason) throw createRefusal(refusalReason, subject);

  const isAccepted = request.answer === 'accepted';
  const declineReason = isAccepted ? null : request.declineReason;
  batch.update(
    firestore.doc(`assignments/${assignment.id}`),
    {
      answer: request.answer,
      answeredAt: now.toISOString(),
      state: isAccepted ? 'confirmed' : 'invited',
      declineReason: declineReason || FieldValue.delete(),
    },
    { lastUpdateTime: target?.updateTime },
  );
  if (!isAccepted) return;

  // A write that changes no value keeps its update time, so `lastAcceptRequestId` must always
  // change. It includes the caller because a requestId is unique only per worker.
  batch.update(
    jobSnapshot.ref,
    {
      lastAcceptRequestId: `${caller.id}/${request.requestId}`,
      state: deriveJobState(job, confirmedCount + 1),
    },
    { lastUpdateTime: jobSnapshot.updateTime },
  );
}

export async function answerInvitation(dependencies: Dependencies, call: Call): Promise<void> {
  const request = parseWorkerRequest(answerInvitationRequestSchema, call);
  const targetPath = `assignments/${request.assignmentId}`;
  await applyOptimistically(dependencies, { request, targetPath, apply: applyAnswer });
}
