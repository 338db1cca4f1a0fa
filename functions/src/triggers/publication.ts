// Publishing an assignment makes it visible: `Job.workerIds` grants access to the job, and
// `Assignment.jobEnd` places the assignment in the app's range query.
import { getAssignmentId } from '@/domain/assignments';
import {
  type Assignment,
  assignmentSchema,
  type Job,
  jobSchema,
  workerSchema,
} from '@/domain/documents';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { retryOnConflict, runTransaction } from '../firestore/conflicts';
import { hasFieldValues, parseOrSkipDocument } from '../firestore/snapshots';

type AssignmentKey = Pick<Assignment, 'jobId' | 'workerId'>;

export interface Publication {
  assignment: Assignment;
  job: Job;
}

/**
 * Brings the fields that are copied between assignment, job and worker up to date. Returns the
 * current documents, or undefined when the assignment cannot be published.
 */
export function publishAssignment(
  firestore: Firestore,
  { jobId, workerId }: AssignmentKey,
): Promise<Publication | undefined> {
  const assignmentRef = firestore.doc(`assignments/${getAssignmentId(jobId, workerId)}`);
  const jobRef = firestore.doc(`jobs/${jobId}`);
  const workerRef = firestore.doc(`workers/${workerId}`);

  return retryOnConflict(async () => {
    const [snapshot, jobSnapshot, workerSnapshot] = await firestore.getAll(
      assignmentRef,
      jobRef,
      workerRef,
    );
    const assignment = parseOrSkipDocument(assignmentSchema, snapshot);
    if (!assignment) return undefined;

    const { companyId } = assignment;
    const job = parseOrSkipDocument(jobSchema, jobSnapshot);
    const worker = parseOrSkipDocument(workerSchema, workerSnapshot);
    if (job?.companyId !== companyId || worker?.companyId !== companyId) {
      logger.error(
        `Assignment ${assignment.id} has no valid job and worker in company ${companyId}`,
      );
      return undefined;
    }

    const copiedFields = {
      workerName: worker.name,
      jobEnd: job.end,
      lastSeenVersion: assignment.lastSeenVersion ?? job.version,
    };
    const hasAccess = job.workerIds.includes(workerId);
    if (!hasAccess || !hasFieldValues(snapshot, copiedFields)) {
      const batch = firestore.batch();
      batch.update(assignmentRef, copiedFields, { lastUpdateTime: snapshot?.updateTime });
      // The job has no precondition, so simultaneous invitations do not conflict. If a copied
      // value is stale by now, the trigger of this write corrects it.
      if (!hasAccess) batch.update(jobRef, { workerIds: FieldValue.arrayUnion(workerId) });
      await batch.commit();
    }
    return { assignment: { ...assignment, ...copiedFields }, job };
  });
}

/** Ends the worker's access to the job, unless the assignment has been created again. */
export async function unpublishAssignment(
  firestore: Firestore,
  { jobId, workerId }: AssignmentKey,
): Promise<void> {
  const assignmentRef = firestore.doc(`assignments/${getAssignmentId(jobId, workerId)}`);
  const jobRef = firestore.doc(`jobs/${jobId}`);
  await runTransaction(firestore, async (transaction) => {
    // The job is read without a lock, so simultaneous deletions do not block each other.
    const [assignment, job] = await Promise.all([transaction.get(assignmentRef), jobRef.get()]);
    if (assignment.exists || !job.exists) return;
    transaction.update(jobRef, { workerIds: FieldValue.arrayRemove(workerId) });
  });
}
