import { getOutcome, sendHours } from '../support/callables';
import {
  BEFORE_JOB,
  readFields,
  readRevisions,
  storeCrew,
  storeInvitation,
  storeJob,
  storeMember,
  updateFields,
} from '../support/isolatedProject';
import { WORKED_TIMES } from '../support/sampleData';
import type { Assignment } from '@/domain/documents';

const LATER_END = { end: '2027-05-12T15:00:00.000Z' };

describe('submitTimeEntry', () => {
  it('computes the net minutes itself', async () => {
    const { member } = await storeCrew();

    await sendHours(member, member, { netMinutes: 900, state: 'locked' });

    expect(await readFields('timeEntries', member)).toMatchObject({
      ...WORKED_TIMES,
      netMinutes: 480,
      state: 'submitted',
      editedBy: member.workerId,
    });
  });

  it.each([
    ['the start of daylight saving', '2027-03-27T22:00+01:00', '2027-03-28T06:00+02:00', 420],
    ['truncated seconds', '2027-05-12T09:00:48+02:00', '2027-05-12T11:00:05+02:00', 120],
  ])('counts elapsed minutes with %s', async (_, start, end, netMinutes) => {
    const { member } = await storeCrew();

    await sendHours(member, member, { start, end, breaks: [] });

    expect(await readFields('timeEntries', member)).toMatchObject({ netMinutes });
  });

  it.each([
    ['an end before the start', { end: '2027-05-12T05:00:00.000Z' }],
    ['a span over 16 hours', { end: '2027-05-12T22:01:00.000Z' }],
    ['overlapping breaks', { breaks: [...WORKED_TIMES.breaks, ...WORKED_TIMES.breaks] }],
  ])('refuses %s', async (_, overrides) => {
    const { member } = await storeCrew();

    expect(await getOutcome(sendHours(member, member, overrides))).toBe('invalidTimeEntry');
  });

  it('removes a break that a resubmission omits', async () => {
    const { member } = await storeCrew();
    await sendHours(member, member);

    await sendHours(member, member, { breaks: [] });

    expect(await readFields('timeEntries', member)).toMatchObject({ breaks: [], netMinutes: 510 });
  });

  it('keeps each write as a revision', async () => {
    const { member } = await storeCrew();

    await sendHours(member, member);
    await sendHours(member, member, LATER_END);

    const revisions = await readRevisions(member);
    expect(revisions.map(({ netMinutes }) => netMinutes).sort()).toEqual([480, 510]);
  });

  it("stores a leader's first entry for a member as submitted", async () => {
    const { teamLead, member } = await storeCrew();

    await sendHours(teamLead, member);

    expect(await readFields('timeEntries', member)).toMatchObject({
      state: 'submitted',
      workerId: member.workerId,
      editedBy: teamLead.workerId,
    });
  });

  it("stores a leader's edit as corrected, with the editor and the previous times", async () => {
    const { teamLead, member } = await storeCrew();
    await sendHours(member, member);

    await sendHours(teamLead, member, LATER_END);

    expect(await readFields('timeEntries', member)).toMatchObject({
      state: 'corrected',
      editedByName: teamLead.workerName,
      previousTimes: WORKED_TIMES,
    });
  });

  it('refuses a resubmission after a leader has written the entry', async () => {
    const { teamLead, member } = await storeCrew();
    await sendHours(teamLead, member);

    expect(await getOutcome(sendHours(member, member, LATER_END))).toBe('entrySetByTeamLead');
  });

  it.each(['member', 'teamLead'] as const)(
    'refuses an edit of a locked entry by the %s',
    async (role) => {
      const crew = await storeCrew();
      await sendHours(crew.member, crew.member);
      await updateFields('timeEntries', crew.member, { state: 'locked' });

      expect(await getOutcome(sendHours(crew[role], crew.member, LATER_END))).toBe('entryLocked');
    },
  );

  it('fails without a refusal, and overwrites nothing, when the stored entry is malformed', async () => {
    const { member } = await storeCrew();
    await sendHours(member, member);
    await updateFields('timeEntries', member, { state: 'locked', invoicedAt: new Date() });

    await expect(sendHours(member, member, LATER_END)).rejects.toThrow(
      'invalid fields: invoicedAt',
    );
    expect(await readFields('timeEntries', member)).toMatchObject({ netMinutes: 480 });
  });

  it.each<Partial<Assignment>>([{ state: 'noShow' }, { answer: 'withdrawn' }])(
    'accepts hours after the start from a member with %j',
    async (memberFields) => {
      const member = await storeMember(await storeJob(), memberFields);

      expect(await getOutcome(sendHours(member, member))).toBe('applied');
    },
  );

  it('accepts hours for a cancelled job after its start', async () => {
    const { member } = await storeCrew({ state: 'cancelled' });

    expect(await getOutcome(sendHours(member, member))).toBe('applied');
  });

  it('refuses hours for a cancelled job before its start', async () => {
    const { member } = await storeCrew({ state: 'cancelled' });

    expect(await getOutcome(sendHours(member, member, {}, BEFORE_JOB))).toBe('jobCancelled');
  });

  it('refuses hours for an invitation that was never accepted', async () => {
    const invitation = await storeInvitation(await storeJob());

    expect(await getOutcome(sendHours(invitation, invitation))).toBe('permissionDenied');
  });
});
