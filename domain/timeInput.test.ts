import { getSpanMinutes } from './instants';
import type { WorkedTimes } from './primitives';
import {
  addBreak,
  crossesClockChange,
  findOtherOccurrence,
  getWallTime,
  setBreakEnd,
  setBreakStart,
  setEndDate,
  setEndTime,
  setStartDate,
  setStartTime,
} from './timeInput';
import { getNetMinutes, validateWorkedTimes } from './workedTimes';
import {
  buildInstant,
  buildSpan,
  buildTimes,
  JOB_TIME_ZONE as ZONE,
} from '@/tests/support/domainBuilders';

const DAY_SHIFT = buildTimes('08:00', '16:30');
// On 31 October, 02:00–03:00 occurs twice in Berlin.
const DST_END_SHIFT = buildTimes('2027-10-30T22:00', '2027-10-31T06:00');
const FIRST_0230 = '2027-10-31T00:30:00.000Z';
const SECOND_0230 = '2027-10-31T01:30:00.000Z';

function pickTimes(date: string, start: string, end: string): WorkedTimes {
  const datedTimes = setStartDate(DAY_SHIFT, date, ZONE);
  return setEndTime(setStartTime(datedTimes, start, ZONE), end, ZONE);
}

describe('picking a start and an end', () => {
  it.each([
    ['a day', '2027-06-10', '09:00', '17:00', 480],
    ['a night', '2027-06-10', '22:00', '06:00', 480],
    ['an evening until midnight', '2027-06-10', '18:00', '00:00', 360],
    ['12:10 AM to 4:10 AM', '2027-06-10', '00:10', '04:10', 240],
    ['the longest span', '2027-06-10', '14:00', '06:00', 960],
    ['the night into a new year', '2027-12-31', '22:00', '06:00', 480],
    ['the night of the DST start', '2027-03-27', '22:00', '06:00', 420],
    ['the night of the DST end', '2027-10-30', '22:00', '06:00', 540],
  ])('gives the elapsed minutes of %s', (_, date, start, end, expectedMinutes) => {
    expect(getNetMinutes(pickTimes(date, start, end))).toBe(expectedMinutes);
  });

  it.each(['07:00', '08:00'])('makes 08:00 to %s an error on the end field', (end) => {
    expect(validateWorkedTimes(pickTimes('2027-06-10', '08:00', end))).toEqual([
      { field: 'end', code: 'endNotAfterStart' },
    ]);
  });

  it('gives the same night when the end is picked first', () => {
    const times = setStartTime(setEndTime(DAY_SHIFT, '06:00', ZONE), '22:00', ZONE);

    expect(times).toEqual(buildTimes('22:00', '2027-06-11T06:00'));
  });

  it('gives 450 minutes for 21:00 to 05:00 with a break from 23:45 to 00:15', () => {
    const times = addBreak(pickTimes('2027-06-10', '21:00', '05:00'));

    const breaks = times.breaks
      .map((span) => setBreakStart(times, span, '23:45', ZONE))
      .map((span) => setBreakEnd(times, span, '00:15', ZONE));

    expect(breaks).toEqual([buildSpan('23:45', '2027-06-11T00:15')]);
    expect(getNetMinutes({ ...times, breaks })).toBe(450);
  });
});

describe('setStartTime', () => {
  it.each([
    ['2027-06-11T00:10', '23:50', '2027-06-10T23:50'],
    ['2027-06-11T00:30', '21:00', '2027-06-10T21:00'],
    ['2027-06-10T20:00', '00:30', '2027-06-11T00:30'],
  ])('stays in the same night when a start of %s becomes %s', (start, wallTime, expectedStart) => {
    const end = '2027-06-11T06:00';

    expect(setStartTime(buildTimes(start, end), wallTime, ZONE)).toEqual(
      buildTimes(expectedStart, end),
    );
  });

  it('restores the entry when a pick of PM for AM is corrected', () => {
    const times = buildTimes('00:10', '04:10', ['02:00', '02:15']);

    expect(setStartTime(setStartTime(times, '12:10', ZONE), '00:10', ZONE)).toEqual(times);
  });

  it.each([FIRST_0230, SECOND_0230])('keeps the end %s in the repeated hour', (end) => {
    expect(setStartTime({ ...DST_END_SHIFT, end }, '21:00', ZONE).end).toBe(end);
  });
});

describe('setEndTime', () => {
  afterEach(() => jest.useRealTimers());

  it('keeps the start of an entry that is edited after a DST change', () => {
    jest.useFakeTimers({ now: new Date('2027-03-30T10:00Z') });

    expect(
      setEndTime(buildTimes('2027-03-26T09:00', '2027-03-26T17:00'), '18:00', ZONE),
    ).toMatchObject({
      start: '2027-03-26T08:00:00.000Z',
      end: '2027-03-26T17:00:00.000Z',
    });
  });

  it("moves the end of a forgotten Finished back to the start's date", () => {
    expect(setEndTime(buildTimes('06:00', '2027-06-11T06:05'), '14:00', ZONE)).toEqual(
      buildTimes('06:00', '14:00'),
    );
  });

  it('moves a time in the skipped hour forward', () => {
    expect(getWallTime(pickTimes('2027-03-27', '22:00', '02:30').end, ZONE)).toBe('03:30');
  });

  it.each([
    ['2027-10-31T01:00', FIRST_0230],
    ['2027-10-31T06:00', SECOND_0230],
  ])(
    'selects the occurrence of a repeated time that is nearest to %s',
    (currentEnd, expectedEnd) => {
      const times = { ...DST_END_SHIFT, end: buildInstant(currentEnd) };

      expect(setEndTime(times, '02:30', ZONE).end).toBe(expectedEnd);
    },
  );

  it('keeps a break that falls outside the new span', () => {
    const times = buildTimes('08:00', '16:30', ['12:00', '12:30']);

    expect(setEndTime(times, '11:00', ZONE).breaks).toEqual(times.breaks);
  });
});

describe('setStartDate', () => {
  it('keeps every wall time across a DST change', () => {
    expect(
      setStartDate(buildTimes('08:00', '16:30', ['12:00', '12:30']), '2027-03-27', ZONE),
    ).toEqual(
      buildTimes('2027-03-27T08:00', '2027-03-27T16:30', ['2027-03-27T12:00', '2027-03-27T12:30']),
    );
  });
});

describe('setEndDate', () => {
  it('moves only the end', () => {
    expect(setEndDate(DAY_SHIFT, '2027-06-11', ZONE)).toEqual(
      buildTimes('08:00', '2027-06-11T16:30'),
    );
  });
});

describe('setBreakStart', () => {
  const lunch = buildSpan('12:00', '12:30');

  it('keeps the end when the start stays before it', () => {
    expect(setBreakStart(DAY_SHIFT, lunch, '11:45', ZONE)).toEqual(buildSpan('11:45', '12:30'));
  });

  it('keeps the duration when the start passes the end', () => {
    expect(setBreakStart(DAY_SHIFT, lunch, '14:00', ZONE)).toEqual(buildSpan('14:00', '14:30'));
  });
});

describe('setBreakEnd', () => {
  it('keeps an end before the start on the same date', () => {
    expect(setBreakEnd(DAY_SHIFT, buildSpan('12:00', '12:30'), '11:00', ZONE)).toEqual(
      buildSpan('12:00', '11:00'),
    );
  });

  it.each([
    ['01:45', '02:15', 30, buildInstant('2027-10-31T01:45')],
    ['the first 02:30', '02:45', 15, FIRST_0230],
    ['the first 02:30', '02:00', 30, FIRST_0230],
    ['the first 02:30', '02:30', 60, FIRST_0230],
    ['the second 02:30', '02:45', 15, SECOND_0230],
  ])(
    'in the repeated hour makes %s to %s last %i minutes',
    (_, wallTime, expectedMinutes, start) => {
      const breakSpan = { start, end: buildInstant('2027-10-31T04:00') };

      expect(getSpanMinutes(setBreakEnd(DST_END_SHIFT, breakSpan, wallTime, ZONE))).toBe(
        expectedMinutes,
      );
    },
  );
});

describe('addBreak', () => {
  it('adds 30 minutes in the middle of the span', () => {
    expect(addBreak(DAY_SHIFT).breaks).toEqual([buildSpan('12:00', '12:30')]);
  });

  it('adds a second break after the first', () => {
    expect(addBreak(addBreak(DAY_SHIFT)).breaks).toEqual([
      buildSpan('12:00', '12:30'),
      buildSpan('14:15', '14:45'),
    ]);
  });
});

describe('crossesClockChange', () => {
  it('is true only when the offset changes within the span', () => {
    expect(crossesClockChange(DST_END_SHIFT, ZONE)).toBe(true);
    expect(crossesClockChange(DAY_SHIFT, ZONE)).toBe(false);
  });
});

describe('findOtherOccurrence', () => {
  it('switches between the occurrences of a repeated time', () => {
    expect(findOtherOccurrence(FIRST_0230, ZONE)).toBe(SECOND_0230);
    expect(findOtherOccurrence(SECOND_0230, ZONE)).toBe(FIRST_0230);
  });

  it.each(['2027-10-31T01:59', '2027-10-31T03:00', '2027-03-28T03:00'])(
    'finds none for %s',
    (wallClock) => {
      expect(findOtherOccurrence(buildInstant(wallClock), ZONE)).toBeUndefined();
    },
  );
});
