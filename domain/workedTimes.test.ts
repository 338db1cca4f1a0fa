import * as fc from 'fast-check';
import { addMilliseconds, MINUTE_MS, type TimeSpan } from './instants';
import {
  areWorkedTimesEqual,
  areWorkedTimesValid,
  getBreakMinutes,
  getNetMinutes,
  needsBreakWarning,
  normalizeWorkedTimes,
  sumNetMinutes,
  validateWorkedTimes,
} from './workedTimes';
import { buildInstant, buildTimes } from '@/tests/support/domainBuilders';
import { PROPERTY_PARAMETERS } from '@/tests/support/propertyParameters';

describe('durations', () => {
  it.each([
    ['a day with a break', 480, buildTimes('08:00', '16:30', ['12:00', '12:30'])],
    ['a night', 450, buildTimes('21:00', '2027-06-11T05:00', ['23:45', '2027-06-11T00:15'])],
    ['the start of DST', 420, buildTimes('2027-03-27T22:00', '2027-03-28T06:00')],
    ['the end of DST', 540, buildTimes('2027-10-30T22:00', '2027-10-31T06:00')],
    ['times with seconds', 120, buildTimes('09:00:48', '11:00:05')],
  ])('counts %s as %i net minutes', (_, expectedMinutes, times) => {
    expect(getNetMinutes(times)).toBe(expectedMinutes);
  });

  it('sums the breaks', () => {
    const times = buildTimes('08:00', '16:00', ['10:00', '10:15'], ['12:00', '12:30']);

    expect(getBreakMinutes(times)).toBe(45);
  });

  it('sums entries beyond 24 hours', () => {
    const times = buildTimes('08:00', '17:00');

    expect(sumNetMinutes([times, times, times])).toBe(27 * 60);
  });
});

describe('needsBreakWarning', () => {
  it.each([
    ['exactly 6 h without a break', false, buildTimes('08:00', '14:00')],
    ['over 6 h with 29 minutes', true, buildTimes('08:00', '14:01', ['12:00', '12:29'])],
    ['over 6 h with 30 minutes', false, buildTimes('08:00', '14:01', ['12:00', '12:30'])],
  ])('for %s is %s', (_, expected, times) => {
    expect(needsBreakWarning(times)).toBe(expected);
  });
});

describe('normalization', () => {
  const rawTimes = buildTimes('08:00:48', '16:00:05', ['12:00:30', '12:30'], ['10:00', '10:15']);
  const storedTimes = buildTimes('08:00', '16:00', ['10:00', '10:15'], ['12:00', '12:30']);

  it('truncates seconds and sorts the breaks', () => {
    expect(normalizeWorkedTimes(rawTimes)).toEqual(storedTimes);
  });

  it('compares times in their stored form', () => {
    expect(areWorkedTimesEqual(rawTimes, storedTimes)).toBe(true);
    expect(areWorkedTimesEqual(rawTimes, { ...storedTimes, breaks: [] })).toBe(false);
  });
});

describe('validateWorkedTimes', () => {
  it.each([
    ['exactly 16 h without a break', buildTimes('06:00', '22:00')],
    ['breaks at both bounds', buildTimes('08:00', '16:00', ['08:00', '08:15'], ['15:45', '16:00'])],
    ['adjacent breaks', buildTimes('08:00', '16:00', ['12:30', '13:00'], ['12:00', '12:30'])],
  ])('accepts %s', (_, times) => {
    expect(validateWorkedTimes(times)).toEqual([]);
  });

  it.each([
    ['08:00', '07:00', 'endNotAfterStart'],
    ['08:00:05', '08:00:55', 'endNotAfterStart'],
    ['06:00', '22:01', 'spanTooLong'],
    ['06:00', '2027-06-11T06:05', 'spanTooLong'],
  ])('reports %s to %s as %s on the end field', (start, end, code) => {
    expect(validateWorkedTimes(buildTimes(start, end))).toEqual([{ field: 'end', code }]);
  });

  it.each([
    ['12:20', '12:50', 'breakOverlap'],
    ['07:59', '08:15', 'breakOutsideSpan'],
    ['15:45', '16:01', 'breakOutsideSpan'],
    ['14:00', '14:00', 'breakEndNotAfterStart'],
  ])('reports a second break of %s–%s as %s', (start, end, code) => {
    const times = buildTimes('08:00', '16:00', ['12:00', '12:30'], [start, end]);

    expect(validateWorkedTimes(times)).toEqual([{ field: 'break', breakIndex: 1, code }]);
  });
});

describe('compared with a minute-by-minute model', () => {
  const midnight = buildInstant('00:00');

  function createSpanArbitrary(
    maxStartMinutes: number,
    maxMinutes: number,
  ): fc.Arbitrary<TimeSpan> {
    return fc
      .tuple(
        fc.nat(maxStartMinutes * MINUTE_MS),
        fc.integer({ min: -5 * MINUTE_MS, max: maxMinutes * MINUTE_MS }),
      )
      .map(([offsetMs, durationMs]) => ({
        start: addMilliseconds(midnight, offsetMs),
        end: addMilliseconds(midnight, offsetMs + durationMs),
      }));
  }

  function listMinutes({ start, end }: TimeSpan): number[] {
    const firstMinute = Math.floor(Date.parse(start) / MINUTE_MS);
    const length = Math.floor(Date.parse(end) / MINUTE_MS) - firstMinute;
    return Array.from({ length }, (_, index) => firstMinute + index);
  }

  const timesArbitrary = fc
    .tuple(createSpanArbitrary(60, 1100), fc.array(createSpanArbitrary(600, 90), { maxLength: 4 }))
    .map(([span, breaks]) => ({ ...span, breaks }));

  it('accepts exactly the spans of up to 16 h with disjoint breaks inside', () => {
    const property = fc.property(timesArbitrary, (times) => {
      const spanMinutes = new Set(listMinutes(times));
      const breakMinutes = times.breaks.flatMap(listMinutes);
      const isValid =
        spanMinutes.size > 0 &&
        spanMinutes.size <= 16 * 60 &&
        times.breaks.every((span) => listMinutes(span).length > 0) &&
        breakMinutes.every((minute) => spanMinutes.has(minute)) &&
        new Set(breakMinutes).size === breakMinutes.length;

      expect(areWorkedTimesValid(times)).toBe(isValid);
    });

    fc.assert(property, PROPERTY_PARAMETERS);
  });

  it('counts each minute outside the breaks once, before and after normalization', () => {
    const property = fc.property(timesArbitrary.filter(areWorkedTimesValid), (times) => {
      const breakMinutes = new Set(times.breaks.flatMap(listMinutes));
      const workedMinutes = listMinutes(times).filter((minute) => !breakMinutes.has(minute));

      expect(getNetMinutes(times)).toBe(workedMinutes.length);
      expect(getNetMinutes(normalizeWorkedTimes(times))).toBe(workedMinutes.length);
    });

    fc.assert(property, PROPERTY_PARAMETERS);
  });
});
