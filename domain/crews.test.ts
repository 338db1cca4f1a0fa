import {
  buildCrew,
  type Crew,
  getSignatureBlocker,
  hasArrivedWithoutEntry,
  listSignatureRows,
} from './crews';
import type { Assignment, TimeEntry } from './documents';
import {
  buildAssignment,
  buildStoredEntry,
  buildTeamLead,
  buildTimes,
} from '@/tests/support/domainBuilders';

const MEMBER = buildAssignment();
const NO_SHOW = buildAssignment({ state: 'noShow' });
const LEAD = buildTeamLead();

function buildCrewOf(
  assignments: Assignment[],
  timeEntries: TimeEntry[] = [],
  language = 'en',
): Crew {
  return buildCrew({ assignments, timeEntries, statusEvents: [], signatures: [] }, language);
}

describe('buildCrew', () => {
  it.each(['en', 'de'])('sorts accented names alphabetically in %s', (language) => {
    const assignments = ['Zed', 'Özil', 'Émi', 'Ada'].map((workerName) =>
      buildAssignment({ workerName }),
    );

    const { members } = buildCrewOf(assignments, [], language);

    expect(members.map(({ assignment }) => assignment.workerName)).toEqual([
      'Ada',
      'Émi',
      'Özil',
      'Zed',
    ]);
  });

  it('pairs each member with their own entry', () => {
    const timeEntry = buildStoredEntry(MEMBER);

    expect(buildCrewOf([LEAD, MEMBER], [timeEntry]).members).toEqual([
      { assignment: LEAD, timeEntry: undefined },
      { assignment: MEMBER, timeEntry },
    ]);
  });

  it.each<Partial<Assignment>>([
    { answer: 'pending' },
    { answer: 'declined' },
    { answer: 'withdrawn' },
    { state: 'noShow' },
  ])('expects no entry from a member with %j', (overrides) => {
    expect(buildCrewOf([LEAD, buildAssignment(overrides)]).membersWithoutEntry).toEqual([LEAD]);
  });
});

describe('hasArrivedWithoutEntry', () => {
  it.each<[Assignment['state'], boolean]>([
    ['onTheWay', false],
    ['arrived', true],
    ['finished', true],
    ['noShow', false],
  ])('in the state %s is %s', (state, expected) => {
    expect(
      hasArrivedWithoutEntry({ assignment: buildAssignment({ state }), timeEntry: undefined }),
    ).toBe(expected);
  });

  it('is false for a member with an entry', () => {
    const assignment = buildAssignment({ state: 'arrived' });

    expect(hasArrivedWithoutEntry({ assignment, timeEntry: buildStoredEntry(assignment) })).toBe(
      false,
    );
  });
});

describe('listSignatureRows', () => {
  it("holds the member's name and exactly the entry's times", () => {
    const times = buildTimes('08:00', '16:30', ['12:00', '12:30']);

    expect(listSignatureRows(buildCrewOf([MEMBER], [buildStoredEntry(MEMBER, times)]))).toEqual([
      { workerName: MEMBER.workerName, entry: { assignmentId: MEMBER.id, ...times } },
    ]);
  });

  it("omits a no-show member's entry", () => {
    expect(listSignatureRows(buildCrewOf([NO_SHOW], [buildStoredEntry(NO_SHOW)]))).toEqual([]);
  });

  it('omits a locked entry', () => {
    const crew = buildCrewOf([MEMBER], [buildStoredEntry(MEMBER, { state: 'locked' })]);

    expect(listSignatureRows(crew)).toEqual([]);
  });
});

describe('getSignatureBlocker', () => {
  it('blocks while a confirmed member has no entry', () => {
    expect(getSignatureBlocker(buildCrewOf([LEAD, MEMBER], [buildStoredEntry(LEAD)]))).toBe(
      'entriesMissing',
    );
  });

  it('blocks when every entry is locked', () => {
    const crew = buildCrewOf([LEAD], [buildStoredEntry(LEAD, { state: 'locked' })]);

    expect(getSignatureBlocker(crew)).toBe('allLocked');
  });

  it.each([
    [200, null],
    [201, 'tooManyMembers'],
  ])('for %i entries returns %s', (length, expected) => {
    const members = Array.from({ length }, (_, index) =>
      buildAssignment({ workerId: `worker${index}` }),
    );
    const entries = members.map((member) => buildStoredEntry(member));

    expect(getSignatureBlocker(buildCrewOf(members, entries))).toBe(expected);
  });
});
