import { getActivityWindow, getLiveWindow, getMonthWindow, type JobWindow } from './jobWindows';

function isInWindow(dateTime: string, { from, to }: JobWindow): boolean {
  const instant = new Date(dateTime).toISOString();
  return from <= instant && (to === null || instant < to);
}

describe('getLiveWindow', () => {
  it('starts 14 days ago and has no end', () => {
    expect(getLiveWindow(new Date('2027-06-20T10:00Z'))).toEqual({
      from: '2027-06-06T10:00:00.000Z',
      to: null,
    });
  });
});

describe('getMonthWindow', () => {
  it.each([
    ['the first job of the month at UTC+14', '2027-12-01T00:01+14:00'],
    ['a seven-day job from the last minute of the month at UTC-12', '2028-01-07T23:59-12:00'],
  ])('covers the end of %s', (_, jobEnd) => {
    expect(isInWindow(jobEnd, getMonthWindow('2027-12'))).toBe(true);
  });

  it.each(['2027-11-28T12:00Z', '2028-01-15T12:00Z'])('excludes a job ending at %s', (jobEnd) => {
    expect(isInWindow(jobEnd, getMonthWindow('2027-12'))).toBe(false);
  });
});

describe('getActivityWindow', () => {
  const jobWindow = { from: '2027-06-10T16:00:00.000Z', to: '2027-06-20T16:00:00.000Z' };

  it.each([
    ['the first day of a seven-day job that ends as the window starts', '2027-06-03T17:00Z'],
    ['the day after a job that ends as the window ends', '2027-06-21T23:00Z'],
  ])('covers hours on %s', (_, entryEnd) => {
    expect(isInWindow(entryEnd, getActivityWindow(jobWindow))).toBe(true);
  });

  it('keeps an open end', () => {
    expect(getActivityWindow({ ...jobWindow, to: null }).to).toBeNull();
  });
});
