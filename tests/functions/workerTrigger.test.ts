import { randomUUID } from 'node:crypto';
import {
  readFields,
  storeJob,
  storeMember,
  storeWorker,
  updateFields,
} from '../support/isolatedProject';
import { captureUpdate, deliverEvents } from '../support/triggers';
import type { Worker } from '@/domain/documents';
import { handleWorkerWrite } from '@/functions/src/triggers/handleWorkerWrite';
import type { WriteEvent } from '@/functions/src/triggers/writeEvents';

describe('a push token that a second worker registers', () => {
  let pushToken: string;
  let firstWorker: Worker;
  let secondWorker: Worker;
  let events: Record<'first' | 'second', WriteEvent>;

  beforeEach(async () => {
    pushToken = randomUUID();
    firstWorker = await storeWorker(randomUUID());
    secondWorker = await storeWorker(randomUUID());
    events = {
      first: await captureUpdate('workers', firstWorker, { pushToken }),
      second: await captureUpdate('workers', secondWorker, { pushToken }),
    };
  });

  it.each([
    { order: ['first', 'second'] },
    { order: ['second', 'first'] },
    { order: ['first', 'second', 'first', 'second'] },
  ] as const)('stays only with that worker when the events arrive as $order', async ({ order }) => {
    await deliverEvents(
      handleWorkerWrite,
      order.map((name) => events[name]),
    );

    expect(await readFields('workers', firstWorker)).not.toHaveProperty('pushToken');
    expect(await readFields('workers', secondWorker)).toMatchObject({ pushToken });
  });

  it('does not remove a newer token of the first worker', async () => {
    await updateFields('workers', firstWorker, { pushToken: 'newer-token' });

    await deliverEvents(handleWorkerWrite, [events.first, events.second]);

    expect(await readFields('workers', firstWorker)).toMatchObject({ pushToken: 'newer-token' });
  });
});

describe('renaming a worker', () => {
  it('copies the latest name to the assignments, whatever the order of events', async () => {
    const member = await storeMember(await storeJob());
    const worker = { id: member.workerId };
    const firstEvent = await captureUpdate('workers', worker, { name: 'Ada Berg' });
    const secondEvent = await captureUpdate('workers', worker, { name: 'Ada Özil' });

    await deliverEvents(handleWorkerWrite, [secondEvent, firstEvent]);

    expect(await readFields('assignments', member)).toMatchObject({ workerName: 'Ada Özil' });
  });
});
