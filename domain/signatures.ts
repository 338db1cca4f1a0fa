import { isConfirmed } from './assignments';
import type { Assignment, Signature, TimeEntry } from './documents';
import { buildTimeEntry } from './timeEntries';
import { areWorkedTimesEqual } from './workedTimes';

/** One job's assignments and time entries, including at least those of its confirmed members. */
export interface CrewRecords {
  assignments: Assignment[];
  timeEntries: TimeEntry[];
}

export interface LockedEntry {
  entry: TimeEntry;
  /** True when the stored times differed from the signed times and were replaced. */
  isRevised: boolean;
}

export function findMembersWithoutEntry({ assignments, timeEntries }: CrewRecords): Assignment[] {
  const entryIds = new Set(timeEntries.map((entry) => entry.id));
  return assignments.filter((member) => isConfirmed(member) && !entryIds.has(member.id));
}

/**
 * Returns the entries that `signature` locks, at the times the customer saw. Entries that are
 * already locked, unlisted or not a confirmed member's are omitted.
 */
export function lockSignedEntries(
  crew: CrewRecords,
  signature: Pick<Signature, 'id' | 'signedEntries'>,
  teamLead: Assignment,
  updatedAt: string,
): LockedEntry[] {
  const membersById = new Map(crew.assignments.map((member) => [member.id, member]));
  const entriesById = new Map(crew.timeEntries.map((entry) => [entry.id, entry]));

  return signature.signedEntries.flatMap((signedTimes) => {
    const member = membersById.get(signedTimes.assignmentId);
    const existingEntry = entriesById.get(signedTimes.assignmentId);
    if (!member || !isConfirmed(member)) return [];
    if (!existingEntry || existingEntry.state === 'locked') return [];

    const isRevised = !areWorkedTimesEqual(existingEntry, signedTimes);
    const entry = isRevised
      ? buildTimeEntry({ member, editor: teamLead, existingEntry }, signedTimes, updatedAt)
      : existingEntry;
    return [
      { entry: { ...entry, state: 'locked', signatureId: signature.id, updatedAt }, isRevised },
    ];
  });
}
