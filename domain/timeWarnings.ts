import { getSpanMinutes } from './instants';
import type { WorkedTimes } from './primitives';
import { areWorkedTimesValid, needsBreakWarning } from './workedTimes';

/** A longer break usually means that the timer was left running. */
const MAX_USUAL_BREAK_MINUTES = 120;
/** Hours are often entered and signed shortly before the shift ends. */
const MAX_USUAL_LEAD_MINUTES = 30;

type TimeWarning = 'shortBreak' | 'longBreak' | 'futureEnd';

/** Lists what is unusual about valid times. No warning blocks a submission. */
export function listTimeWarnings(times: WorkedTimes, now: Date): TimeWarning[] {
  if (!areWorkedTimesValid(times)) return [];
  const hasLongBreak = times.breaks.some((span) => getSpanMinutes(span) > MAX_USUAL_BREAK_MINUTES);
  const minutesUntilEnd = getSpanMinutes({ start: now.toISOString(), end: times.end });

  const warnings: TimeWarning[] = [];
  if (needsBreakWarning(times)) warnings.push('shortBreak');
  if (hasLongBreak) warnings.push('longBreak');
  if (minutesUntilEnd > MAX_USUAL_LEAD_MINUTES) warnings.push('futureEnd');
  return warnings;
}
