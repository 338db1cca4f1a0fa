import { de } from '@/locales/de';
import { en, type Translations } from '@/locales/en';
import type { BrowserContextOptions } from '@playwright/test';

export interface Appearance {
  directoryName: string;
  colorScheme: 'light' | 'dark';
  hasLargeText?: boolean;
}

/** One pass through all scenes. Each state is captured in every one of `appearances`. */
export interface Variant {
  companyCode: string;
  texts: Translations;
  contextOptions: BrowserContextOptions;
  hasLongText: boolean;
  appearances: Appearance[];
}

const SHARED_OPTIONS: BrowserContextOptions = { timezoneId: 'Europe/Berlin', deviceScaleFactor: 2 };

export const VARIANTS: Variant[] = [
  {
    companyCode: 'HARBOUR',
    texts: en,
    contextOptions: { ...SHARED_OPTIONS, locale: 'en-GB', viewport: { width: 390, height: 780 } },
    hasLongText: false,
    appearances: [
      { directoryName: 'light', colorScheme: 'light' },
      { directoryName: 'dark', colorScheme: 'dark' },
      { directoryName: 'large-text', colorScheme: 'light', hasLargeText: true },
    ],
  },
  {
    companyCode: 'HAFEN',
    texts: de,
    contextOptions: { ...SHARED_OPTIONS, locale: 'de-DE', viewport: { width: 320, height: 640 } },
    hasLongText: true,
    appearances: [{ directoryName: 'german-320', colorScheme: 'light' }],
  },
];
