import { getAssignmentId, isPendingOrAccepted } from '@/domain/assignments';
import {
  type Assignment,
  assignmentSchema,
  type Job,
  statusEventSchema,
  type Worker,
} from '@/domain/documents';
import { getEffectiveState } from '@/domain/statuses';
import { queryByJob, queryStatusEvents } from '@/functions/src/firestore/queries';
import { waitUntil } from '../scripts/waitUntil';
import type { Dispatcher } from './connection';
import { readDocument, readDocuments } from './documents';
import { readEditableJob } from './jobs';

export type AssignmentFields = Partial<
  Pick<
    Assignment,
    'isTeamLead' | 'answer' | 'state' | 'answeredAt' | 'declineReason' | 'lastStatusAt'
  >
>;

export function readAssignment(dispatcher: Dispatcher, assignmentId: string): Promise<Assignment> {
  return readDocument(dispatcher, 'assignments', assignmentSchema, assignmentId);
}

/** Creates or overwrites an assignment, by default as an invitation, and returns its ID. */
export async function writeAssignment(
  { firestore }: Dispatcher,
  job: Job,
  workerId: string,
  fields: AssignmentFields = {},
): Promise<string> {
  const { isTeamLead = false, answer = 'pending' } = fields;
  const state = fields.state ?? (answer === 'accepted' ? 'confirmed' : 'invited');
  const id = getAssignmentId(job.id, workerId);
  await firestore.doc(`assignments/${id}`).set({
    ...fields,
    companyId: job.companyId,
    jobId: job.id,
    workerId,
    isTeamLead,
    answer,
    state,
  });
  return id;
}

export function waitUntilPublished(
  dispatcher: Dispatcher,
  assignmentId: string,
): Promise<Assignment> {
  return waitUntil(`assignment ${assignmentId} is published`, async () => {
    const assignment = await readAssignment(dispatcher, assignmentId);
    return assignment.jobEnd ? assignment : undefined;
  });
}

/**
 * Returns the workers who were invited. Workers who are pending or have accepted are skipped,
 * because overwriting their assignment would discard the answer.
 */
export async function inviteWorkers(
  dispatcher: Dispatcher,
  jobId: string,
  workers: Worker[],
  { isTeamLead = false } = {},
): Promise<Worker[]> {
  const job = await readEditableJob(dispatcher, jobId);
  for (const { companyId, active, email } of workers) {
    if (companyId !== job.companyId)
      throw new Error(`Worker ${email} is not in the company of job ${job.id}`);
    if (!active) throw new Error(`Worker ${email} is deactivated`);
  }

  const assignments = await readDocuments(
    queryByJob(dispatcher.firestore, 'assignments', job),
    assignmentSchema,
  );
  const skippedIds = new Set(
    assignments.filter(isPendingOrAccepted).map(({ workerId }) => workerId),
  );
  const workersById = new Map(workers.map((worker) => [worker.id, worker]));
  const invitedWorkers = [...workersById.values()].filter(({ id }) => !skippedIds.has(id));
  await Promise.all(
    invitedWorkers.map(({ id }) => writeAssignment(dispatcher, job, id, { isTeamLead })),
  );
  return invitedWorkers;
}

export async function withdrawAssignment(
  dispatcher: Dispatcher,
  assignmentId: string,
): Promise<void> {
  const assignment = await readAssignment(dispatcher, assignmentId);
  if (!isPendingOrAccepted(assignment)) {
    throw new Error(`Assignment ${assignmentId} is already ${assignment.answer}`);
  }
  await dispatcher.firestore.doc(`assignments/${assignmentId}`).update({ answer: 'withdrawn' });
}

/** Restores the state that the worker's status events imply. The report stays on record. */
export async function revertNoShow(dispatcher: Dispatcher, assignmentId: string): Promise<void> {
  const { firestore } = dispatcher;
  const assignment = await readAssignment(dispatcher, assignmentId);
  if (assignment.state !== 'noShow') {
    throw new Error(`Assignment ${assignmentId} has state ${assignment.state}, not noShow`);
  }

  const events = await readDocuments(queryStatusEvents(firestore, assignment), statusEventSchema);
  const state = getEffectiveState('confirmed', events);
  const lastStatusAt = events.find((event) => event.kind === state)?.at;
  await firestore.doc(`assignments/${assignmentId}`).update({ state, lastStatusAt });
}
