import { type Booking, isActiveBooking } from './bookings';
import {
  type DateRange,
  getDateInZone,
  getMonth,
  getMonthRange,
  parseCalendarDate,
  shiftDate,
  toCalendarDate,
} from './calendarDates';
import { sumNetMinutes } from './workedTimes';

export interface WeekTotal extends DateRange {
  netMinutes: number;
}

export interface MonthSummary {
  jobCount: number;
  netMinutes: number;
  signedMinutes: number;
  /** Uninvoiced hours on cancelled, withdrawn and no-show bookings, which `netMinutes` excludes. */
  undecidedMinutes: number;
  weeks: WeekTotal[];
}

/** A booking counts once, on the date on which its job starts. */
function getBookingDate({ job, timeZone }: Booking): string {
  return getDateInZone(job.start, timeZone);
}

export function getBookingMonth(booking: Booking): string {
  return getMonth(getBookingDate(booking));
}

export function filterByMonth(bookings: Booking[], month: string): Booking[] {
  return bookings.filter((booking) => getBookingMonth(booking) === month);
}

/** Monday-to-Sunday weeks, cut at the bounds of `month`. */
function listWeeks(month: string): DateRange[] {
  const monthRange = getMonthRange(month);
  const weeks: DateRange[] = [];
  let from = monthRange.from;
  while (from <= monthRange.to) {
    const sunday = toCalendarDate(parseCalendarDate(from).endOf('week'));
    weeks.push({ from, to: sunday < monthRange.to ? sunday : monthRange.to });
    from = shiftDate(sunday, { days: 1 });
  }
  return weeks;
}

/** By invoicing hours, the dispatcher has accepted them despite a cancellation or withdrawal. */
function isCounted(booking: Booking): boolean {
  return isActiveBooking(booking) || Boolean(booking.timeEntry?.invoicedAt);
}

function sumBookedMinutes(bookings: Booking[]): number {
  return sumNetMinutes(bookings.flatMap((booking) => booking.timeEntry ?? []));
}

/** `bookings` are those of `month`, as selected by `filterByMonth`. */
export function summarizeMonth(month: string, bookings: Booking[]): MonthSummary {
  const countedBookings = bookings.filter(isCounted);
  const datedBookings = countedBookings.map((booking) => ({
    ...booking,
    date: getBookingDate(booking),
  }));
  return {
    jobCount: countedBookings.length,
    netMinutes: sumBookedMinutes(countedBookings),
    signedMinutes: sumBookedMinutes(
      countedBookings.filter(({ timeEntry }) => timeEntry?.signatureId),
    ),
    undecidedMinutes: sumBookedMinutes(bookings.filter((booking) => !isCounted(booking))),
    weeks: listWeeks(month).map((week) => ({
      ...week,
      netMinutes: sumBookedMinutes(
        datedBookings.filter(({ date }) => week.from <= date && date <= week.to),
      ),
    })),
  };
}
