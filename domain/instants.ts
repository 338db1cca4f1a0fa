import { DateTime } from 'luxon';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/**
 * Both bounds are in `toISOString()` form, as the schemas guarantee for every instant, so string
 * comparison orders them chronologically.
 */
export interface TimeSpan {
  start: string;
  end: string;
}

export function addMilliseconds(instant: string, offsetMs: number): string {
  return new Date(Date.parse(instant) + offsetMs).toISOString();
}

function getEpochMinute(instant: string): number {
  return Math.floor(Date.parse(instant) / MINUTE_MS);
}

export function truncateToMinute(instant: string): string {
  return new Date(getEpochMinute(instant) * MINUTE_MS).toISOString();
}

/** Elapsed minutes, with the seconds of both bounds truncated. */
export function getSpanMinutes(span: TimeSpan): number {
  return getEpochMinute(span.end) - getEpochMinute(span.start);
}

/** Spans that only share a boundary do not overlap. */
export function doSpansOverlap(first: TimeSpan, second: TimeSpan): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Ascending comparator for instants, and for `YYYY-MM-DD` dates. */
export function compareIsoStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function toZonedDateTime(instant: string, timeZone: string): DateTime {
  return DateTime.fromMillis(Date.parse(instant), { zone: timeZone });
}

export function toInstant(dateTime: DateTime): string {
  return dateTime.toJSDate().toISOString();
}
