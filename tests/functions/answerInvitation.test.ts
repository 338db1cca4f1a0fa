import { getOutcome, sendAnswer } from '../support/callables';
import {
  AFTER_JOB,
  BEFORE_JOB,
  readCompanyDocuments,
  readFields,
  storeInvitation,
  storeJob,
  storeMember,
  storeTeamLead,
} from '../support/isolatedProject';
import type { Assignment, Job } from '@/domain/documents';

describe('answerInvitation', () => {
  it('confirms an accepted invitation with a timestamp', async () => {
    const invitation = await storeInvitation(await storeJob());

    await sendAnswer(invitation);

    expect(await readFields('assignments', invitation)).toMatchObject({
      answer: 'accepted',
      state: 'confirmed',
      answeredAt: BEFORE_JOB,
    });
  });

  it('marks the job as filled with the last accept, without raising its version', async () => {
    const job = await storeJob({ requiredCount: 1 });

    await sendAnswer(await storeInvitation(job));

    expect(await readFields('jobs', job)).toMatchObject({ state: 'filled', version: 1 });
  });

  it('stores a decline with its trimmed reason', async () => {
    const invitation = await storeInvitation(await storeJob());

    await sendAnswer(invitation, { answer: 'declined', declineReason: ' Exam ' });

    expect(await readFields('assignments', invitation)).toMatchObject({
      answer: 'declined',
      state: 'invited',
      declineReason: 'Exam',
    });
  });

  it.each<[string, Partial<Job>]>([
    ['jobCancelled', { state: 'cancelled' }],
    ['jobEnded', { state: 'completed' }],
    ['jobChanged', { start: '2027-05-12T05:00:00.000Z' }],
    ['jobChanged', { siteAddress: 'Hollerallee 90, 28215 Bremen' }],
  ])('refuses with %s and stays pending when the job has %j', async (reason, jobFields) => {
    const invitation = await storeInvitation(await storeJob(jobFields));

    expect(await getOutcome(sendAnswer(invitation))).toBe(reason);
    expect(await readFields('assignments', invitation)).toMatchObject({ answer: 'pending' });
  });

  it("refuses an accept after the job's end", async () => {
    const invitation = await storeInvitation(await storeJob());

    expect(await getOutcome(sendAnswer(invitation, {}, AFTER_JOB))).toBe('jobEnded');
  });

  it('accepts when the stored start is the expected instant with an offset', async () => {
    const invitation = await storeInvitation(await storeJob({ start: '2027-05-12T08:00+02:00' }));

    expect(await getOutcome(sendAnswer(invitation))).toBe('applied');
  });

  it("refuses a leader's answer to a colleague's invitation", async () => {
    const job = await storeJob();
    const invitation = await storeInvitation(job);

    const response = sendAnswer(await storeTeamLead(job), { assignmentId: invitation.id });

    expect(await getOutcome(response)).toBe('permissionDenied');
  });

  it('applies only one of a simultaneous accept and decline', async () => {
    const invitation = await storeInvitation(await storeJob());

    const responses = [sendAnswer(invitation), sendAnswer(invitation, { answer: 'declined' })];

    const outcomes = await Promise.all(responses.map(getOutcome));
    expect(outcomes.sort()).toEqual(['alreadyAnswered', 'applied']);
  });
});

describe('job capacity', () => {
  it('counts the assignments, even while the state still says open', async () => {
    const job = await storeJob({ requiredCount: 1, state: 'open' });
    await storeMember(job);

    expect(await getOutcome(sendAnswer(await storeInvitation(job)))).toBe('jobFilled');
  });

  it.each<Partial<Assignment>>([{ answer: 'withdrawn' }, { state: 'noShow' }])(
    'frees the slot of a member with %j',
    async (memberFields) => {
      const job = await storeJob({ requiredCount: 1, state: 'filled' });
      await storeMember(job, memberFields);

      expect(await getOutcome(sendAnswer(await storeInvitation(job)))).toBe('applied');
    },
  );

  it.each([
    { workerCount: 5, requiredCount: 1 },
    { workerCount: 50, requiredCount: 5 },
  ])(
    'confirms exactly $requiredCount of $workerCount simultaneous accepts',
    async ({ workerCount, requiredCount }) => {
      const job = await storeJob({ requiredCount });
      const invitations = await Promise.all(
        Array.from({ length: workerCount }, () => storeInvitation(job)),
      );

      const outcomes = await Promise.all(
        invitations.map((invitation) => getOutcome(sendAnswer(invitation))),
      );

      const assignments = await readCompanyDocuments('assignments', job);
      expect(assignments.filter(({ answer }) => answer === 'accepted')).toHaveLength(requiredCount);
      expect(outcomes.filter((outcome) => outcome === 'jobFilled')).toHaveLength(
        workerCount - requiredCount,
      );
    },
  );
});
