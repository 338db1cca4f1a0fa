import type { SignedEntry } from './documents';
import {
  type CrewRecords,
  findMembersWithoutEntry,
  type LockedEntry,
  lockSignedEntries,
} from './signatures';
import {
  buildAssignment,
  buildInstant,
  buildStoredEntry,
  buildTeamLead,
  buildTimes,
} from '@/tests/support/domainBuilders';

const MEMBER = buildAssignment();
const SIGNED_TIMES = buildTimes('08:00', '16:00');
const ENTRY = buildStoredEntry(MEMBER, SIGNED_TIMES);
const UPDATED_AT = buildInstant('17:00');

function lockEntries(
  overrides: Partial<CrewRecords> = {},
  signedEntries: SignedEntry[] = [{ assignmentId: MEMBER.id, ...SIGNED_TIMES }],
): LockedEntry[] {
  const crew = { assignments: [MEMBER], timeEntries: [ENTRY], ...overrides };
  return lockSignedEntries(crew, { id: 'signature1', signedEntries }, buildTeamLead(), UPDATED_AT);
}

describe('findMembersWithoutEntry', () => {
  it('lists the confirmed members without an entry, including the leader', () => {
    const crew = { assignments: [MEMBER, buildTeamLead()], timeEntries: [ENTRY] };

    expect(findMembersWithoutEntry(crew)).toEqual([buildTeamLead()]);
  });

  it.each([
    { state: 'noShow' },
    { answer: 'pending' },
    { answer: 'declined' },
    { answer: 'withdrawn' },
  ] as const)('requires no entry of a member with %j', (overrides) => {
    const crew = { assignments: [buildAssignment(overrides)], timeEntries: [] };

    expect(findMembersWithoutEntry(crew)).toEqual([]);
  });
});

describe('lockSignedEntries', () => {
  it('locks an unchanged entry and keeps its editor', () => {
    const entry = { ...ENTRY, state: 'locked', signatureId: 'signature1', updatedAt: UPDATED_AT };

    expect(lockEntries()).toEqual([{ entry, isRevised: false }]);
  });

  it('restores the signed times of an entry that has changed since', () => {
    const laterTimes = buildTimes('08:00', '18:00');
    const timeEntries = [buildStoredEntry(MEMBER, { ...laterTimes, netMinutes: 600 })];

    expect(lockEntries({ timeEntries })).toMatchObject([
      {
        entry: {
          ...SIGNED_TIMES,
          netMinutes: 480,
          state: 'locked',
          editedBy: 'lead',
          previousTimes: laterTimes,
        },
        isRevised: true,
      },
    ]);
  });

  it.each<[string, Partial<CrewRecords>]>([
    ['a locked entry', { timeEntries: [{ ...ENTRY, state: 'locked' }] }],
    ['a member without an entry', { timeEntries: [] }],
    ['a no-show', { assignments: [{ ...MEMBER, state: 'noShow' }] }],
    ['a withdrawn member', { assignments: [{ ...MEMBER, answer: 'withdrawn' }] }],
    ['an assignment outside the crew', { assignments: [] }],
  ])('omits %s', (_, overrides) => {
    expect(lockEntries(overrides)).toEqual([]);
  });

  it('omits an entry that the signature does not list', () => {
    expect(lockEntries({}, [])).toEqual([]);
  });
});
