import * as v from 'valibot';
import { doSpansOverlap, getSpanMinutes, type TimeSpan } from './instants';
import { instantSchema, workedTimesSchema } from './primitives';

/** The minute can advance between rendering the form and saving it. */
const MAX_FORM_LAG_MINUTES = 1;

const formSchema = v.object({ times: workedTimesSchema, savedAt: instantSchema });
export type DraftForm = v.InferOutput<typeof formSchema>;

/** The unsent hours of one assignment, stored only on the phone. */
export const draftSchema = v.object({
  /** Recorded by the break timer. A null `end` marks the running break. */
  timedBreaks: v.array(v.object({ start: instantSchema, end: v.nullable(instantSchema) })),
  /** The contents of the time entry form. */
  form: v.optional(formSchema),
  /** The form as it was last submitted before Finished. */
  submission: v.optional(formSchema),
});
export type Draft = v.InferOutput<typeof draftSchema>;

export function getRunningBreakStart(draft: Draft | undefined): string | undefined {
  return draft?.timedBreaks.find((timedBreak) => timedBreak.end === null)?.start;
}

export function startBreak(draft: Draft | undefined, at: string): Draft {
  if (draft && getRunningBreakStart(draft)) return draft;
  return { ...draft, timedBreaks: [...(draft?.timedBreaks ?? []), { start: at, end: null }] };
}

export function endBreak(draft: Draft | undefined, at: string): Draft {
  const timedBreaks = (draft?.timedBreaks ?? []).map(({ start, end }) => ({
    start,
    end: end ?? at,
  }));
  return { ...draft, timedBreaks };
}

function findSavedBreak(form: DraftForm, runningSince: string): TimeSpan | undefined {
  const runningSpan = { start: runningSince, end: form.savedAt };
  return form.times.breaks.findLast((span) => doSpansOverlap(span, runningSpan));
}

/** The form lists a running break as ending now, and freezes that end at the first edit. */
function isRunningBreakEndEdited(
  runningSince: string,
  form: DraftForm,
  previousForm: DraftForm | undefined,
): boolean {
  const end = findSavedBreak(form, runningSince)?.end;
  const lagMinutes = getSpanMinutes({ start: end ?? runningSince, end: form.savedAt });
  if (Math.abs(lagMinutes) <= MAX_FORM_LAG_MINUTES) return false;
  if (!previousForm || previousForm.savedAt <= runningSince) return true;
  return end !== findSavedBreak(previousForm, runningSince)?.end;
}

/** Also applies an edit of the running break to the timer, which would otherwise overwrite it. */
export function setDraftTimes(draft: Draft | undefined, form: DraftForm): Draft {
  const timedBreaks = (draft?.timedBreaks ?? []).flatMap(({ start, end }) => {
    if (end !== null || form.savedAt <= start) return { start, end };

    const savedBreak = findSavedBreak(form, start);
    if (!isRunningBreakEndEdited(start, form, draft?.form)) {
      return { start: savedBreak?.start ?? start, end: null };
    }
    if (!savedBreak) return [];
    // An end after `savedAt` would count as a later tap.
    return {
      start: savedBreak.start,
      end: savedBreak.end < form.savedAt ? savedBreak.end : form.savedAt,
    };
  });
  return { ...draft, timedBreaks, form };
}

export function clearDraftTimes(draft: Draft | undefined): Draft {
  return { timedBreaks: draft?.timedBreaks ?? [], submission: draft?.submission };
}

/** Clears the form and keeps the break timer, because the shift may still be running. */
export function recordSubmission(draft: Draft | undefined, submission: DraftForm): Draft {
  return { ...clearDraftTimes(draft), submission };
}

/** True when everything that `draft` holds was submitted before `instant`. */
export function wasSubmittedBefore(draft: Draft, instant: string): boolean {
  const { form, submission, timedBreaks } = draft;
  if (form || !submission || submission.savedAt >= instant) return false;
  return timedBreaks.every(({ start, end }) => (end ?? start) <= submission.savedAt);
}
