import { isConfirmed } from './assignments';
import type { Assignment, Signature, SignedEntry, TimeEntry } from './documents';
import { compareIsoStrings } from './instants';
import { MAX_SIGNED_ENTRY_COUNT } from './limits';
import type { JobRecords, Overlaid } from './overlay';
import { findMembersWithoutEntry } from './signatures';
import { hasReachedStatus } from './statuses';
import { normalizeWorkedTimes } from './workedTimes';

export interface CrewMember {
  assignment: Overlaid<Assignment>;
  timeEntry: Overlaid<TimeEntry> | undefined;
}

/** Each list of members is sorted by name. */
export interface Crew {
  members: CrewMember[];
  confirmedMembers: CrewMember[];
  membersWithoutEntry: Assignment[];
  /** Oldest first. */
  signatures: Overlaid<Signature>[];
}

/** One line of the summary that the customer signs. */
export interface SignatureRow {
  workerName: string;
  entry: SignedEntry;
}

export type SignatureBlocker = 'entriesMissing' | 'allLocked' | 'tooManyMembers';

export function buildCrew(records: JobRecords, language: string): Crew {
  const collator = new Intl.Collator(language);
  const assignments = [...records.assignments].sort((first, second) =>
    collator.compare(first.workerName, second.workerName),
  );
  const entriesById = new Map(records.timeEntries.map((entry) => [entry.id, entry]));
  const members = assignments.map((assignment) => ({
    assignment,
    timeEntry: entriesById.get(assignment.id),
  }));
  return {
    members,
    confirmedMembers: members.filter((member) => isConfirmed(member.assignment)),
    membersWithoutEntry: findMembersWithoutEntry({ assignments, timeEntries: records.timeEntries }),
    signatures: [...records.signatures].sort((first, second) =>
      compareIsoStrings(first.signedAt, second.signedAt),
    ),
  };
}

export function listUnlockedMembers(crew: Crew): CrewMember[] {
  return crew.confirmedMembers.filter((member) => member.timeEntry?.state !== 'locked');
}

/** The default selection of "Same times for several". */
export function hasArrivedWithoutEntry({ assignment, timeEntry }: CrewMember): boolean {
  return hasReachedStatus(assignment.state, 'arrived') && !timeEntry;
}

export function listSignatureRows(crew: Crew): SignatureRow[] {
  return listUnlockedMembers(crew).flatMap(({ assignment, timeEntry }) => {
    if (!timeEntry) return [];
    const entry = { assignmentId: assignment.id, ...normalizeWorkedTimes(timeEntry) };
    return { workerName: assignment.workerName, entry };
  });
}

export function getSignatureBlocker(crew: Crew): SignatureBlocker | null {
  if (crew.membersWithoutEntry.length > 0) return 'entriesMissing';
  const unlockedCount = listUnlockedMembers(crew).length;
  if (unlockedCount === 0) return 'allLocked';
  return unlockedCount > MAX_SIGNED_ENTRY_COUNT ? 'tooManyMembers' : null;
}
