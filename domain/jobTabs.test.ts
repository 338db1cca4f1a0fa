import { findCurrentBooking, getJobTab, groupByWeek } from './jobTabs';
import {
  type BookingOverrides,
  buildBooking,
  buildDate,
  buildInstant,
  buildSpan,
  buildStatusEvent,
  JOB_TIME_ZONE,
} from '@/tests/support/domainBuilders';

const PENDING: BookingOverrides = { assignment: { answer: 'pending', state: 'invited' } };
const STARTED: BookingOverrides = {
  assignment: { state: 'started' },
  statusEvents: [buildStatusEvent('started', '09:00')],
};
const FINISHED: BookingOverrides = { assignment: { state: 'finished' } };

describe('getJobTab', () => {
  it.each<[string, string | null, string | null, BookingOverrides]>([
    ['an invitation', 'invitations', null, PENDING],
    ['a queued accept', 'invitations', null, { ...PENDING, queuedAnswer: 'accepted' }],
    [
      'a repeated invitation with hours',
      'invitations',
      'past',
      { ...PENDING, timeEntry: { state: 'submitted' } },
    ],
    ['a confirmed booking', 'upcoming', 'past', {}],
    ['a cancelled booking', 'upcoming', 'past', { job: { state: 'cancelled' } }],
    ['a withdrawn booking', 'upcoming', 'past', { assignment: { answer: 'withdrawn' } }],
  ])('moves %s from %s to %s at the planned end', (_, tabBefore, tabAfter, overrides) => {
    expect(getJobTab(buildBooking(overrides), buildDate('16:29'))).toBe(tabBefore);
    expect(getJobTab(buildBooking(overrides), buildDate('16:30'))).toBe(tabAfter);
  });

  it.each(['declined', 'withdrawn'] as const)('lists no %s invitation', (answer) => {
    const booking = buildBooking({ assignment: { answer, state: 'invited' } });

    expect(getJobTab(booking, buildDate('07:00'))).toBeNull();
  });

  it('keeps a started job under Upcoming for 16 hours from the Started status', () => {
    expect(getJobTab(buildBooking(STARTED), buildDate('2027-06-11T01:00'))).toBe('upcoming');
    expect(getJobTab(buildBooking(STARTED), buildDate('2027-06-11T01:01'))).toBe('past');
  });

  it('lists a completed job under Past before its planned end', () => {
    expect(getJobTab(buildBooking({ job: { state: 'completed' } }), buildDate('15:00'))).toBe(
      'past',
    );
  });
});

describe('findCurrentBooking', () => {
  const eveningJob = { id: 'evening', ...buildSpan('18:00', '22:00') };
  const evening = buildBooking({ job: eveningJob });

  it('selects a job from 12 hours before its start', () => {
    expect(findCurrentBooking([evening], buildDate('05:59'))).toBeUndefined();
    expect(findCurrentBooking([evening], buildDate('06:00'))).toBe(evening);
  });

  it('prefers a job in overtime to the next job', () => {
    const started = buildBooking(STARTED);

    expect(findCurrentBooking([started, evening], buildDate('17:00'))).toBe(started);
  });

  it('prefers the later of two started jobs', () => {
    const later = buildBooking({ job: eveningJob, assignment: { state: 'started' } });

    expect(findCurrentBooking([buildBooking(STARTED), later], buildDate('19:00'))).toBe(later);
  });

  it('prefers the next job to a finished one', () => {
    expect(findCurrentBooking([buildBooking(FINISHED), evening], buildDate('16:00'))).toBe(evening);
  });

  it('selects a finished job only until it has an entry', () => {
    const finished = buildBooking(FINISHED);
    const submitted = buildBooking({ ...FINISHED, timeEntry: { state: 'submitted' } });

    expect(findCurrentBooking([finished], buildDate('16:00'))).toBe(finished);
    expect(findCurrentBooking([submitted], buildDate('16:00'))).toBeUndefined();
  });

  it('ignores a cancelled job', () => {
    const cancelled = buildBooking({ job: { state: 'cancelled' } });

    expect(findCurrentBooking([cancelled], buildDate('09:00'))).toBeUndefined();
  });
});

describe('groupByWeek', () => {
  it.each([
    ['2027-03-28T23:59', 'thisWeek'],
    ['2027-03-29T00:00', 'nextWeek'],
    ['2027-04-04T23:59', 'nextWeek'],
    ['2027-04-05T00:00', 'later'],
  ])('in the week of the DST start, groups a job at %s under %s', (start, week) => {
    const bookings = [buildBooking({ job: { start: buildInstant(start) } })];

    expect(groupByWeek(bookings, buildDate('2027-03-22T00:00'), JOB_TIME_ZONE)).toEqual([
      { week, bookings },
    ]);
  });
});
