import {
  areHoursMissing,
  buildBookings,
  getTimeEntryOffer,
  isOpenInvitation,
  listUnseenChanges,
} from './bookings';
import type { Draft } from './drafts';
import type { RefusedItem } from './outboxItems';
import {
  type BookingOverrides,
  buildAssignment,
  buildBooking,
  buildDate,
  buildInstant,
  buildJob,
  buildStatusEvent,
  buildTimes,
  JOB_TIME_ZONE,
} from '@/tests/support/domainBuilders';
import {
  buildAbsenceAction,
  buildAnswerAction,
  buildQueuedItem,
  buildSentItem,
  buildStatusAction,
  buildTimeEntryAction,
} from '@/tests/support/outbox/actionBuilders';

describe('buildBookings', () => {
  const sources = {
    company: { timeZone: JOB_TIME_ZONE },
    jobs: [buildJob()],
    assignments: [buildAssignment()],
    statusEvents: [],
    timeEntries: [],
    overlayItems: [],
    refusedItems: [],
  };
  const invitationSources = {
    ...sources,
    assignments: [buildAssignment({ answer: 'pending', state: 'invited' })],
  };

  it('orders the bookings by start', () => {
    const jobs = [buildJob(), buildJob({ id: 'early', start: buildInstant('05:00') })];
    const assignments = jobs.map((job) => buildAssignment({ jobId: job.id }));

    expect(buildBookings({ ...sources, jobs, assignments }).map(({ job }) => job.id)).toEqual([
      'early',
      'job1',
    ]);
  });

  it('omits an assignment whose job is not loaded', () => {
    expect(buildBookings({ ...sources, jobs: [] })).toEqual([]);
  });

  it("prefers the job's zone to the company's", () => {
    const jobs = [buildJob({ timeZone: 'Europe/Lisbon' })];

    expect(buildBookings({ ...sources, jobs })).toMatchObject([{ timeZone: 'Europe/Lisbon' }]);
  });

  it('advances the state by a queued status', () => {
    const overlayItems = [buildQueuedItem(buildStatusAction({ kind: 'started' }))];

    expect(buildBookings({ ...sources, overlayItems })).toMatchObject([
      { assignment: { state: 'started' } },
    ]);
  });

  it("lists only the job's own events, oldest first", () => {
    const arrived = buildStatusEvent('arrived', '07:55');
    const started = buildStatusEvent('started', '08:00');
    const otherEvent = { ...buildStatusEvent('finished', '06:00'), jobId: 'job2' };

    const [booking] = buildBookings({ ...sources, statusEvents: [started, otherEvent, arrived] });

    expect(booking?.statusEvents).toEqual([arrived, started]);
  });

  it('keeps an invitation pending while its accept is queued', () => {
    const overlayItems = [buildQueuedItem(buildAnswerAction())];

    expect(buildBookings({ ...invitationSources, overlayItems })).toMatchObject([
      { assignment: { answer: 'pending' }, queuedAnswer: 'accepted' },
    ]);
  });

  it('confirms an invitation once its accept is acknowledged', () => {
    const overlayItems = [buildSentItem(buildAnswerAction())];

    expect(buildBookings({ ...invitationSources, overlayItems })).toMatchObject([
      { assignment: { answer: 'accepted', state: 'confirmed' }, queuedAnswer: null },
    ]);
  });

  it("does not show hours queued for another member as the worker's own", () => {
    const overlayItems = [buildQueuedItem(buildTimeEntryAction({ assignmentId: 'job1_other' }))];

    expect(buildBookings({ ...sources, overlayItems })).toMatchObject([{ timeEntry: undefined }]);
  });

  it("attaches only the job's refused items", () => {
    const refusedItems = [buildAnswerAction(), buildAbsenceAction()].map((action): RefusedItem => ({
      ...buildQueuedItem(action),
      refusal: { reason: 'invalidRequest' },
    }));

    expect(buildBookings({ ...sources, refusedItems })).toMatchObject([
      { refusedItems: [{ type: 'answer' }] },
    ]);
  });
});

describe('listUnseenChanges', () => {
  const change = {
    eventId: 'event1',
    changedAt: buildInstant('06:00'),
    version: 2,
    field: 'title',
    previousValue: 'Load-in',
  };

  it.each([
    [1, 1],
    [2, 0],
    [undefined, 0],
  ])('with lastSeenVersion %s lists %i changes', (lastSeenVersion, expectedCount) => {
    const booking = buildBooking({
      job: { version: 2, fieldChanges: [change] },
      assignment: { lastSeenVersion },
    });

    expect(listUnseenChanges(booking)).toHaveLength(expectedCount);
  });
});

describe('isOpenInvitation', () => {
  const assignment = { answer: 'pending' } as const;

  it('is true until the job ends', () => {
    expect(isOpenInvitation(buildBooking({ assignment }), buildDate('16:29'))).toBe(true);
    expect(isOpenInvitation(buildBooking({ assignment }), buildDate('16:30'))).toBe(false);
  });

  it('is false for a cancelled job', () => {
    const booking = buildBooking({ assignment, job: { state: 'cancelled' } });

    expect(isOpenInvitation(booking, buildDate('07:00'))).toBe(false);
  });
});

describe('areHoursMissing', () => {
  it.each<[boolean, string, string, BookingOverrides]>([
    [false, 'during the job', '12:00', {}],
    [true, 'after an early Finished', '12:00', { assignment: { state: 'finished' } }],
    [true, 'after the planned end', '17:00', {}],
    [false, 'with an entry', '17:00', { timeEntry: { state: 'submitted' } }],
    [false, 'for a cancelled job', '17:00', { job: { state: 'cancelled' } }],
  ])('is %s %s', (expected, _, now, overrides) => {
    expect(areHoursMissing(buildBooking(overrides), buildDate(now))).toBe(expected);
  });
});

describe('getTimeEntryOffer', () => {
  const now = buildDate('17:00');
  const cancelled: BookingOverrides = { job: { state: 'cancelled' } };
  const statusEvents = [buildStatusEvent('onTheWay', '07:00')];
  const draft: Draft = {
    timedBreaks: [],
    form: { times: buildTimes('08:00', '16:00'), savedAt: buildInstant('16:00') },
  };

  it.each<[string | null, string, BookingOverrides]>([
    ['enterHours', 'missing hours', {}],
    [null, 'submitted hours', { timeEntry: { state: 'submitted' } }],
    [null, 'a cancelled job without a status', cancelled],
    ['enterHours', 'a cancelled job with a status', { ...cancelled, statusEvents }],
    [
      'viewHours',
      'a cancelled job with an entry',
      { ...cancelled, timeEntry: { state: 'submitted' } },
    ],
    [
      'enterHours',
      'a withdrawal with a status',
      { assignment: { answer: 'withdrawn' }, statusEvents },
    ],
    ['enterHours', 'a no-show', { assignment: { state: 'noShow' } }],
  ])('returns %s for %s', (expected, _, overrides) => {
    expect(getTimeEntryOffer(buildBooking(overrides), undefined, now)).toBe(expected);
  });

  it('offers to continue the draft of a cancelled job', () => {
    expect(getTimeEntryOffer(buildBooking(cancelled), draft, now)).toBe('continueDraft');
  });

  it('offers no draft once the entry is locked', () => {
    expect(
      getTimeEntryOffer(buildBooking({ timeEntry: { state: 'locked' } }), draft, now),
    ).toBeNull();
  });

  it('offers nothing before the start of a cancelled job', () => {
    const booking = buildBooking({ ...cancelled, statusEvents });

    expect(getTimeEntryOffer(booking, undefined, buildDate('07:30'))).toBeNull();
  });
});
