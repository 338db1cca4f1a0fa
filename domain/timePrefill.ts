import { type Booking, findStatusEvent } from './bookings';
import type { Draft } from './drafts';
import { getSpanMinutes, type TimeSpan, truncateToMinute } from './instants';
import type { WorkedTimes } from './primitives';
import { areWorkedTimesEqual, getNetMinutes, normalizeWorkedTimes } from './workedTimes';

export type PrefillSource =
  'planned' | 'statuses' | 'startedOnly' | 'finishedOnly' | 'draft' | 'draftAndStatuses' | 'entry';

export interface Prefill {
  times: WorkedTimes;
  source: PrefillSource;
}

interface PrefillInputs {
  plannedSpan: TimeSpan;
  startedAt?: string;
  finishedAt?: string;
  draft?: Draft;
  entry?: WorkedTimes;
  now: Date;
}

/** Ends a running break at `until` and omits breaks that are shorter than a minute. */
function closeBreaks(timedBreaks: Draft['timedBreaks'], until: string): TimeSpan[] {
  return timedBreaks
    .map(({ start, end }) => ({ start, end: end ?? until }))
    .filter((span) => getSpanMinutes(span) > 0);
}

function getStatusSource({ startedAt, finishedAt }: PrefillInputs): PrefillSource {
  if (startedAt) return finishedAt ? 'statuses' : 'startedOnly';
  return finishedAt ? 'finishedOnly' : 'planned';
}

function prefillFromStatuses(inputs: PrefillInputs): Prefill {
  const { plannedSpan, startedAt, finishedAt, draft, now } = inputs;
  const breaks = closeBreaks(draft?.timedBreaks ?? [], finishedAt ?? now.toISOString());
  const span = { start: startedAt ?? plannedSpan.start, end: finishedAt ?? plannedSpan.end };
  // Statuses that were tapped in one go, after the fact, say nothing about the hours.
  if (getSpanMinutes(span) <= 0) {
    return { times: normalizeWorkedTimes({ ...plannedSpan, breaks }), source: 'planned' };
  }
  return { times: normalizeWorkedTimes({ ...span, breaks }), source: getStatusSource(inputs) };
}

/** Adds what was tapped after the form was saved, but never replaces a time the worker picked. */
function prefillFromDraft(inputs: PrefillInputs, form: NonNullable<Draft['form']>): Prefill {
  const { plannedSpan, startedAt, finishedAt, draft, now } = inputs;

  function selectBound(bound: keyof TimeSpan, tappedAt: string | undefined): string {
    const isUnedited = form.times[bound] === truncateToMinute(plannedSpan[bound]);
    return tappedAt && tappedAt > form.savedAt && isUnedited ? tappedAt : form.times[bound];
  }

  const laterBreaks = closeBreaks(
    (draft?.timedBreaks ?? []).filter(
      ({ end }) => (end ?? finishedAt ?? now.toISOString()) > form.savedAt,
    ),
    finishedAt ?? now.toISOString(),
  );
  // A break that was running when the form was saved is in both lists.
  const laterStarts = new Set(laterBreaks.map(({ start }) => truncateToMinute(start)));
  const savedBreaks = form.times.breaks.filter(({ start }) => !laterStarts.has(start));
  const times = normalizeWorkedTimes({
    start: selectBound('start', startedAt),
    end: selectBound('end', finishedAt),
    breaks: [...savedBreaks, ...laterBreaks],
  });
  return { times, source: areWorkedTimesEqual(times, form.times) ? 'draft' : 'draftAndStatuses' };
}

/** The times that the form opens with: a draft, the submitted entry, the statuses or the plan. */
export function getPrefill(inputs: PrefillInputs): Prefill {
  if (inputs.draft?.form) return prefillFromDraft(inputs, inputs.draft.form);
  if (inputs.entry) return { times: normalizeWorkedTimes(inputs.entry), source: 'entry' };
  return prefillFromStatuses(inputs);
}

/**
 * The entry's net minutes once the job is finished and has one; otherwise those from Started until
 * Finished or `now`. Returns null without a Started status.
 */
export function getWorkedMinutes(
  booking: Booking,
  draft: Draft | undefined,
  now: Date,
): number | null {
  if (booking.timeEntry && booking.assignment.state === 'finished')
    return booking.timeEntry.netMinutes;
  const start = findStatusEvent(booking, 'started')?.at;
  if (!start) return null;
  const end = findStatusEvent(booking, 'finished')?.at ?? now.toISOString();
  const breaks = closeBreaks(draft?.timedBreaks ?? [], end);
  return Math.max(0, getNetMinutes({ start, end, breaks }));
}
