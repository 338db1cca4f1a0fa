import { DateTime, type DurationLike } from 'luxon';
import { toZonedDateTime } from './instants';

/** Inclusive `YYYY-MM-DD` bounds. */
export interface DateRange {
  from: string;
  to: string;
}

/** Anchors a `YYYY-MM-DD` or `YYYY-MM` value in UTC, so the phone's zone cannot shift it. */
export function parseCalendarDate(date: string): DateTime {
  return DateTime.fromISO(date, { zone: 'utc' });
}

export function toCalendarDate(dateTime: DateTime): string {
  const date = dateTime.toISODate();
  if (date === null) throw new Error(`dateTime is invalid: ${dateTime.invalidExplanation}`);
  return date;
}

export function getDateInZone(instant: string, timeZone: string): string {
  return toCalendarDate(toZonedDateTime(instant, timeZone));
}

export function shiftDate(date: string, offset: DurationLike): string {
  return toCalendarDate(parseCalendarDate(date).plus(offset));
}

/** Returns the `YYYY-MM` month of a `YYYY-MM-DD` date. */
export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getMonthRange(month: string): DateRange {
  const firstDay = parseCalendarDate(month);
  return { from: toCalendarDate(firstDay), to: toCalendarDate(firstDay.endOf('month')) };
}

export function getDayDifference(from: string, to: string): number {
  return parseCalendarDate(to).diff(parseCalendarDate(from), 'days').days;
}

export function countDays(range: DateRange): number {
  return getDayDifference(range.from, range.to) + 1;
}

export function doDateRangesOverlap(first: DateRange, second: DateRange): boolean {
  return first.from <= second.to && second.from <= first.to;
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonth(shiftDate(month, { months: monthCount }));
}
