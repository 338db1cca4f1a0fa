// Turns the wall-clock values of the pickers into instants in the job's time zone.
import { DateTime } from 'luxon';
import { getDateInZone, getDayDifference, shiftDate } from './calendarDates';
import {
  addMilliseconds,
  HOUR_MS,
  MINUTE_MS,
  type TimeSpan,
  toInstant,
  toZonedDateTime,
} from './instants';
import type { WorkedTimes } from './primitives';
import { areWorkedTimesValid, normalizeWorkedTimes } from './workedTimes';

const MIDNIGHT_CROSSING_LIMIT_MS = 6 * HOUR_MS;
const NEW_BREAK_MS = 30 * MINUTE_MS;
const NEW_BREAK_ROUNDING_MS = 15 * MINUTE_MS;

/** Returns `HH:mm`. */
export function getWallTime(instant: string, timeZone: string): string {
  return toZonedDateTime(instant, timeZone).toFormat('HH:mm', { numberingSystem: 'latn' });
}

/** Returns two instants in the hour that repeats when daylight saving time ends, otherwise one. */
function listOccurrences(date: string, wallTime: string, timeZone: string): string[] {
  const dateTime = DateTime.fromISO(`${date}T${wallTime}`, { zone: timeZone });
  const occurrences = dateTime.getPossibleOffsets();
  return (occurrences.length > 0 ? occurrences : [dateTime]).map(toInstant);
}

/** The occurrences of `wallTime` on the date of `instant` and on both adjacent dates. */
function listNearbyOccurrences(instant: string, wallTime: string, timeZone: string): string[] {
  const date = getDateInZone(instant, timeZone);
  return [-1, 0, 1].flatMap((days) =>
    listOccurrences(shiftDate(date, { days }), wallTime, timeZone),
  );
}

function getDistanceMs(first: string, second: string): number {
  return Math.abs(Date.parse(first) - Date.parse(second));
}

function findNearest(candidates: string[], target: string): string | undefined {
  return [...candidates].sort(
    (first, second) => getDistanceMs(first, target) - getDistanceMs(second, target),
  )[0];
}

/** In a repeated hour, selects the occurrence nearest to `currentValue`. */
function resolveOnDate(
  date: string,
  wallTime: string,
  timeZone: string,
  currentValue: string,
): string {
  return findNearest(listOccurrences(date, wallTime, timeZone), currentValue) ?? currentValue;
}

function isValidSpan(span: TimeSpan): boolean {
  return areWorkedTimesValid({ ...span, breaks: [] });
}

function isInsideSpan(instant: string, span: TimeSpan): boolean {
  return span.start <= instant && instant <= span.end;
}

function resolveEnd({ start, end }: TimeSpan, wallTime: string, timeZone: string): string {
  const validEnds = listNearbyOccurrences(start, wallTime, timeZone).filter((candidate) =>
    isValidSpan({ start, end: candidate }),
  );
  return (
    findNearest(validEnds, end) ??
    resolveOnDate(getDateInZone(start, timeZone), wallTime, timeZone, end)
  );
}

function resolveBreakTime(
  span: TimeSpan,
  currentValue: string,
  wallTime: string,
  timeZone: string,
): string {
  const candidates = listNearbyOccurrences(span.start, wallTime, timeZone);
  const insideSpan = candidates.filter((candidate) => isInsideSpan(candidate, span));
  return findNearest(insideSpan.length > 0 ? insideSpan : candidates, currentValue) ?? currentValue;
}

/** Keeps the breaks' wall times, moving each to its occurrence inside `span` where one exists. */
function replaceSpan(times: WorkedTimes, span: TimeSpan, timeZone: string): WorkedTimes {
  function moveIntoSpan(instant: string): string {
    return resolveBreakTime(span, instant, getWallTime(instant, timeZone), timeZone);
  }
  const breaks = times.breaks.map(({ start, end }) => ({
    start: moveIntoSpan(start),
    end: moveIntoSpan(end),
  }));
  return { start: span.start, end: span.end, breaks };
}

/** Keeps the date, except for a correction across midnight such as 00:10 to 23:50. */
export function setStartTime(times: WorkedTimes, wallTime: string, timeZone: string): WorkedTimes {
  const closeStarts = listNearbyOccurrences(times.start, wallTime, timeZone).filter(
    (candidate) => getDistanceMs(candidate, times.start) <= MIDNIGHT_CROSSING_LIMIT_MS,
  );
  const start =
    findNearest(closeStarts, times.start) ??
    resolveOnDate(getDateInZone(times.start, timeZone), wallTime, timeZone, times.start);
  const end = resolveEnd({ start, end: times.end }, getWallTime(times.end, timeZone), timeZone);
  return replaceSpan(times, { start, end }, timeZone);
}

/** The end lands on the start's date, or on the next date when that makes a valid span. */
export function setEndTime(times: WorkedTimes, wallTime: string, timeZone: string): WorkedTimes {
  const end = resolveEnd(times, wallTime, timeZone);
  return replaceSpan(times, { start: times.start, end }, timeZone);
}

/** Moves the whole entry to `date`, keeping every wall time. */
export function setStartDate(times: WorkedTimes, date: string, timeZone: string): WorkedTimes {
  const days = getDayDifference(getDateInZone(times.start, timeZone), date);
  function shiftSpan({ start, end }: TimeSpan): TimeSpan {
    return {
      start: toInstant(toZonedDateTime(start, timeZone).plus({ days })),
      end: toInstant(toZonedDateTime(end, timeZone).plus({ days })),
    };
  }
  return { ...shiftSpan(times), breaks: times.breaks.map(shiftSpan) };
}

export function setEndDate(times: WorkedTimes, date: string, timeZone: string): WorkedTimes {
  const end = resolveOnDate(date, getWallTime(times.end, timeZone), timeZone, times.end);
  return replaceSpan(times, { start: times.start, end }, timeZone);
}

/** Keeps the break's end, unless the new start passes it: then the duration is kept. */
export function setBreakStart(
  workSpan: TimeSpan,
  breakSpan: TimeSpan,
  wallTime: string,
  timeZone: string,
): TimeSpan {
  const start = resolveBreakTime(workSpan, breakSpan.start, wallTime, timeZone);
  if (start < breakSpan.end) return { start, end: breakSpan.end };
  return { start, end: addMilliseconds(start, getDistanceMs(breakSpan.start, breakSpan.end)) };
}

/** Selects the first occurrence after the break's start, so a repeated hour is not deducted. */
export function setBreakEnd(
  workSpan: TimeSpan,
  breakSpan: TimeSpan,
  wallTime: string,
  timeZone: string,
): TimeSpan {
  const firstEnd = listNearbyOccurrences(breakSpan.start, wallTime, timeZone).find(
    (candidate) => breakSpan.start < candidate && candidate <= workSpan.end,
  );
  const end = firstEnd ?? resolveBreakTime(workSpan, breakSpan.end, wallTime, timeZone);
  return { start: breakSpan.start, end };
}

/** Appends 30 minutes in the middle of the time that follows the last break. */
export function addBreak(times: WorkedTimes): WorkedTimes {
  const earliestStartMs = Date.parse(normalizeWorkedTimes(times).breaks.at(-1)?.end ?? times.start);
  const centeredStartMs = (earliestStartMs + Date.parse(times.end) - NEW_BREAK_MS) / 2;
  const roundedStartMs =
    Math.floor(centeredStartMs / NEW_BREAK_ROUNDING_MS) * NEW_BREAK_ROUNDING_MS;
  const start = new Date(Math.max(earliestStartMs, roundedStartMs)).toISOString();
  const newBreak = { start, end: addMilliseconds(start, NEW_BREAK_MS) };
  return { ...times, breaks: [...times.breaks, newBreak] };
}

export function crossesClockChange(span: TimeSpan, timeZone: string): boolean {
  return (
    toZonedDateTime(span.start, timeZone).offset !== toZonedDateTime(span.end, timeZone).offset
  );
}

/** Returns the other instant with the same wall time, which exists only in a repeated hour. */
export function findOtherOccurrence(instant: string, timeZone: string): string | undefined {
  const occurrences = toZonedDateTime(instant, timeZone).getPossibleOffsets().map(toInstant);
  return occurrences.find((occurrence) => occurrence !== instant);
}
