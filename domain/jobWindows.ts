import { getMonthRange, parseCalendarDate, shiftDate } from './calendarDates';
import { addMilliseconds, DAY_MS, toInstant } from './instants';

export const LIVE_WINDOW_DAYS = 14;
export const MAX_JOB_DAYS = 7;
const ACTIVITY_MARGIN_DAYS = 2;

/** Selects jobs by their end: `from <= end < to`. */
export interface JobWindow {
  from: string;
  to: string | null;
}

export function getLiveWindow(now: Date): JobWindow {
  return { from: addMilliseconds(now.toISOString(), -LIVE_WINDOW_DAYS * DAY_MS), to: null };
}

/** Covers every job that starts in `month`, with a day on each side for time zones. */
export function getMonthWindow(month: string): JobWindow {
  const range = getMonthRange(month);
  const from = shiftDate(range.from, { days: -1 });
  const to = shiftDate(range.to, { days: MAX_JOB_DAYS + 2 });
  return { from: toInstant(parseCalendarDate(from)), to: toInstant(parseCalendarDate(to)) };
}

/** Covers the statuses and hours of the jobs in a window, which are selected by their own time. */
export function getActivityWindow({ from, to }: JobWindow): JobWindow {
  return {
    from: addMilliseconds(from, -(MAX_JOB_DAYS + ACTIVITY_MARGIN_DAYS) * DAY_MS),
    to: to && addMilliseconds(to, ACTIVITY_MARGIN_DAYS * DAY_MS),
  };
}

/** An older copy of `month` lacks the hours worked between its sync and the live window. */
export function getMinimumSyncTime(month: string, liveWindow: JobWindow): string {
  const monthEnd = getMonthWindow(month).to ?? liveWindow.from;
  return monthEnd < liveWindow.from ? monthEnd : liveWindow.from;
}
