import { getCalendars, getLocales } from 'expo-localization';
import type { LocaleSettings, Localization } from './types';

function getSettings(): LocaleSettings {
  const [calendar] = getCalendars();

  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    uses24HourClock: calendar.uses24hourClock ?? true,
    timeZone: calendar.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

export function createLocalization(): Localization {
  return { getSettings };
}
