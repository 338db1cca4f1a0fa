import isDeepEqual from 'fast-deep-equal';
import {
  compareIsoStrings,
  doSpansOverlap,
  getSpanMinutes,
  type TimeSpan,
  truncateToMinute,
} from './instants';
import type { WorkedTimes } from './primitives';

export const MAX_SPAN_MINUTES = 16 * 60;
const BREAK_WARNING_SPAN_MINUTES = 6 * 60;
const RECOMMENDED_BREAK_MINUTES = 30;

export type WorkedTimesError =
  | { field: 'end'; code: 'endNotAfterStart' | 'spanTooLong' }
  | { field: 'break'; breakIndex: number; code: BreakErrorCode };
type BreakErrorCode = 'breakEndNotAfterStart' | 'breakOutsideSpan' | 'breakOverlap';

function truncateSpan(span: TimeSpan): TimeSpan {
  return { start: truncateToMinute(span.start), end: truncateToMinute(span.end) };
}

/** Returns the stored form: only the three time fields, seconds truncated, breaks in order. */
export function normalizeWorkedTimes(times: WorkedTimes): WorkedTimes {
  const breaks = times.breaks
    .map(truncateSpan)
    .sort((first, second) => compareIsoStrings(first.start, second.start));
  return { ...truncateSpan(times), breaks };
}

export function areWorkedTimesEqual(first: WorkedTimes, second: WorkedTimes): boolean {
  return isDeepEqual(normalizeWorkedTimes(first), normalizeWorkedTimes(second));
}

export function getBreakMinutes(times: Pick<WorkedTimes, 'breaks'>): number {
  return times.breaks.reduce((total, span) => total + getSpanMinutes(span), 0);
}

export function getNetMinutes(times: WorkedTimes): number {
  return getSpanMinutes(times) - getBreakMinutes(times);
}

export function sumNetMinutes(entries: WorkedTimes[]): number {
  return entries.reduce((total, entry) => total + getNetMinutes(entry), 0);
}

export function needsBreakWarning(times: WorkedTimes): boolean {
  return (
    getSpanMinutes(times) > BREAK_WARNING_SPAN_MINUTES &&
    getBreakMinutes(times) < RECOMMENDED_BREAK_MINUTES
  );
}

function getBreakErrorCode(
  breakSpan: TimeSpan,
  workSpan: TimeSpan,
  precedingBreaks: TimeSpan[],
): BreakErrorCode | null {
  if (breakSpan.end <= breakSpan.start) return 'breakEndNotAfterStart';
  if (breakSpan.start < workSpan.start || breakSpan.end > workSpan.end) return 'breakOutsideSpan';
  if (precedingBreaks.some((other) => doSpansOverlap(breakSpan, other))) return 'breakOverlap';
  return null;
}

/** Returns an empty array for valid times. Breaks are checked only within a valid span. */
export function validateWorkedTimes(times: WorkedTimes): WorkedTimesError[] {
  const spanMinutes = getSpanMinutes(times);
  if (spanMinutes <= 0) return [{ field: 'end', code: 'endNotAfterStart' }];
  if (spanMinutes > MAX_SPAN_MINUTES) return [{ field: 'end', code: 'spanTooLong' }];

  const workSpan = truncateSpan(times);
  const breaks = times.breaks.map(truncateSpan);
  return breaks.flatMap((breakSpan, breakIndex) => {
    const code = getBreakErrorCode(breakSpan, workSpan, breaks.slice(0, breakIndex));
    return code ? [{ field: 'break', breakIndex, code }] : [];
  });
}

export function areWorkedTimesValid(times: WorkedTimes): boolean {
  return validateWorkedTimes(times).length === 0;
}
