import { randomUUID } from 'node:crypto';
import { sendHours, sendOwnHours, sendSignature } from '../support/callables';
import { getPushToken, storeCrew } from '../support/isolatedProject';
import { captureWrite, deliverEvents, listPushKinds } from '../support/triggers';
import type { Assignment } from '@/domain/documents';
import type { PushDelivery } from '@/functions/src/push/types';
import { handleRevisionWrite } from '@/functions/src/triggers/handleRevisionWrite';

/** Delivers twice the event of the revision that `send` appends to the entry of `member`. */
async function deliverRevision(
  member: Assignment,
  send: (overrides: object) => Promise<unknown>,
): Promise<PushDelivery[]> {
  const requestId = randomUUID();
  const event = await captureWrite(`timeEntries/${member.id}/revisions/${requestId}`, () =>
    send({ requestId }),
  );
  return deliverEvents(handleRevisionWrite, [event, event]);
}

describe('a correction push', () => {
  it('goes once to the member whose entry a leader edits', async () => {
    const { teamLead, member } = await storeCrew();
    await sendHours(member, member, { breaks: [] });

    const pushes = await deliverRevision(member, (overrides) =>
      sendHours(teamLead, member, overrides),
    );

    expect(pushes).toMatchObject([
      {
        token: getPushToken(member.workerId),
        message: { data: { kind: 'correction', jobId: member.jobId } },
      },
    ]);
  });

  it('is sent when a signature revises the entry', async () => {
    const { teamLead, member } = await storeCrew();
    await sendOwnHours([teamLead]);
    await sendHours(member, member, { breaks: [] });

    const pushes = await deliverRevision(member, (overrides) =>
      sendSignature(teamLead, [teamLead, member], overrides),
    );

    expect(listPushKinds(pushes)).toEqual(['correction']);
  });

  it("is not sent for a leader's first entry for a member", async () => {
    const { teamLead, member } = await storeCrew();

    const pushes = await deliverRevision(member, (overrides) =>
      sendHours(teamLead, member, overrides),
    );

    expect(pushes).toEqual([]);
  });

  it("is not sent for an edit of one's own entry", async () => {
    const { teamLead } = await storeCrew();
    await sendHours(teamLead, teamLead, { breaks: [] });

    const pushes = await deliverRevision(teamLead, (overrides) =>
      sendHours(teamLead, teamLead, overrides),
    );

    expect(pushes).toEqual([]);
  });
});
