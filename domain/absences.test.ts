import * as fc from 'fast-check';
import { findOverlappingAbsence, isValidDateRange } from './absences';
import { type DateRange, shiftDate } from './calendarDates';
import { buildAbsence } from '@/tests/support/domainBuilders';
import { PROPERTY_PARAMETERS } from '@/tests/support/propertyParameters';

function listDates({ from, to }: DateRange): string[] {
  const dates: string[] = [];
  for (let date = from; date <= to; date = shiftDate(date, { days: 1 })) dates.push(date);
  return dates;
}

describe('isValidDateRange', () => {
  it.each([
    ['2027-06-11', '2027-06-11', true],
    ['2027-12-31', '2028-01-01', true],
    ['2027-06-12', '2027-06-11', false],
  ])('from %s to %s is %s', (from, to, expected) => {
    expect(isValidDateRange({ from, to })).toBe(expected);
  });
});

describe('findOverlappingAbsence', () => {
  const approvedAbsence = buildAbsence({ from: '2027-06-07', to: '2027-06-11', state: 'approved' });

  it.each([
    ['2027-06-11', '2027-06-12'],
    ['2027-06-06', '2027-06-07'],
    ['2027-06-09', '2027-06-09'],
    ['2027-06-01', '2027-06-30'],
  ])('finds 7–11 June for %s to %s', (from, to) => {
    expect(findOverlappingAbsence({ from, to }, [approvedAbsence])).toBe(approvedAbsence);
  });

  it.each([
    ['2027-06-12', '2027-06-13'],
    ['2027-06-05', '2027-06-06'],
  ])('allows %s to %s beside 7–11 June', (from, to) => {
    expect(findOverlappingAbsence({ from, to }, [approvedAbsence])).toBeUndefined();
  });

  it('finds the first pending or approved absence that shares a date with any range', () => {
    const rangeArbitrary = fc.tuple(fc.nat(40), fc.nat(7)).map(([offsetDays, extraDays]) => ({
      from: shiftDate('2027-12-10', { days: offsetDays }),
      to: shiftDate('2027-12-10', { days: offsetDays + extraDays }),
    }));
    const absenceArbitrary = fc
      .tuple(rangeArbitrary, fc.constantFrom('pending', 'approved', 'rejected', 'cancelled'))
      .map(([range, state]) => buildAbsence({ ...range, state }));

    const property = fc.property(rangeArbitrary, fc.array(absenceArbitrary), (range, absences) => {
      const requestedDates = new Set(listDates(range));
      const expectedAbsence = absences
        .filter(({ state }) => state !== 'rejected' && state !== 'cancelled')
        .find((absence) => listDates(absence).some((date) => requestedDates.has(date)));

      expect(findOverlappingAbsence(range, absences)).toBe(expectedAbsence);
    });

    fc.assert(property, PROPERTY_PARAMETERS);
  });
});
