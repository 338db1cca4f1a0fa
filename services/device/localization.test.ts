import { getCalendars, getLocales, type Locale } from 'expo-localization';
import { createLocalization } from './localization';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

const localization = createLocalization();

function stubCalendar(uses24hourClock: boolean | null, timeZone: string | null): void {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ calendar: null, firstWeekday: null, uses24hourClock, timeZone }]);
}

beforeEach(() => {
  jest
    .mocked(getLocales)
    .mockReturnValue([{ languageTag: 'tr-TR' } as Locale, { languageTag: 'de-DE' } as Locale]);
});

it("reads the phone's current languages, clock format and time zone", () => {
  stubCalendar(false, 'Europe/London');

  expect(localization.getSettings()).toEqual({
    languageTags: ['tr-TR', 'de-DE'],
    uses24HourClock: false,
    timeZone: 'Europe/London',
  });
});

it("falls back to 24 hours and the runtime's zone when the system reports neither", () => {
  stubCalendar(null, null);

  expect(localization.getSettings()).toMatchObject({
    uses24HourClock: true,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
});
