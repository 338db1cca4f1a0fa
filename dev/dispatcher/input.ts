import { toInstant } from '@/domain/instants';
import { instantSchema, timeZoneSchema } from '@/domain/primitives';
import { DateTime } from 'luxon';
import * as v from 'valibot';

const LOCAL_TIME_FORMAT = 'yyyy-M-d H:mm';
const DECIMAL_PATTERN = /^[+-]?\d+([.,]\d+)?$/;
const AMOUNT_PATTERN = /^(\d{1,6})(?:[.,](\d{1,2}))?$/;

export const requiredTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Expected text'),
  v.maxLength(200),
);

/** Outputs the canonical spelling: "europe/berlin" becomes "Europe/Berlin". */
export const typedTimeZoneSchema = v.pipe(
  v.string(),
  v.trim(),
  timeZoneSchema,
  v.transform((timeZone) => new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone),
);

/** Throws an error that names the first invalid field, or `name` for a single value. */
export function parseInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
  name: string,
): Output {
  const result = v.safeParse(schema, input);
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new Error(
    `Invalid ${v.getDotPath(issue) ?? name} ${JSON.stringify(issue.input)}: ${issue.message}`,
  );
}

/** Accepts "2027-05-12 8:00" as a time in `timeZone`, or ISO 8601 with an offset. */
export function parseDateTime(text: string, timeZone: string, name: string): string {
  const instant = v.safeParse(instantSchema, text.trim().toUpperCase().replace(/\s+/, 'T'));
  if (instant.success) return instant.output;

  const localText = text.trim().replace(/\s+|T/i, ' ');
  const dateTime = DateTime.fromFormat(localText, LOCAL_TIME_FORMAT, { zone: timeZone });
  if (!dateTime.isValid) {
    throw new Error(
      `Invalid ${name} "${text}": Expected an existing date and time as YYYY-MM-DD HH:mm`,
    );
  }

  // Luxon moves a time that daylight saving skips, so the result is compared with the typed time.
  const typedTime = DateTime.fromFormat(localText, LOCAL_TIME_FORMAT, { zone: 'utc' });
  if (dateTime.toFormat(LOCAL_TIME_FORMAT) !== typedTime.toFormat(LOCAL_TIME_FORMAT)) {
    throw new Error(
      `Invalid ${name} "${text}": This time does not exist in ${timeZone}, as the clocks go forward`,
    );
  }

  const occurrences = dateTime.getPossibleOffsets();
  if (occurrences.length > 1) {
    const choices = occurrences.map((occurrence) => occurrence.toFormat("yyyy-MM-dd'T'HH:mmZZ"));
    throw new Error(
      `Invalid ${name} "${text}": This time occurs twice in ${timeZone}; use ${choices.join(' or ')}`,
    );
  }
  return toInstant(dateTime);
}

/** Accepts a decimal point or a decimal comma. */
export function parseDecimal(text: string, name: string): number {
  if (!DECIMAL_PATTERN.test(text.trim()))
    throw new Error(`Invalid ${name} "${text}": Expected a number`);
  return Number(text.replace(',', '.'));
}

/** Refuses separators, because "1,000" could mean one or a thousand. */
export function parseInteger(text: string, name: string): number {
  if (!/^\d+$/.test(text.trim()))
    throw new Error(`Invalid ${name} "${text}": Expected a whole number`);
  return Number(text);
}

/** Converts "24,50" or "24.5" to 2450 without floating-point arithmetic. */
export function parseCents(text: string, name: string): number {
  const [, units, fraction = ''] = AMOUNT_PATTERN.exec(text.trim()) ?? [];
  if (units === undefined) {
    throw new Error(
      `Invalid ${name} "${text}": Expected an amount with at most two decimals, such as 24.50`,
    );
  }
  return Number(units) * 100 + Number(fraction.padEnd(2, '0'));
}

/** Ignores case and outer spaces. */
export function parseChoice<Choice extends string>(
  text: string,
  choices: readonly Choice[],
  name: string,
): Choice {
  const choice = choices.find((candidate) => candidate.toLowerCase() === text.trim().toLowerCase());
  if (!choice) throw new Error(`Invalid ${name} "${text}": Expected one of ${choices.join(', ')}`);
  return choice;
}
