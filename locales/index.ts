import { createInstance, type i18n } from 'i18next';
import { de } from './de';
import { en, type Translations } from './en';
import type { Language } from '@/domain/languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

const TRANSLATIONS: Record<Language, Translations> = { en, de };

export function getTranslations(language: Language): Translations {
  return TRANSLATIONS[language];
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: getTranslations(language) } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
