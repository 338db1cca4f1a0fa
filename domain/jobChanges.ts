import * as v from 'valibot';
import { type FieldChange, type Job, type JobContent, jobContentSchema } from './documents';
import { compareIsoStrings } from './instants';

export const JOB_CONTENT_FIELDS = v.keyof(jobContentSchema).options;

export interface UnseenChange {
  field: keyof JobContent;
  previousValue: FieldChange['previousValue'];
  currentValue: FieldChange['previousValue'];
}

/** Lists the fields whose current value differs from the value at `lastSeenVersion`. */
export function getUnseenChanges(job: Job, lastSeenVersion: number): UnseenChange[] {
  // Triggers can record edits out of order, so `changedAt` orders them, not `version`.
  const unseenRecords = job.fieldChanges
    .filter((change) => change.version > lastSeenVersion)
    .sort((first, second) => compareIsoStrings(first.changedAt, second.changedAt));

  return JOB_CONTENT_FIELDS.flatMap((field) => {
    const earliestRecord = unseenRecords.find((change) => change.field === field);
    const currentValue = job[field] ?? null;
    if (!earliestRecord || earliestRecord.previousValue === currentValue) return [];
    return [{ field, previousValue: earliestRecord.previousValue, currentValue }];
  });
}
