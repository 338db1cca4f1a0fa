import { findOverlappingAbsence } from './absences';
import { type Booking, isActiveBooking } from './bookings';
import { type DateRange, doDateRangesOverlap, getDateInZone } from './calendarDates';
import type { Absence } from './documents';
import { addMilliseconds, doSpansOverlap } from './instants';

export interface InvitationConflicts {
  bookings: Booking[];
  absence: Absence | undefined;
}

/** A job that ends at midnight does not occupy the following date. */
function getJobDates({ job, timeZone }: Booking): DateRange {
  return {
    from: getDateInZone(job.start, timeZone),
    to: getDateInZone(addMilliseconds(job.end, -1), timeZone),
  };
}

function isAcceptedOrQueued(booking: Booking): boolean {
  return isActiveBooking(booking) || booking.queuedAnswer === 'accepted';
}

export function findBookingsInRange(range: DateRange, bookings: Booking[]): Booking[] {
  return bookings.filter(
    (booking) => isAcceptedOrQueued(booking) && doDateRangesOverlap(range, getJobDates(booking)),
  );
}

/** Returns null when the invitation overlaps no accepted job and no absence. */
export function findInvitationConflicts(
  invitation: Booking,
  allBookings: Booking[],
  absences: Absence[],
): InvitationConflicts | null {
  const bookings = allBookings.filter(
    (other) =>
      other.job.id !== invitation.job.id &&
      isAcceptedOrQueued(other) &&
      doSpansOverlap(other.job, invitation.job),
  );
  const absence = findOverlappingAbsence(getJobDates(invitation), absences);
  return bookings.length > 0 || absence ? { bookings, absence } : null;
}
