import { isPendingOrAccepted } from '@/domain/assignments';
import {
  assignmentSchema,
  type FieldChange,
  type Job,
  type JobContent,
  jobSchema,
} from '@/domain/documents';
import { JOB_CONTENT_FIELDS } from '@/domain/jobChanges';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as v from 'valibot';
import type { Dependencies } from '../dependencies';
import { queryByJob } from '../firestore/queries';
import { parseOrSkipDocuments } from '../firestore/snapshots';
import { notifyAboutJob } from '../push/notifications';
import type { JobPushKind } from '../push/pushTexts';
import { publishAssignment } from './publication';
import { syncJob, type UnversionedChange } from './syncJob';
import { getWriteTime, type WriteEvent } from './writeEvents';

type TrackedField = keyof JobContent | 'state';

// A write of one of these is checked even when it is no change for the workers: a time can need
// normalizing, and a state can have been derived from a count that is outdated by now.
const DERIVED_FIELDS = ['start', 'end', 'state'];

/** Returns the normalized value, or null for a missing or malformed one. */
function getFieldValue(
  snapshot: DocumentSnapshot,
  field: TrackedField,
): FieldChange['previousValue'] {
  const result = v.safeParse(jobSchema.entries[field], snapshot.get(field));
  return result.success ? (result.output ?? null) : null;
}

function isCancelled(snapshot: DocumentSnapshot): boolean {
  return snapshot.get('state') === 'cancelled';
}

/** Lists edits of content, and a cancellation or its reversal. The functions write neither. */
function listChanges(event: WriteEvent): UnversionedChange[] {
  const { eventId, before, after } = event;
  if (!before.exists) return [];

  const changedFields: TrackedField[] = JOB_CONTENT_FIELDS.filter(
    (field) => getFieldValue(before, field) !== getFieldValue(after, field),
  );
  if (isCancelled(before) !== isCancelled(after)) changedFields.push('state');

  const changedAt = getWriteTime(event);
  return changedFields.map((field) => ({
    eventId,
    changedAt,
    field,
    previousValue: getFieldValue(before, field),
  }));
}

/** Returns undefined when the push would contradict the job's current state. */
function getPushKind({ before, after }: WriteEvent, currentJob: Job): JobPushKind | undefined {
  const isCancellation = !isCancelled(before) && isCancelled(after);
  if (currentJob.state === 'cancelled') return isCancellation ? 'cancellation' : undefined;
  return isCancellation ? undefined : 'change';
}

/** Versions the dispatch tool's edit, announces it, and updates the job's assignments. */
export async function handleJobWrite(dependencies: Dependencies, event: WriteEvent): Promise<void> {
  const { firestore } = dependencies;
  const { eventId, before, after } = event;
  if (!after.exists) return;

  const changes = listChanges(event);
  const isDerivedFieldWritten = DERIVED_FIELDS.some(
    (field) => before.get(field) !== after.get(field),
  );
  if (changes.length === 0 && !isDerivedFieldWritten) return;

  const job = await syncJob(dependencies, after.id, changes);
  if (!job || changes.length === 0) return;

  const { docs } = await queryByJob(firestore, 'assignments', job).get();
  const assignments = parseOrSkipDocuments(assignmentSchema, docs);
  const kind = getPushKind(event, job);
  if (kind) {
    const workerIds = assignments.filter(isPendingOrAccepted).map(({ workerId }) => workerId);
    await notifyAboutJob(dependencies, { eventId, kind, job, workerIds });
  }

  const staleAssignments = assignments.filter((assignment) => assignment.jobEnd !== job.end);
  await Promise.all(staleAssignments.map((assignment) => publishAssignment(firestore, assignment)));
}
