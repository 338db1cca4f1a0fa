import { findBookingsInRange, findInvitationConflicts } from './conflicts';
import {
  type BookingOverrides,
  buildAbsence,
  buildBooking,
  buildSpan,
} from '@/tests/support/domainBuilders';

const JUNE_11 = { from: '2027-06-11', to: '2027-06-11' };
const INVITATION = buildBooking({
  job: { id: 'invitation', ...buildSpan('10:00', '14:00') },
  assignment: { answer: 'pending' },
});

describe('findBookingsInRange', () => {
  it.each([
    ['on the evening of the last day', '2027-06-11T19:00', '2027-06-11T23:00'],
    ['that runs into the first day', '2027-06-10T22:00', '2027-06-11T00:01'],
  ])('lists a job %s', (_, start, end) => {
    const booking = buildBooking({ job: buildSpan(start, end) });

    expect(findBookingsInRange(JUNE_11, [booking])).toEqual([booking]);
  });

  it.each([
    ['ends at midnight before the first day', '2027-06-10T18:00', '2027-06-11T00:00'],
    ['starts at midnight after the last day', '2027-06-12T00:00', '2027-06-12T06:00'],
  ])('omits a job that %s', (_, start, end) => {
    expect(findBookingsInRange(JUNE_11, [buildBooking({ job: buildSpan(start, end) })])).toEqual(
      [],
    );
  });
});

describe('findInvitationConflicts', () => {
  it('finds no conflict between adjacent jobs', () => {
    const booking = buildBooking({ job: buildSpan('06:00', '10:00') });

    expect(findInvitationConflicts(INVITATION, [booking], [])).toBeNull();
  });

  it.each<[string, BookingOverrides]>([
    ['a job that overlaps by a minute', { job: buildSpan('06:00', '10:01') }],
    ['a job with a queued accept', { assignment: { answer: 'pending' }, queuedAnswer: 'accepted' }],
  ])('lists %s', (_, overrides) => {
    const booking = buildBooking(overrides);

    expect(findInvitationConflicts(INVITATION, [booking], [])?.bookings).toEqual([booking]);
  });

  it.each<[string, BookingOverrides]>([
    ['a cancelled job', { job: { state: 'cancelled' } }],
    ['a withdrawn booking', { assignment: { answer: 'withdrawn' } }],
    ['another invitation', { assignment: { answer: 'pending' } }],
    ['the invitation itself', { ...INVITATION, queuedAnswer: 'accepted' }],
  ])('ignores %s', (_, overrides) => {
    expect(findInvitationConflicts(INVITATION, [buildBooking(overrides)], [])).toBeNull();
  });

  it("returns an absence on the job's date", () => {
    const absence = buildAbsence({ to: '2027-06-10' });

    expect(findInvitationConflicts(INVITATION, [], [absence])).toEqual({ bookings: [], absence });
  });
});
