import { isConfirmed, isConfirmedTeamLead, wasAccepted } from './assignments';
import type { Assignment, Job, TimeEntry } from './documents';
import { hasJobStarted } from './jobs';
import type { WorkedTimes } from './primitives';
import { areWorkedTimesEqual, getNetMinutes, normalizeWorkedTimes } from './workedTimes';

export interface TimeEntryTarget {
  /** The assignment whose hours are written. */
  member: Assignment;
  /** The writer's own assignment on the same job; equal to `member` for one's own hours. */
  editor: Assignment;
  existingEntry: TimeEntry | undefined;
}

export type TimeEntryRefusal =
  'permissionDenied' | 'jobCancelled' | 'entryLocked' | 'entrySetByTeamLead';

export function isSetByTeamLead(entry: TimeEntry): boolean {
  return entry.editedBy !== entry.workerId;
}

/** Decides whether `editor` may write the entry. `validateWorkedTimes` checks the values. */
export function getTimeEntryRefusal(
  { member, editor, existingEntry }: TimeEntryTarget,
  job: Job,
  now: Date,
): TimeEntryRefusal | null {
  const isTeamLead = isConfirmedTeamLead(editor);
  if (editor.id !== member.id && !isTeamLead) return 'permissionDenied';
  if (!wasAccepted(member)) return 'permissionDenied';

  // After the start, hours may have been worked despite a cancellation, withdrawal or no-show.
  if (!hasJobStarted(job, now)) {
    if (job.state === 'cancelled') return 'jobCancelled';
    if (!isConfirmed(member)) return 'permissionDenied';
  }

  if (existingEntry?.state === 'locked') return 'entryLocked';
  if (existingEntry && isSetByTeamLead(existingEntry) && !isTeamLead) return 'entrySetByTeamLead';
  return null;
}

/** Builds the entry that results from writing `times`, on the server and in the outbox overlay. */
export function buildTimeEntry(
  { member, editor, existingEntry }: TimeEntryTarget,
  times: WorkedTimes,
  updatedAt: string,
): TimeEntry {
  const entry: TimeEntry = {
    id: member.id,
    companyId: member.companyId,
    assignmentId: member.id,
    jobId: member.jobId,
    workerId: member.workerId,
    ...normalizeWorkedTimes(times),
    netMinutes: getNetMinutes(times),
    state: existingEntry && isConfirmedTeamLead(editor) ? 'corrected' : 'submitted',
    editedBy: editor.workerId,
    editedByName: editor.workerName,
    updatedAt,
  };
  if (!existingEntry) return entry;

  const previousTimes = areWorkedTimesEqual(existingEntry, times)
    ? existingEntry.previousTimes
    : normalizeWorkedTimes(existingEntry);
  return previousTimes ? { ...entry, previousTimes } : entry;
}
