import type { Booking } from './bookings';
import { filterByMonth, getBookingMonth, summarizeMonth } from './monthSummaries';
import {
  type BookingOverrides,
  buildBooking,
  buildInstant,
  buildSpan,
} from '@/tests/support/domainBuilders';

const EIGHT_HOURS = buildSpan('08:00', '16:00');

function buildWorkedBooking(start: string, end: string): Booking {
  return buildBooking({ job: buildSpan(start, end), timeEntry: buildSpan(start, end) });
}

describe('getBookingMonth', () => {
  it("uses the job's zone when the month in UTC differs", () => {
    expect(getBookingMonth(buildWorkedBooking('2027-05-01T00:30', '2027-05-01T06:00'))).toBe(
      '2027-05',
    );
  });
});

describe('summarizeMonth', () => {
  it('counts a job across the month boundary once, in the month of its start', () => {
    const bookings = [buildWorkedBooking('2027-04-30T19:00', '2027-05-01T02:00')];

    expect(summarizeMonth('2027-04', filterByMonth(bookings, '2027-04')).netMinutes).toBe(420);
    expect(summarizeMonth('2027-05', filterByMonth(bookings, '2027-05')).netMinutes).toBe(0);
  });

  it('sums three entries of 540 minutes to 27 hours', () => {
    const bookings = ['2027-06-01', '2027-06-02', '2027-06-03'].map((date) =>
      buildWorkedBooking(`${date}T08:00`, `${date}T17:00`),
    );

    expect(summarizeMonth('2027-06', bookings)).toMatchObject({ jobCount: 3, netMinutes: 27 * 60 });
  });

  it('splits the month into weeks from Monday, cut at its bounds', () => {
    const sundayNight = buildWorkedBooking('2027-06-06T22:00', '2027-06-07T02:00');
    const monday = buildWorkedBooking('2027-06-28T00:00', '2027-06-28T01:00');

    expect(summarizeMonth('2027-06', [sundayNight, monday]).weeks).toEqual([
      { from: '2027-06-01', to: '2027-06-06', netMinutes: 240 },
      { from: '2027-06-07', to: '2027-06-13', netMinutes: 0 },
      { from: '2027-06-14', to: '2027-06-20', netMinutes: 0 },
      { from: '2027-06-21', to: '2027-06-27', netMinutes: 0 },
      { from: '2027-06-28', to: '2027-06-30', netMinutes: 60 },
    ]);
  });

  it('counts a job without an entry but not its planned hours', () => {
    expect(summarizeMonth('2027-06', [buildBooking()])).toMatchObject({
      jobCount: 1,
      netMinutes: 0,
    });
  });

  it('sums the signed hours separately', () => {
    const signed = buildBooking({ timeEntry: { ...EIGHT_HOURS, signatureId: 'signature1' } });
    const unsigned = buildBooking({ timeEntry: EIGHT_HOURS });

    expect(summarizeMonth('2027-06', [signed, unsigned])).toMatchObject({
      netMinutes: 960,
      signedMinutes: 480,
    });
  });

  describe.each<[string, BookingOverrides]>([
    ['cancellation', { job: { state: 'cancelled' } }],
    ['withdrawal', { assignment: { answer: 'withdrawn' } }],
    ['no-show', { assignment: { state: 'noShow' } }],
  ])('after a %s', (_, overrides) => {
    it('lists the hours as undecided', () => {
      const booking = buildBooking({ ...overrides, timeEntry: EIGHT_HOURS });

      expect(summarizeMonth('2027-06', [booking])).toMatchObject({
        netMinutes: 0,
        undecidedMinutes: 480,
      });
    });

    it('counts the hours once they are invoiced', () => {
      const timeEntry = { ...EIGHT_HOURS, invoicedAt: buildInstant('18:00') };
      const booking = buildBooking({ ...overrides, timeEntry });

      expect(summarizeMonth('2027-06', [booking])).toMatchObject({
        netMinutes: 480,
        undecidedMinutes: 0,
      });
    });
  });
});
