import { wasAccepted } from './assignments';
import { type Booking, findStatusEvent, isActiveBooking } from './bookings';
import { HOUR_MS, MINUTE_MS, toInstant, toZonedDateTime } from './instants';
import { hasJobEnded } from './jobs';
import { MAX_SPAN_MINUTES } from './workedTimes';

const CURRENT_JOB_LEAD_TIME_MS = 12 * HOUR_MS;

type JobTab = 'invitations' | 'upcoming' | 'past';

function isStillWorking(booking: Booking, now: Date): boolean {
  if (!isActiveBooking(booking) || booking.assignment.state !== 'started') return false;
  const startedAt = findStatusEvent(booking, 'started')?.at ?? booking.job.start;
  return now.getTime() - Date.parse(startedAt) <= MAX_SPAN_MINUTES * MINUTE_MS;
}

/** Returns null for declined, expired and retracted invitations, which no tab lists. */
export function getJobTab(booking: Booking, now: Date): JobTab | null {
  const hasEnded = hasJobEnded(booking.job, now);
  // Inviting a worker again resets the answer, which must not hide the hours already worked.
  if (hasEnded && booking.timeEntry && !wasAccepted(booking.assignment)) return 'past';
  if (booking.assignment.answer === 'pending') return hasEnded ? null : 'invitations';
  if (!wasAccepted(booking.assignment)) return null;
  return !hasEnded || isStillWorking(booking, now) ? 'upcoming' : 'past';
}

export function filterByTab(bookings: Booking[], tab: JobTab, now: Date): Booking[] {
  return bookings.filter((booking) => getJobTab(booking, now) === tab);
}

function isCurrentCandidate(booking: Booking, now: Date): boolean {
  const { job, assignment, timeEntry } = booking;
  const startsSoon = Date.parse(job.start) - now.getTime() <= CURRENT_JOB_LEAD_TIME_MS;
  const isOver = assignment.state === 'finished' || hasJobEnded(job, now);
  const isComplete = isOver && timeEntry !== undefined;
  return isActiveBooking(booking) && startsSoon && !isComplete;
}

/** The job being worked, else the next one within 12 hours. `bookings` are ordered by start. */
export function findCurrentBooking(bookings: Booking[], now: Date): Booking | undefined {
  const candidates = filterByTab(bookings, 'upcoming', now).filter((booking) =>
    isCurrentCandidate(booking, now),
  );
  return (
    candidates.findLast(({ assignment }) => assignment.state === 'started') ??
    candidates.find(({ assignment }) => assignment.state !== 'finished') ??
    candidates[0]
  );
}

interface WeekGroup {
  week: 'thisWeek' | 'nextWeek' | 'later';
  bookings: Booking[];
}

/** Groups by Monday-to-Sunday weeks in `timeZone`, and omits empty groups. */
export function groupByWeek(bookings: Booking[], now: Date, timeZone: string): WeekGroup[] {
  const weekStart = toZonedDateTime(now.toISOString(), timeZone).startOf('week');
  const nextWeekStart = toInstant(weekStart.plus({ weeks: 1 }));
  const nextWeekEnd = toInstant(weekStart.plus({ weeks: 2 }));

  function getWeek({ job }: Booking): WeekGroup['week'] {
    if (job.start < nextWeekStart) return 'thisWeek';
    return job.start < nextWeekEnd ? 'nextWeek' : 'later';
  }

  return (['thisWeek', 'nextWeek', 'later'] as const)
    .map((week) => ({ week, bookings: bookings.filter((booking) => getWeek(booking) === week) }))
    .filter((group) => group.bookings.length > 0);
}
