import { getAssignmentId, isConfirmed, isPendingOrAccepted } from '@/domain/assignments';
import { type Assignment, assignmentSchema } from '@/domain/documents';
import { hasJobEnded } from '@/domain/jobs';
import * as v from 'valibot';
import type { Dependencies } from '../dependencies';
import { parseOrSkipDocument } from '../firestore/snapshots';
import { notifyAboutJob } from '../push/notifications';
import type { JobPushKind } from '../push/pushTexts';
import { type Publication, publishAssignment, unpublishAssignment } from './publication';
import { syncJob } from './syncJob';
import type { WriteEvent } from './writeEvents';

// Only the identifying fields, so that deleting a malformed assignment also ends access.
const assignmentKeySchema = v.pipe(
  v.pick(assignmentSchema, ['id', 'jobId', 'workerId']),
  v.forward(
    v.check(({ id, jobId, workerId }) => id === getAssignmentId(jobId, workerId)),
    ['id'],
  ),
);

/** The push that announces the assignment's condition. An invitation must be published first. */
function getPushKind(assignment: Assignment): JobPushKind | undefined {
  if (assignment.answer === 'withdrawn') return 'withdrawal';
  if (assignment.state === 'noShow') return 'noShow';
  if (assignment.answer === 'pending' && assignment.jobEnd) return 'invitation';
  return undefined;
}

function getTransitionPushKind(
  before: Assignment | undefined,
  after: Assignment,
): JobPushKind | undefined {
  const kind = getPushKind(after);
  if (before && getPushKind(before) === kind) return undefined;
  if (kind === 'withdrawal' && !(before && isPendingOrAccepted(before))) return undefined;
  return kind;
}

function isPushCurrent(kind: JobPushKind, { assignment, job }: Publication, now: Date): boolean {
  if (getPushKind(assignment) !== kind) return false;
  return kind !== 'invitation' || (job.state !== 'cancelled' && !hasJobEnded(job, now));
}

function needsPublishing(before: Assignment | undefined, after: Assignment): boolean {
  if (!before || !after.jobEnd) return true;
  return before.jobEnd !== after.jobEnd || before.workerName !== after.workerName;
}

async function handleDeletion(dependencies: Dependencies, event: WriteEvent): Promise<void> {
  const key = parseOrSkipDocument(assignmentKeySchema, event.before);
  if (!key) return;
  await unpublishAssignment(dependencies.firestore, key);
  await syncJob(dependencies, key.jobId);
}

/** Publishes the assignment, updates the job's state, and tells the worker what happened. */
export async function handleAssignmentWrite(
  dependencies: Dependencies,
  event: WriteEvent,
): Promise<void> {
  if (!event.after.exists) return handleDeletion(dependencies, event);

  const after = parseOrSkipDocument(assignmentSchema, event.after);
  if (!after || !parseOrSkipDocument(assignmentKeySchema, event.after)) return;
  const before = parseOrSkipDocument(assignmentSchema, event.before);

  const wasConfirmed = before !== undefined && isConfirmed(before);
  if (wasConfirmed !== isConfirmed(after)) await syncJob(dependencies, after.jobId);

  const kind = getTransitionPushKind(before, after);
  if (!kind && !needsPublishing(before, after)) return;

  const publication = await publishAssignment(dependencies.firestore, after);
  if (!kind || !publication || !isPushCurrent(kind, publication, dependencies.getNow())) return;
  await notifyAboutJob(dependencies, {
    eventId: event.eventId,
    kind,
    job: publication.job,
    workerIds: [after.workerId],
  });
}
