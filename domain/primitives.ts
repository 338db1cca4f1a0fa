import { IANAZone } from 'luxon';
import * as v from 'valibot';
import { MAX_FREE_TEXT_LENGTH } from './limits';

const DATE_PATTERN = /^[12]\d{3}-\d\d-\d\d$/;
const TIME_WITH_OFFSET_PATTERN = /^T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:?\d\d)$/;
const DATE_LENGTH = 'YYYY-MM-DD'.length;
const MAX_ID_LENGTH = 300;
// Firestore rejects IDs that contain a slash, are "." or "..", or match __.*__.
const DOCUMENT_ID_PATTERN = /^(?!\.\.?$|__.*__$)[^/\p{Cc}\p{Cs}]+$/u;

function isCalendarDate(text: string): boolean {
  // Date.parse rolls 30 February over into March, so the day of the month is compared.
  return DATE_PATTERN.test(text) && new Date(text).getUTCDate() === Number(text.slice(-2));
}

function isInstant(text: string): boolean {
  return (
    isCalendarDate(text.slice(0, DATE_LENGTH)) &&
    TIME_WITH_OFFSET_PATTERN.test(text.slice(DATE_LENGTH)) &&
    !Number.isNaN(Date.parse(text))
  );
}

export const idSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_ID_LENGTH),
  v.regex(DOCUMENT_ID_PATTERN, 'Expected a Firestore document ID'),
);

/** Accepts ISO 8601 with any offset and outputs the `toISOString()` form. */
export const instantSchema = v.pipe(
  v.string(),
  v.check(isInstant, 'Expected an ISO 8601 date and time with an offset'),
  v.transform((text) => new Date(text).toISOString()),
  // The offset can move the year out of range, and the stored value would then fail this schema.
  v.regex(/^[12]/, 'Expected a UTC year from 1000 to 2999'),
);

export const calendarDateSchema = v.pipe(
  v.string(),
  v.check(isCalendarDate, 'Expected a YYYY-MM-DD date'),
);

export const timeZoneSchema = v.pipe(
  v.string(),
  v.check((name) => IANAZone.create(name).isValid, 'Expected an IANA time zone'),
);

/** Replaces unpaired surrogates, such as half of a truncated emoji, which Firestore rejects. */
export const trimmedTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.transform((text) => text.replace(/\p{Cs}/gu, '\uFFFD')),
);

export const freeTextSchema = v.pipe(trimmedTextSchema, v.maxLength(MAX_FREE_TEXT_LENGTH));

export const timeSpanSchema = v.object({ start: instantSchema, end: instantSchema });

export const workedTimesSchema = v.object({
  ...timeSpanSchema.entries,
  breaks: v.array(timeSpanSchema),
});
export type WorkedTimes = v.InferOutput<typeof workedTimesSchema>;

/** Names the invalid fields without their values, which can be personal data. */
export function listInvalidFields(issues: readonly v.BaseIssue<unknown>[]): string {
  return [...new Set(issues.map((issue) => v.getDotPath(issue) ?? '(root)'))].join(', ');
}
