import { getOutcome, sendHours, sendNoShow } from '../support/callables';
import {
  readCompanyDocuments,
  readFields,
  storeCrew,
  storeStatusEvent,
} from '../support/isolatedProject';

const GRACE_PERIOD_END = '2027-05-12T06:15:00.000Z';

describe('reportNoShow', () => {
  it('stores the report and marks the member', async () => {
    const { teamLead, member } = await storeCrew();
    const at = '2027-05-12T06:20:00.000Z';

    await sendNoShow(teamLead, member, { comment: 'Called twice', at });

    expect(await readFields('assignments', member)).toMatchObject({ state: 'noShow' });
    expect(await readCompanyDocuments('noShowReports', member)).toMatchObject([
      { workerId: member.workerId, reportedBy: teamLead.workerId, comment: 'Called twice', at },
    ]);
  });

  it("keeps the member's time entry", async () => {
    const { teamLead, member } = await storeCrew();
    await sendHours(member, member);

    await sendNoShow(teamLead, member);

    expect(await readFields('timeEntries', member)).toMatchObject({ netMinutes: 480 });
  });

  it('refuses a report that was written within the grace period and sent later', async () => {
    const { teamLead, member } = await storeCrew();

    const response = sendNoShow(teamLead, member, { at: GRACE_PERIOD_END });

    expect(await getOutcome(response)).toBe('noShowTooEarly');
  });

  it("refuses a report within the grace period by the server's clock", async () => {
    const { teamLead, member } = await storeCrew();

    const response = sendNoShow(teamLead, member, {}, GRACE_PERIOD_END);

    expect(await getOutcome(response)).toBe('noShowTooEarly');
  });

  it.each([
    ['onTheWay', 'applied'],
    ['problem', 'applied'],
    ['arrived', 'memberArrived'],
    ['finished', 'memberArrived'],
  ] as const)(
    'with a %s event that the trigger has not applied, ends as %s',
    async (kind, outcome) => {
      const { teamLead, member } = await storeCrew();
      await storeStatusEvent(member, { kind });

      expect(await getOutcome(sendNoShow(teamLead, member))).toBe(outcome);
    },
  );

  it('refuses a second report', async () => {
    const { teamLead, member } = await storeCrew();
    await sendNoShow(teamLead, member);

    expect(await getOutcome(sendNoShow(teamLead, member))).toBe('memberNoShow');
  });

  it('refuses a blank comment', async () => {
    const { teamLead, member } = await storeCrew();

    expect(await getOutcome(sendNoShow(teamLead, member, { comment: ' ' }))).toBe('invalidRequest');
  });

  it('refuses a report on a cancelled job', async () => {
    const { teamLead, member } = await storeCrew({ state: 'cancelled' });

    expect(await getOutcome(sendNoShow(teamLead, member))).toBe('jobCancelled');
  });

  it("refuses a report on the leader's own assignment", async () => {
    const { teamLead } = await storeCrew();

    expect(await getOutcome(sendNoShow(teamLead, teamLead))).toBe('permissionDenied');
  });
});
