import { type DateRange, doDateRangesOverlap } from './calendarDates';
import type { Absence } from './documents';

export function isValidDateRange(range: DateRange): boolean {
  return range.from <= range.to;
}

/** Rejected and cancelled absences block no dates. */
export function findOverlappingAbsence(range: DateRange, absences: Absence[]): Absence | undefined {
  return absences.find(
    (absence) =>
      (absence.state === 'pending' || absence.state === 'approved') &&
      doDateRangesOverlap(range, absence),
  );
}
