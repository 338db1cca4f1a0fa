import * as logger from 'firebase-functions/logger';
import {
  BEFORE_JOB,
  createDependencies,
  dispatcher,
  getPushToken,
  readFields,
  storeInvitation,
  storeJob,
  storeMember,
  updateFields,
} from '../support/isolatedProject';
import { captureUpdate, captureWrite, deliverEvents, listPushKinds } from '../support/triggers';
import { readJob } from '@/dev/dispatcher/jobs';
import type { Assignment, Job } from '@/domain/documents';
import { getUnseenChanges } from '@/domain/jobChanges';
import type { PushDelivery } from '@/functions/src/push/types';
import { handleJobWrite } from '@/functions/src/triggers/handleJobWrite';

jest.mock('firebase-functions/logger');

const EARLIER_START = '2027-05-12T05:00:00.000Z';
const LATER_END = '2027-05-12T16:00:00.000Z';

let job: Job;
let member: Assignment;

beforeEach(async () => {
  job = await storeJob();
  member = await storeMember(job);
});

async function editJob(fields: object): Promise<PushDelivery[]> {
  return deliverEvents(handleJobWrite, [await captureUpdate('jobs', job, fields)]);
}

describe('an edit of a job', () => {
  it('raises the version once and records each previous value', async () => {
    await editJob({ start: EARLIER_START, notes: 'Gate 2' });

    expect(await readFields('jobs', job)).toMatchObject({
      version: 2,
      state: 'changed',
      updatedAt: BEFORE_JOB,
      fieldChanges: [
        { field: 'start', previousValue: job.start, version: 2 },
        { field: 'notes', previousValue: null, version: 2 },
      ],
    });
  });

  it('gives one version and one push when delivered twice at once', async () => {
    const event = await captureUpdate('jobs', job, { start: EARLIER_START });

    const pushes = await Promise.all([
      deliverEvents(handleJobWrite, [event]),
      deliverEvents(handleJobWrite, [event]),
    ]);

    expect(listPushKinds(pushes.flat())).toEqual(['change']);
    expect(await readFields('jobs', job)).toMatchObject({ version: 2 });
  });

  it('keeps the latest value when two edits arrive out of order', async () => {
    const firstEvent = await captureUpdate('jobs', job, { end: '2027-05-12T15:00:00.000Z' });
    const secondEvent = await captureUpdate('jobs', job, { end: LATER_END });

    const pushes = await deliverEvents(handleJobWrite, [secondEvent, firstEvent, secondEvent]);

    const storedJob = await readJob(dispatcher, job.id);
    expect(listPushKinds(pushes)).toEqual(['change', 'change']);
    expect(storedJob.version).toBe(3);
    expect(getUnseenChanges(storedJob, 1)).toEqual([
      { field: 'end', previousValue: job.end, currentValue: LATER_END },
    ]);
  });

  it("raises nothing for the trigger's own write", async () => {
    const event = await captureUpdate('jobs', job, { start: '2027-05-12T07:00+02:00' });
    const ownEvent = await captureWrite(`jobs/${job.id}`, () =>
      deliverEvents(handleJobWrite, [event]),
    );

    expect(await deliverEvents(handleJobWrite, [ownEvent])).toEqual([]);
    expect(await readFields('jobs', job)).toMatchObject({ version: 2, start: EARLIER_START });
  });

  it.each([
    { start: '2027-05-12T08:00+02:00' },
    { notes: null },
    { state: 'completed' },
    { externalId: 7 },
  ])('does not count %j as a change', async (fields) => {
    expect(await editJob(fields)).toEqual([]);
    expect(await readFields('jobs', job)).toMatchObject({ version: 1, start: job.start });
  });

  it('copies a new end to the assignments', async () => {
    await editJob({ end: '2027-05-12T18:00+02:00' });

    expect(await readFields('assignments', member)).toMatchObject({
      jobEnd: LATER_END,
      lastSeenVersion: 1,
    });
  });

  it('marks the job as filled when requiredCount drops to the confirmed count', async () => {
    await editJob({ requiredCount: 1 });

    expect(await readFields('jobs', job)).toMatchObject({ state: 'filled' });
  });

  it('is logged and skipped when it leaves the job malformed', async () => {
    expect(await editJob({ start: 'tomorrow' })).toEqual([]);
    expect(logger.error).toHaveBeenCalledWith(
      expect.any(String),
      new Error(`Document jobs/${job.id} has invalid fields: start`),
    );
  });

  it('is announced when it repairs a malformed job', async () => {
    await editJob({ start: 'tomorrow' });

    expect(listPushKinds(await editJob({ start: EARLIER_START }))).toEqual(['change']);
  });
});

describe('a cancellation', () => {
  it('raises the version and sends a cancellation push', async () => {
    const pushes = await editJob({ state: 'cancelled' });

    expect(pushes).toMatchObject([{ message: { title: 'Job cancelled' } }]);
    expect(await readFields('jobs', job)).toMatchObject({ version: 2, state: 'cancelled' });
  });

  it('is not followed by the push of an earlier edit that arrives late', async () => {
    const editEvent = await captureUpdate('jobs', job, { start: EARLIER_START });
    const cancellationEvent = await captureUpdate('jobs', job, { state: 'cancelled' });

    const pushes = await deliverEvents(handleJobWrite, [cancellationEvent, editEvent]);

    expect(listPushKinds(pushes)).toEqual(['cancellation']);
  });

  it('is announced as a change when it is reversed', async () => {
    await editJob({ state: 'cancelled' });

    expect(listPushKinds(await editJob({ state: 'open' }))).toEqual(['change']);
  });
});

describe('a change push', () => {
  it('goes to active workers who are pending or have accepted', async () => {
    const invitation = await storeInvitation(job);
    await storeInvitation(job, { answer: 'declined' });
    await storeMember(job, { answer: 'withdrawn' });
    await updateFields('workers', { id: (await storeMember(job)).workerId }, { active: false });

    const pushes = await editJob({ notes: 'Gate 2' });

    const expectedTokens = [member.workerId, invitation.workerId].map(getPushToken);
    expect(pushes.map(({ token }) => token).sort()).toEqual(expectedTokens.sort());
  });

  it("holds the job's title and its date in the job's zone", async () => {
    const [push] = await editJob({ timeZone: 'America/Los_Angeles' });

    expect(push?.message).toEqual({
      title: 'Job changed',
      body: expect.stringMatching(/^Gala dinner service · Tue,? 11 May$/),
      data: { kind: 'change', jobId: job.id },
    });
  });

  it.each([
    ['de-AT', 'Einsatz geändert'],
    ['fr-FR', 'Job changed'],
    ['not a locale', 'Job changed'],
  ])('for the locale %p has the title %p', async (locale, title) => {
    await updateFields('workers', { id: member.workerId }, { locale });

    expect(await editJob({ notes: 'Gate 2' })).toMatchObject([{ message: { title } }]);
  });

  it('removes a token that the platform reports as unregistered', async () => {
    const dependencies = createDependencies(BEFORE_JOB, [getPushToken(member.workerId)]);

    await handleJobWrite(dependencies, await captureUpdate('jobs', job, { notes: 'Gate 2' }));

    expect(await readFields('workers', { id: member.workerId })).not.toHaveProperty('pushToken');
  });
});
