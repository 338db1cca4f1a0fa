import * as v from 'valibot';
import { instantSchema, workedTimesSchema } from './primitives';

/** The unsent hours of one assignment, stored only on the phone. */
export const draftSchema = v.object({
  /** Recorded by the break timer. A null `end` marks the running break. */
  timedBreaks: v.array(v.object({ start: instantSchema, end: v.nullable(instantSchema) })),
  /** The contents of the time entry form. */
  form: v.optional(v.object({ times: workedTimesSchema, savedAt: instantSchema })),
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

export function setDraftTimes(draft: Draft | undefined, form: NonNullable<Draft['form']>): Draft {
  return { timedBreaks: draft?.timedBreaks ?? [], form };
}
