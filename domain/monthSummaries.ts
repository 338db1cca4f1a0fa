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
  /** Hours on cancelled, withdrawn and no-show bookings, which `netMinutes` excludes. */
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

function sumBookedMinutes(bookings: Booking[]): number {
  return sumNetMinutes(bookings.flatMap((booking) => booking.timeEntry ?? []));
}

/** `bookings` are those of `month`, as selected by `filterByMonth`. */
export function summarizeMonth(month: string, bookings: Booking[]): MonthSummary {
  const activeBookings = bookings.filter(isActiveBooking);
  const datedBookings = activeBookings.map((booking) => ({
    ...booking,
    date: getBookingDate(booking),
  }));
  return {
    jobCount: activeBookings.length,
    netMinutes: sumBookedMinutes(activeBookings),
    signedMinutes: sumBookedMinutes(
      activeBookings.filter(({ timeEntry }) => timeEntry?.signatureId),
    ),
    undecidedMinutes: sumBookedMinutes(bookings.filter((booking) => !isActiveBooking(booking))),
    weeks: listWeeks(month).map((week) => ({
      ...week,
      netMinutes: sumBookedMinutes(
        datedBookings.filter(({ date }) => week.from <= date && date <= week.to),
      ),
    })),
  };
}
