import { randomUUID } from 'node:crypto';
import { buildStatusEvent, readFields, storeJob, storeMember } from '../support/isolatedProject';
import { captureWrite, deliverEvents } from '../support/triggers';
import type { Assignment, StatusEvent } from '@/domain/documents';
import { handleStatusEventWrite } from '@/functions/src/triggers/handleStatusEventWrite';
import type { WriteEvent } from '@/functions/src/triggers/writeEvents';

const STARTED = { kind: 'started', at: '2027-05-12T06:05:00.000Z' } as const;

function captureStatus(member: Assignment, fields: Partial<StatusEvent>): Promise<WriteEvent> {
  return captureWrite(`statusEvents/${randomUUID()}`, (reference) =>
    reference.set({ ...buildStatusEvent(member), ...fields }),
  );
}

describe('a status event', () => {
  it('advances the assignment and records the tap time', async () => {
    const member = await storeMember(await storeJob());

    await deliverEvents(handleStatusEventWrite, [await captureStatus(member, STARTED)]);

    expect(await readFields('assignments', member)).toMatchObject({
      state: 'started',
      lastStatusAt: STARTED.at,
    });
  });

  it('does not move the assignment backward when it arrives late', async () => {
    const member = await storeMember(await storeJob());
    const arrivedEvent = await captureStatus(member, { kind: 'arrived' });
    const startedEvent = await captureStatus(member, STARTED);

    await deliverEvents(handleStatusEventWrite, [startedEvent, arrivedEvent, arrivedEvent]);

    expect(await readFields('assignments', member)).toMatchObject({
      state: 'started',
      lastStatusAt: STARTED.at,
    });
  });

  it('of kind problem leaves the state unchanged', async () => {
    const member = await storeMember(await storeJob());

    await deliverEvents(handleStatusEventWrite, [await captureStatus(member, { kind: 'problem' })]);

    expect(await readFields('assignments', member)).toMatchObject({ state: 'confirmed' });
  });

  it.each<Partial<Assignment>>([{ state: 'noShow' }, { answer: 'pending', state: 'invited' }])(
    'does not advance an assignment with %j',
    async (memberFields) => {
      const member = await storeMember(await storeJob(), memberFields);

      await deliverEvents(handleStatusEventWrite, [await captureStatus(member, STARTED)]);

      expect(await readFields('assignments', member)).toMatchObject(memberFields);
    },
  );
});
