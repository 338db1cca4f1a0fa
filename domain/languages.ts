const SUPPORTED_LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof SUPPORTED_LANGUAGES)[number];

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: string[]): Language {
  for (const tag of languageTags) {
    const primarySubtag = tag.toLowerCase().split('-')[0];
    const language = SUPPORTED_LANGUAGES.find((supported) => supported === primarySubtag);
    if (language) return language;
  }
  return 'en';
}
