import {
  addMilliseconds,
  compareIsoStrings,
  doSpansOverlap,
  getSpanMinutes,
  HOUR_MS,
  toInstant,
  toZonedDateTime,
  truncateToMinute,
} from './instants';
import { buildSpan } from '@/tests/support/domainBuilders';

it('adds an offset across a year boundary', () => {
  expect(addMilliseconds('2027-12-31T23:30:00.000Z', HOUR_MS)).toBe('2028-01-01T00:30:00.000Z');
});

it('truncates seconds without rounding up', () => {
  expect(truncateToMinute('2027-06-10T09:00:59.999Z')).toBe('2027-06-10T09:00:00.000Z');
});

it('truncates both bounds before measuring a span', () => {
  expect(getSpanMinutes(buildSpan('09:00:59', '09:01:00'))).toBe(1);
});

it.each([
  ['09:59', '14:00', true],
  ['07:00', '08:00', true],
  ['10:00', '14:00', false],
  ['02:00', '06:00', false],
])('overlap of 06:00–10:00 with %s–%s is %s', (start, end, expected) => {
  expect(doSpansOverlap(buildSpan('06:00', '10:00'), buildSpan(start, end))).toBe(expected);
});

it.each([
  ['2027-09-30', -1],
  ['2027-10-01', 0],
  ['2028-01-01', 1],
])('compares %s with 2027-10-01 as %i', (date, expected) => {
  expect(compareIsoStrings(date, '2027-10-01')).toBe(expected);
});

describe.each([
  ['2027-03-26T08:00:00.000Z', '09:00'],
  ['2027-03-30T08:00:00.000Z', '10:00'],
  ['2027-10-31T00:30:00.000Z', '02:30'],
  ['2027-10-31T01:30:00.000Z', '02:30'],
])('%s in Berlin', (instant, expectedTime) => {
  it(`is ${expectedTime}`, () => {
    expect(toZonedDateTime(instant, 'Europe/Berlin').toFormat('HH:mm')).toBe(expectedTime);
  });

  it('converts back to the same instant', () => {
    expect(toInstant(toZonedDateTime(instant, 'Europe/Berlin'))).toBe(instant);
  });
});
