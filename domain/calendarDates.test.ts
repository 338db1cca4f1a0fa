import { Settings } from 'luxon';
import {
  countDays,
  doDateRangesOverlap,
  getDateInZone,
  getDayDifference,
  getMonth,
  getMonthRange,
  parseCalendarDate,
  shiftDate,
  toCalendarDate,
} from './calendarDates';

describe.each(['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'])('in %s', (zone) => {
  beforeEach(() => {
    Settings.defaultZone = zone;
  });
  afterEach(() => {
    Settings.defaultZone = 'system';
  });

  it('keeps a date-only value unchanged', () => {
    expect(toCalendarDate(parseCalendarDate('2027-08-12'))).toBe('2027-08-12');
  });

  it('takes the date of an instant from the given zone', () => {
    expect(getDateInZone('2027-04-30T22:30:00.000Z', 'Europe/Berlin')).toBe('2027-05-01');
    expect(getDateInZone('2027-04-30T22:30:00.000Z', 'Europe/London')).toBe('2027-04-30');
  });

  it('counts whole days, including both bounds, across a DST change', () => {
    expect(countDays({ from: '2027-03-01', to: '2027-04-30' })).toBe(61);
  });
});

it.each([
  ['2027-12-31', { days: 1 }, '2028-01-01'],
  ['2028-03-01', { days: -1 }, '2028-02-29'],
  ['2027-01-31', { months: 1 }, '2027-02-28'],
])('shifts %s by %j to %s', (date, offset, expected) => {
  expect(shiftDate(date, offset)).toBe(expected);
});

it('throws for a date that does not exist', () => {
  expect(() => toCalendarDate(parseCalendarDate('2027-02-30'))).toThrow('dateTime is invalid');
});

it('returns the month of a date', () => {
  expect(getMonth('2027-04-30')).toBe('2027-04');
});

it('ends the range of a leap February on the 29th', () => {
  expect(getMonthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

it('returns a negative difference for an earlier date', () => {
  expect(getDayDifference('2027-06-10', '2027-06-08')).toBe(-2);
});

it.each([
  ['2027-05-05', true],
  ['2027-05-06', false],
])('overlap of 3–5 May with a range from %s is %s in both directions', (from, expected) => {
  const firstRange = { from: '2027-05-03', to: '2027-05-05' };
  const secondRange = { from, to: '2027-05-07' };

  expect(doDateRangesOverlap(firstRange, secondRange)).toBe(expected);
  expect(doDateRangesOverlap(secondRange, firstRange)).toBe(expected);
});
