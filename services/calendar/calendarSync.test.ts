import { randomUUID } from 'node:crypto';
import { buildCalendarEvent } from './buildCalendarEvent';
import { openCalendarSync } from './calendarSync';
import type { CalendarEvent } from './types';
import { createFakeCalendar } from '@/dev/fakes/fakeCalendar';
import { createFakeCrashReporter } from '@/dev/fakes/fakeCrashReporter';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { buildBooking, buildDate, buildSpan } from '@/tests/support/domainBuilders';

const EVENT = buildCalendarEvent(buildBooking({ job: buildSpan('08:00', '16:30') }));
const MOVED_EVENT = { ...EVENT, ...buildSpan('10:00', '19:00') };
const ACCEPTED_JOB = new Map([['job1', EVENT]]);
const MOVED_JOB = new Map([['job1', MOVED_EVENT]]);
const NO_JOBS = new Map<string, CalendarEvent>();

async function openEmptyCalendar() {
  const services = {
    calendar: createFakeCalendar(randomUUID),
    storage: createMemoryStorage(),
    crashReporter: createFakeCrashReporter(),
    clock: { getNow: jest.fn(() => buildDate('06:00')) },
  };
  services.calendar.setPermission('granted');
  return {
    ...services,
    sync: await openCalendarSync('member', services),
    listEvents: () => [...services.calendar.eventsById.values()],
  };
}

async function openCalendarWithEvent() {
  const fixture = await openEmptyCalendar();
  await fixture.sync.reconcileEvents(ACCEPTED_JOB, true);
  return fixture;
}

describe('buildCalendarEvent', () => {
  it("starts a job at 18:00 in Berlin at 17:00 UTC+1, in the job's zone", () => {
    const booking = buildBooking({ job: buildSpan('2027-07-10T18:00', '2027-07-10T23:00') });

    expect(buildCalendarEvent(booking)).toMatchObject({
      start: new Date('2027-07-10T17:00+01:00').toISOString(),
      timeZone: 'Europe/Berlin',
    });
  });
});

describe('one event per job', () => {
  it('holds through an accept, Add to calendar and a change', async () => {
    const { sync, listEvents } = await openCalendarWithEvent();

    await sync.addEvent('job1', EVENT);
    await sync.reconcileEvents(MOVED_JOB, true);

    expect(listEvents()).toEqual([MOVED_EVENT]);
  });

  it('holds for concurrent calls', async () => {
    const { sync, listEvents } = await openEmptyCalendar();

    await Promise.all([sync.reconcileEvents(ACCEPTED_JOB, true), sync.addEvent('job1', EVENT)]);

    expect(listEvents()).toEqual([EVENT]);
  });

  it('holds across a restart', async () => {
    const { listEvents, ...services } = await openCalendarWithEvent();
    const restartedSync = await openCalendarSync('member', services);

    await restartedSync.reconcileEvents(MOVED_JOB, true);

    expect(listEvents()).toEqual([MOVED_EVENT]);
  });

  it('holds when the job is extended after its planned end', async () => {
    const { sync, clock, listEvents } = await openCalendarWithEvent();
    clock.getNow.mockReturnValue(buildDate('16:45'));
    await sync.reconcileEvents(NO_JOBS, true);

    await sync.reconcileEvents(MOVED_JOB, true);

    expect(listEvents()).toEqual([MOVED_EVENT]);
  });
});

describe('a job that is no longer listed', () => {
  it.each([true, false])('loses its future event when shouldAdd is %s', async (shouldAdd) => {
    const { sync, listEvents } = await openCalendarWithEvent();

    await sync.reconcileEvents(NO_JOBS, shouldAdd);

    expect(listEvents()).toEqual([]);
    expect(sync.links.getState()).toEqual({});
  });

  it('keeps its past event and loses the link after 14 days', async () => {
    const { sync, clock, listEvents } = await openCalendarWithEvent();
    clock.getNow.mockReturnValue(buildDate('2027-06-24T16:31'));

    await sync.reconcileEvents(NO_JOBS, true);

    expect(listEvents()).toEqual([EVENT]);
    expect(sync.links.getState()).toEqual({});
  });
});

describe('with the toggle off', () => {
  it('adds no event', async () => {
    const { sync, listEvents } = await openEmptyCalendar();

    await sync.reconcileEvents(ACCEPTED_JOB, false);

    expect(listEvents()).toEqual([]);
  });

  it('still updates a linked event', async () => {
    const { sync, listEvents } = await openCalendarWithEvent();

    await sync.reconcileEvents(MOVED_JOB, false);

    expect(listEvents()).toEqual([MOVED_EVENT]);
  });
});

describe('an event that the user deleted', () => {
  it.each([
    ['stays deleted while the job is unchanged', ACCEPTED_JOB, []],
    ['is created again when the job changes', MOVED_JOB, [MOVED_EVENT]],
    ['causes no failure when the job is cancelled', NO_JOBS, []],
  ])('%s', async (_, eventsByJobId, expectedEvents) => {
    const { sync, calendar, listEvents } = await openCalendarWithEvent();
    calendar.eventsById.clear();
    jest.spyOn(calendar, 'updateEvent').mockRejectedValue(new Error('Event not found'));
    jest.spyOn(calendar, 'deleteEvent').mockRejectedValue(new Error('Event not found'));

    expect(await sync.reconcileEvents(eventsByJobId, true)).toBe('synced');
    expect(listEvents()).toEqual(expectedEvents);
  });

  it('is created again by addEvent', async () => {
    const { sync, calendar, listEvents } = await openCalendarWithEvent();
    calendar.eventsById.clear();

    await sync.addEvent('job1', EVENT);

    expect(listEvents()).toEqual([EVENT]);
  });
});

describe('failures', () => {
  it('adds nothing while the permission is denied', async () => {
    const { sync, calendar, listEvents } = await openEmptyCalendar();
    calendar.setPermission('denied');

    await sync.addEvent('job1', EVENT);

    expect(sync.store.getState()).toEqual({ permission: 'denied', lastResult: 'denied' });
    expect(listEvents()).toEqual([]);
  });

  it('reports a failed permission request', async () => {
    const { sync, calendar, crashReporter } = await openEmptyCalendar();
    jest.spyOn(calendar, 'requestPermission').mockRejectedValue(new Error('No activity'));

    await sync.requestPermission();

    expect(crashReporter.reports).toHaveLength(1);
  });

  it('stores no link without a writable calendar', async () => {
    const { sync, calendar } = await openEmptyCalendar();
    calendar.setWritable(false);

    expect(await sync.reconcileEvents(ACCEPTED_JOB, true)).toBe('noCalendar');
    expect(sync.links.getState()).toEqual({});
  });

  it('deletes a new event whose link cannot be stored', async () => {
    const { sync, storage, listEvents } = await openEmptyCalendar();
    storage.setWriteFailure(true);

    expect(await sync.addEvent('job1', EVENT)).toBe('failed');
    expect(listEvents()).toEqual([]);
  });

  it('continues with the next job after a failure', async () => {
    const { sync, calendar, listEvents } = await openEmptyCalendar();
    jest.spyOn(calendar, 'createEvent').mockRejectedValueOnce(new Error('Provider failure'));

    expect(await sync.reconcileEvents(new Map(ACCEPTED_JOB).set('job2', MOVED_EVENT), true)).toBe(
      'failed',
    );
    expect(listEvents()).toEqual([MOVED_EVENT]);
  });

  it('repeats a failed update in the next run', async () => {
    const { sync, calendar, listEvents } = await openCalendarWithEvent();
    jest.spyOn(calendar, 'updateEvent').mockRejectedValueOnce(new Error('Provider failure'));
    await sync.reconcileEvents(MOVED_JOB, true);

    await sync.reconcileEvents(MOVED_JOB, true);

    expect(listEvents()).toEqual([MOVED_EVENT]);
  });
});
