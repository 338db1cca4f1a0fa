import { randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { sendAnswer } from '../support/callables';
import {
  dispatcher,
  readFields,
  storeJob,
  storeWorker,
  updateFields,
} from '../support/isolatedProject';
import { captureUpdate, captureWrite, deliverEvents, listPushKinds } from '../support/triggers';
import { readAssignment, writeAssignment } from '@/dev/dispatcher/assignments';
import { getAssignmentId } from '@/domain/assignments';
import type { Job, Worker } from '@/domain/documents';
import type { PushDelivery } from '@/functions/src/push/types';
import { handleAssignmentWrite } from '@/functions/src/triggers/handleAssignmentWrite';
import type { WriteEvent } from '@/functions/src/triggers/writeEvents';

jest.mock('firebase-functions/logger');

let job: Job;
let worker: Worker;
let assignment: { id: string };

beforeEach(async () => {
  job = await storeJob({ requiredCount: 1 });
  worker = await storeWorker(job.companyId);
  assignment = { id: getAssignmentId(job.id, worker.id) };
});

function captureInvitation(): Promise<WriteEvent> {
  return captureWrite(`assignments/${assignment.id}`, () =>
    writeAssignment(dispatcher, job, worker.id),
  );
}

function captureDeletion(): Promise<WriteEvent> {
  return captureWrite(`assignments/${assignment.id}`, (reference) => reference.delete());
}

/** Delivers `event` twice, and then twice the event of the trigger's own write. */
async function deliverWithDuplicates(event: WriteEvent): Promise<PushDelivery[]> {
  const pushes: PushDelivery[] = [];
  const ownEvent = await captureWrite(`assignments/${assignment.id}`, async () => {
    pushes.push(...(await deliverEvents(handleAssignmentWrite, [event, event])));
  });
  return [...pushes, ...(await deliverEvents(handleAssignmentWrite, [ownEvent, ownEvent]))];
}

async function inviteWorker(): Promise<PushDelivery[]> {
  return deliverWithDuplicates(await captureInvitation());
}

async function editAssignment(fields: object): Promise<PushDelivery[]> {
  return deliverWithDuplicates(await captureUpdate('assignments', assignment, fields));
}

describe('an invitation', () => {
  it("is published at the job's current version", async () => {
    await updateFields('jobs', job, { version: 3 });

    await inviteWorker();

    expect(await readFields('jobs', job)).toMatchObject({ workerIds: [worker.id] });
    expect(await readFields('assignments', assignment)).toMatchObject({
      workerName: worker.name,
      jobEnd: job.end,
      lastSeenVersion: 3,
    });
  });

  it('sends one push', async () => {
    expect(await inviteWorker()).toMatchObject([
      {
        token: worker.pushToken,
        message: { title: 'New job invitation', data: { kind: 'invitation', jobId: job.id } },
      },
    ]);
  });

  it('sends another push when it overwrites a declined assignment', async () => {
    await inviteWorker();
    await editAssignment({ answer: 'declined' });

    expect(listPushKinds(await inviteWorker())).toEqual(['invitation']);
  });

  it.each(['cancelled', 'completed'])('sends no push for a %s job', async (state) => {
    await updateFields('jobs', job, { state });

    expect(await inviteWorker()).toEqual([]);
  });

  it('is published without a push when the worker has no token', async () => {
    await updateFields('workers', worker, { pushToken: null });

    expect(await inviteWorker()).toEqual([]);
    expect(await readFields('jobs', job)).toMatchObject({ workerIds: [worker.id] });
  });

  it.each(['workers', 'jobs'])(
    'is never published when the %s document is in another company',
    async (collectionName) => {
      await updateFields(collectionName, collectionName === 'jobs' ? job : worker, {
        companyId: randomUUID(),
      });

      expect(await inviteWorker()).toEqual([]);
      expect(await readFields('jobs', job)).toMatchObject({ workerIds: [] });
      expect(await readFields('assignments', assignment)).not.toHaveProperty('jobEnd');
    },
  );

  it('is logged and skipped when its document ID is not {jobId}_{workerId}', async () => {
    const fields = (await captureInvitation()).after.data() ?? {};
    const path = `assignments/${randomUUID()}`;
    const event = await captureWrite(path, (reference) => reference.set(fields));

    expect(await deliverEvents(handleAssignmentWrite, [event])).toEqual([]);
    expect(logger.error).toHaveBeenCalledWith(
      expect.any(String),
      new Error(`Document ${path} has invalid fields: id`),
    );
  });
});

describe('a booking', () => {
  beforeEach(async () => {
    await inviteWorker();
    await sendAnswer(await readAssignment(dispatcher, assignment.id));
  });

  it.each([
    ['withdrawal', { answer: 'withdrawn' }],
    ['noShow', { state: 'noShow' }],
  ])('sends one %s push and reopens the job after %j', async (kind, fields) => {
    expect(listPushKinds(await editAssignment(fields))).toEqual([kind]);
    expect(await readFields('jobs', job)).toMatchObject({ state: 'open', workerIds: [worker.id] });
  });

  it('sends no push for a no-show that was reverted before the event arrived', async () => {
    const event = await captureUpdate('assignments', assignment, { state: 'noShow' });
    await updateFields('assignments', assignment, { state: 'confirmed' });

    expect(await deliverWithDuplicates(event)).toEqual([]);
  });

  it.each([
    { lastSeenVersion: 2 },
    { state: 'arrived' },
    { isTeamLead: true },
    { answer: 'maybe' },
  ])('sends no push after %j', async (fields) => {
    expect(await editAssignment(fields)).toEqual([]);
  });

  it('loses access to the job and frees its slot when deleted', async () => {
    await deliverWithDuplicates(await captureDeletion());

    expect(await readFields('jobs', job)).toMatchObject({ workerIds: [], state: 'open' });
  });
});

describe('assignment events out of order', () => {
  it('grant no access when the creation arrives after the deletion', async () => {
    const creationEvent = await captureInvitation();
    const deletionEvent = await captureDeletion();

    await deliverEvents(handleAssignmentWrite, [deletionEvent, creationEvent]);

    expect(await readFields('jobs', job)).toMatchObject({ workerIds: [] });
  });

  it('keep access when a deletion arrives after the next invitation', async () => {
    await inviteWorker();
    const deletionEvent = await captureDeletion();
    await inviteWorker();

    await deliverEvents(handleAssignmentWrite, [deletionEvent]);

    expect(await readFields('jobs', job)).toMatchObject({ workerIds: [worker.id] });
  });
});
