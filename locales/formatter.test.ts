import { Formatter, joinDetails } from './formatter';
import { createI18n } from './index';
import { selectLanguage } from '@/domain/languages';
import type { LocaleSettings } from '@/services/device/types';
import {
  buildDate,
  buildInstant,
  buildSpan,
  buildTimes,
  JOB_TIME_ZONE as ZONE,
} from '@/tests/support/domainBuilders';

function createFormatter(overrides: Partial<LocaleSettings> = {}): Formatter {
  const settings = { languageTags: ['en-GB'], uses24HourClock: true, timeZone: ZONE, ...overrides };
  return new Formatter(settings, createI18n(selectLanguage(settings.languageTags)).t);
}

const formatter = createFormatter();

describe('dates', () => {
  it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'keeps a date-only value on a phone in %s',
    (timeZone) => {
      expect(createFormatter({ timeZone }).formatDate('2027-08-12', 'dayMonth')).toBe('12 Aug');
    },
  );

  it("follows the phone's locale", () => {
    expect(createFormatter({ languageTags: ['de-DE'] }).formatDate('2027-08-12', 'long')).toBe(
      'Donnerstag, 12. August',
    );
  });

  it('names the Gregorian month on a phone with another calendar', () => {
    const languageTags = ['en-GB-u-ca-persian'];

    expect(createFormatter({ languageTags }).formatDate('2027-06', 'monthYear')).toBe('June 2027');
  });

  it("takes an instant's day from the job's zone", () => {
    expect(formatter.formatDay(buildInstant('00:30'), ZONE, 'dayMonth')).toBe('10 Jun');
  });

  it.each([
    ['2027-06-10T00:00', 'Today'],
    ['2027-06-11T00:00', 'Tomorrow'],
    ['2027-06-12T00:00', '12 Jun'],
    ['2027-06-09T23:59', '9 Jun'],
  ])('late on 10 June names %s as %s', (wallClock, expected) => {
    expect(
      formatter.formatRelativeDay(buildInstant(wallClock), ZONE, buildDate('23:59')),
    ).toContain(expected);
  });

  it.each([
    ['2027-06-11', '2027-06-11', '11 Jun'],
    ['2027-06-07', '2027-06-11', '7–11 Jun'],
    ['2028-06-07', '2028-06-11', '7–11 Jun 2028'],
    ['2027-12-30', '2028-01-02', '30 Dec 2027 – 2 Jan 2028'],
  ])('formats %s to %s as %s', (from, to, expected) => {
    expect(formatter.formatDateRange({ from, to }, '2027-06-01')).toBe(expected);
  });
});

describe('times', () => {
  it.each([
    ['00:10', '12:10 AM'],
    ['04:10', '4:10 AM'],
    ['12:00', '12:00 PM'],
    ['23:59', '11:59 PM'],
  ])('formats %s as %s on a 12-hour clock', (wallClock, expected) => {
    expect(
      createFormatter({ uses24HourClock: false }).formatTime(buildInstant(wallClock), ZONE),
    ).toBe(expected);
  });

  it('marks an end on the next date', () => {
    expect(formatter.formatTimeRange(buildSpan('21:00', '2027-06-11T05:00'), ZONE)).toBe(
      '21:00–05:00 +1',
    );
  });

  it.each([
    ['Europe/London', '18:00–23:00 (Berlin time)'],
    ['Europe/Paris', '18:00–23:00'],
  ])('shows a Berlin job on a phone in %s as %s', (timeZone, expected) => {
    const span = buildSpan('2027-07-10T18:00', '2027-07-10T23:00');

    expect(createFormatter({ timeZone }).formatZonedTimeRange(span, ZONE)).toBe(expected);
  });

  it('labels a zone with its city', () => {
    expect(formatter.formatZoneLabel(buildInstant('08:00'), 'America/Argentina/Buenos_Aires')).toBe(
      'Buenos Aires time',
    );
  });

  it("shows today's timestamp on the phone's clock", () => {
    const londonFormatter = createFormatter({ timeZone: 'Europe/London' });

    expect(londonFormatter.formatTimestamp(buildInstant('08:00'), buildDate('12:00'))).toBe(
      '07:00',
    );
  });

  it('adds the date to an earlier timestamp', () => {
    expect(formatter.formatTimestamp(buildInstant('2027-06-09T08:00'), buildDate('12:00'))).toMatch(
      /^08:00, .*9 Jun$/,
    );
  });

  it("formats a timestamp when Intl does not know the phone's zone", () => {
    const fallbackFormatter = createFormatter({ timeZone: 'Europe/Unknown' });

    expect(fallbackFormatter.formatTimestamp(buildInstant('08:00'), buildDate('08:00'))).toMatch(
      /^\d\d:\d\d$/,
    );
  });
});

describe('durations', () => {
  it.each([
    [0, '0 h 0 min', '0 min', '0 h'],
    [30, '0 h 30 min', '30 min', '0:30 h'],
    [485, '8 h 5 min', '8 h 5 min', '8:05 h'],
    [3 * 540, '27 h 0 min', '27 h', '27 h'],
  ])('formats %i minutes as %s, %s and %s', (minutes, full, short, compact) => {
    expect(formatter.formatDuration(minutes)).toBe(full);
    expect(formatter.formatShortDuration(minutes)).toBe(short);
    expect(formatter.formatCompactDuration(minutes)).toBe(compact);
  });

  it.each([
    ['08:00–16:30 · no break · 8 h 30 min', buildTimes('08:00', '16:30')],
    ['08:00–16:30 · 30 min break · 8 h 0 min', buildTimes('08:00', '16:30', ['12:00', '12:30'])],
  ])('summarizes an entry as %s', (expected, times) => {
    expect(formatter.formatWorkedTimesWithNet(times, ZONE)).toBe(expected);
  });
});

describe('joinDetails', () => {
  it('omits absent parts', () => {
    expect(joinDetails(['Stage build', '', null, false, undefined, 'Hamburg'])).toBe(
      'Stage build · Hamburg',
    );
  });
});
