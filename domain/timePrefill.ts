import { type Booking, findStatusEvent } from './bookings';
import type { Draft, DraftForm } from './drafts';
import { getSpanMinutes, type TimeSpan, truncateToMinute } from './instants';
import type { WorkedTimes } from './primitives';
import {
  areWorkedTimesEqual,
  getNetMinutes,
  MAX_SPAN_MINUTES,
  normalizeWorkedTimes,
} from './workedTimes';

/**
 * Statuses tapped within seconds, after the fact, say nothing about the hours. Such taps can lie
 * on both sides of a minute boundary.
 */
const MIN_TAPPED_SPAN_MINUTES = 2;

type PrefillSource =
  | 'planned'
  | 'statuses'
  | 'startedOnly'
  | 'finishedOnly'
  | 'draft'
  | 'draftAndStatuses'
  | 'entry'
  | 'entryAndStatuses';

export interface Prefill {
  times: WorkedTimes;
  source: PrefillSource;
}

type SubmittedTimes = WorkedTimes & { updatedAt: string };

interface PrefillInputs {
  plannedSpan: TimeSpan;
  startedAt?: string;
  finishedAt?: string;
  draft?: Draft;
  entry?: SubmittedTimes;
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
  if (getSpanMinutes(span) < MIN_TAPPED_SPAN_MINUTES) {
    return { times: normalizeWorkedTimes({ ...plannedSpan, breaks }), source: 'planned' };
  }
  return { times: normalizeWorkedTimes({ ...span, breaks }), source: getStatusSource(inputs) };
}

/** Adds what was tapped after the form was saved, but never replaces a time the worker picked. */
function prefillFromDraft(inputs: PrefillInputs, form: DraftForm): Prefill {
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
  const tappedSpan = {
    start: selectBound('start', startedAt),
    end: selectBound('end', finishedAt),
  };
  const tappedMinutes = getSpanMinutes(tappedSpan);
  const isPlausible = tappedMinutes >= MIN_TAPPED_SPAN_MINUTES && tappedMinutes <= MAX_SPAN_MINUTES;
  const span = isPlausible ? tappedSpan : form.times;
  const times = normalizeWorkedTimes({ ...span, breaks: [...savedBreaks, ...laterBreaks] });
  return { times, source: areWorkedTimesEqual(times, form.times) ? 'draft' : 'draftAndStatuses' };
}

function prefillFromEntry(inputs: PrefillInputs, entry: SubmittedTimes): Prefill {
  const submission = inputs.draft?.submission;
  // `updatedAt` is the time of arrival on the server, which can follow taps that were made offline.
  const form =
    submission && areWorkedTimesEqual(submission.times, entry)
      ? submission
      : { times: entry, savedAt: entry.updatedAt };
  const { times, source } = prefillFromDraft(inputs, form);
  return { times, source: source === 'draft' ? 'entry' : 'entryAndStatuses' };
}

/** The times that the form opens with: a draft, the submitted entry, the statuses or the plan. */
export function getPrefill(inputs: PrefillInputs): Prefill {
  if (inputs.draft?.form) return prefillFromDraft(inputs, inputs.draft.form);
  if (inputs.entry) return prefillFromEntry(inputs, inputs.entry);
  return prefillFromStatuses(inputs);
}

/**
 * The entry's net minutes once the work is over; otherwise those from Started until Finished or
 * `now`. Returns null without a Started status, and when Finished was forgotten.
 */
export function getWorkedMinutes(
  booking: Booking,
  draft: Draft | undefined,
  now: Date,
): number | null {
  const { assignment, timeEntry } = booking;
  if (timeEntry && (assignment.state === 'finished' || timeEntry.end <= now.toISOString())) {
    return timeEntry.netMinutes;
  }
  const start = findStatusEvent(booking, 'started')?.at;
  if (!start) return null;
  const end = findStatusEvent(booking, 'finished')?.at ?? now.toISOString();
  if (getSpanMinutes({ start, end }) > MAX_SPAN_MINUTES) return null;
  const breaks = closeBreaks(draft?.timedBreaks ?? [], end);
  return Math.max(0, getNetMinutes({ start, end, breaks }));
}
