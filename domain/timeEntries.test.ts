import type { Assignment, Job, TimeEntry } from './documents';
import {
  buildTimeEntry,
  getTimeEntryRefusal,
  isSetByTeamLead,
  type TimeEntryRefusal,
  type TimeEntryTarget,
} from './timeEntries';
import {
  buildAssignment,
  buildDate,
  buildInstant,
  buildJob,
  buildStoredEntry,
  buildTeamLead,
  buildTimes,
} from '@/tests/support/domainBuilders';

const MEMBER = buildAssignment();
const LEAD = buildTeamLead();
const STORED_TIMES = buildTimes('08:00', '16:00');
const NEW_TIMES = buildTimes('08:00', '17:00', ['12:00', '12:30']);
const OWN_ENTRY = buildStoredEntry(MEMBER, STORED_TIMES);
const ENTRY_BY_LEAD = buildStoredEntry(MEMBER, { editedBy: LEAD.workerId });
const LOCKED_ENTRY = buildStoredEntry(MEMBER, { state: 'locked' });
const UPDATED_AT = buildInstant('17:05');

function buildOwnTarget(member: Assignment, existingEntry?: TimeEntry): TimeEntryTarget {
  return { member, editor: member, existingEntry };
}

/** `editor` writes the entry of `MEMBER`. */
function buildCrewTarget(editor: Assignment, existingEntry?: TimeEntry): TimeEntryTarget {
  return { member: MEMBER, editor, existingEntry };
}

describe('isSetByTeamLead', () => {
  it('is true only when another worker edited the entry', () => {
    expect(isSetByTeamLead(ENTRY_BY_LEAD)).toBe(true);
    expect(isSetByTeamLead(OWN_ENTRY)).toBe(false);
  });
});

describe('getTimeEntryRefusal', () => {
  it.each([
    ['a first entry without a status', buildOwnTarget(MEMBER)],
    ['a resubmission', buildOwnTarget(MEMBER, OWN_ENTRY)],
    ["a leader's first entry for a member", buildCrewTarget(LEAD)],
    ["a leader's second edit", buildCrewTarget(LEAD, ENTRY_BY_LEAD)],
  ])('allows %s', (_, target) => {
    expect(getTimeEntryRefusal(target, buildJob(), buildDate('17:00'))).toBeNull();
  });

  it.each<[string, TimeEntryRefusal, TimeEntryTarget]>([
    ['a member on a locked entry', 'entryLocked', buildOwnTarget(MEMBER, LOCKED_ENTRY)],
    ['a leader on a locked entry', 'entryLocked', buildCrewTarget(LEAD, LOCKED_ENTRY)],
    ["a member after a leader's edit", 'entrySetByTeamLead', buildOwnTarget(MEMBER, ENTRY_BY_LEAD)],
    ['another member', 'permissionDenied', buildCrewTarget({ ...LEAD, isTeamLead: false })],
    ['a withdrawn leader', 'permissionDenied', buildCrewTarget({ ...LEAD, answer: 'withdrawn' })],
    ['a pending member', 'permissionDenied', buildOwnTarget({ ...MEMBER, answer: 'pending' })],
    ['a declined member', 'permissionDenied', buildOwnTarget({ ...MEMBER, answer: 'declined' })],
  ])('refuses %s with %s', (_, reason, target) => {
    expect(getTimeEntryRefusal(target, buildJob(), buildDate('17:00'))).toBe(reason);
  });

  describe.each<[string, Assignment, Job, TimeEntryRefusal]>([
    ['cancellation', MEMBER, buildJob({ state: 'cancelled' }), 'jobCancelled'],
    ['withdrawal', { ...MEMBER, answer: 'withdrawn' }, buildJob(), 'permissionDenied'],
    ['no-show', { ...MEMBER, state: 'noShow' }, buildJob(), 'permissionDenied'],
  ])('after a %s', (_, member, job, reason) => {
    it('refuses hours before the start of the job', () => {
      expect(getTimeEntryRefusal(buildOwnTarget(member), job, buildDate('07:59'))).toBe(reason);
    });

    it('allows hours from the start of the job', () => {
      expect(getTimeEntryRefusal(buildOwnTarget(member), job, buildDate('08:00'))).toBeNull();
    });
  });
});

describe('buildTimeEntry', () => {
  it('records the member, the editor and the net minutes', () => {
    expect(buildTimeEntry(buildCrewTarget(LEAD), NEW_TIMES, UPDATED_AT)).toStrictEqual(
      buildStoredEntry(MEMBER, {
        ...NEW_TIMES,
        netMinutes: 510,
        editedBy: LEAD.workerId,
        editedByName: LEAD.workerName,
        updatedAt: UPDATED_AT,
      }),
    );
  });

  it.each([
    ["a member's first entry", 'submitted', buildOwnTarget(MEMBER)],
    ["a member's resubmission", 'submitted', buildOwnTarget(MEMBER, OWN_ENTRY)],
    ["a leader's first entry for a member", 'submitted', buildCrewTarget(LEAD)],
    ["a leader's edit of a member's entry", 'corrected', buildCrewTarget(LEAD, OWN_ENTRY)],
    ["a leader's own resubmission", 'corrected', buildOwnTarget(LEAD, buildStoredEntry(LEAD))],
  ])('marks %s as %s', (_, expectedState, target) => {
    expect(buildTimeEntry(target, NEW_TIMES, UPDATED_AT).state).toBe(expectedState);
  });

  it('truncates seconds', () => {
    const times = buildTimes('08:00:48', '16:00:05');

    expect(buildTimeEntry(buildOwnTarget(MEMBER), times, UPDATED_AT)).toMatchObject(STORED_TIMES);
  });

  it('records the replaced times', () => {
    const entry = buildTimeEntry(buildCrewTarget(LEAD, OWN_ENTRY), NEW_TIMES, UPDATED_AT);

    expect(entry.previousTimes).toEqual(STORED_TIMES);
  });

  it('keeps previousTimes when the times are unchanged', () => {
    const target = buildCrewTarget(LEAD, { ...OWN_ENTRY, previousTimes: NEW_TIMES });

    expect(buildTimeEntry(target, STORED_TIMES, UPDATED_AT).previousTimes).toEqual(NEW_TIMES);
  });

  it('keeps the start of an entry that is resubmitted after a DST change', () => {
    const times = buildTimes('2027-03-26T09:00', '2027-03-26T17:00');
    const target = buildOwnTarget(MEMBER, buildStoredEntry(MEMBER, times));

    const entry = buildTimeEntry(target, times, buildInstant('2027-03-30T10:00'));

    expect(entry.start).toBe('2027-03-26T08:00:00.000Z');
  });
});
