import { selectLanguage } from './languages';

it.each([
  ['de', ['de-AT']],
  ['de', ['DE']],
  ['de', ['tr-TR', 'de-DE', 'en-GB']],
  ['en', ['en-DE', 'de-DE']],
  ['en', ['fr-FR']],
  ['en', []],
])('selects %s for %j', (expected, languageTags) => {
  expect(selectLanguage(languageTags)).toBe(expected);
});
