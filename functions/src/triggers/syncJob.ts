import { type FieldChange, type Job, jobSchema } from '@/domain/documents';
import { deriveJobState } from '@/domain/jobs';
import type { Dependencies } from '../dependencies';
import { retryOnConflict } from '../firestore/conflicts';
import { countConfirmedAssignments } from '../firestore/queries';
import { hasFieldValues, parseOrSkipDocument } from '../firestore/snapshots';

// Keeps an often edited job below Firestore's document size limit.
const MAX_FIELD_CHANGE_COUNT = 200;

export type UnversionedChange = Omit<FieldChange, 'version'>;

/** Raises the version once for the changes of one event, unless the event is already recorded. */
function recordChanges(job: Job, changes: UnversionedChange[], updatedAt: string): Job {
  const recordedEventIds = new Set(job.fieldChanges.map((change) => change.eventId));
  if (changes.every((change) => recordedEventIds.has(change.eventId))) return job;

  const version = job.version + 1;
  const fieldChanges = [...job.fieldChanges, ...changes.map((change) => ({ ...change, version }))];
  return { ...job, version, updatedAt, fieldChanges: fieldChanges.slice(-MAX_FIELD_CHANGE_COUNT) };
}

/**
 * Records `changes`, normalizes the job's times and derives its state. Returns the resulting job,
 * or undefined when it is missing or malformed.
 */
export function syncJob(
  { firestore, getNow }: Dependencies,
  jobId: string,
  changes: UnversionedChange[] = [],
): Promise<Job | undefined> {
  return retryOnConflict(async () => {
    const snapshot = await firestore.doc(`jobs/${jobId}`).get();
    const storedJob = parseOrSkipDocument(jobSchema, snapshot);
    if (!storedJob) return undefined;

    const now = getNow().toISOString();
    const job = recordChanges(storedJob, changes, now);
    const derivedFields = {
      start: job.start,
      end: job.end,
      state: deriveJobState(job, await countConfirmedAssignments(firestore, job)),
      version: job.version,
      updatedAt: job.updatedAt ?? now,
    };
    if (!hasFieldValues(snapshot, derivedFields)) {
      await snapshot.ref.update(
        { ...derivedFields, fieldChanges: job.fieldChanges },
        { lastUpdateTime: snapshot.updateTime },
      );
    }
    return { ...job, ...derivedFields };
  });
}
