import { de } from './de';
import { en } from './en';
import nativeDe from './native/de.json';
import nativeEn from './native/en.json';

const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g;

/** Returns one line per text: its dotted key, followed by its sorted placeholders. */
function listPlaceholders(texts: object, keyPrefix = ''): string[] {
  const lines = Object.entries(texts).flatMap(([key, value]: [string, string | object]) => {
    if (typeof value !== 'string') return listPlaceholders(value, `${keyPrefix}${key}.`);
    const placeholders = [...new Set(value.match(PLACEHOLDER_PATTERN))].sort();
    return [keyPrefix + key, ...placeholders].join(' ');
  });
  return lines.sort();
}

describe('German and English', () => {
  it('have the same placeholders for every key', () => {
    expect(listPlaceholders(de)).toEqual(listPlaceholders(en));
  });

  it('have the same permission prompts', () => {
    expect(listPlaceholders(nativeDe)).toEqual(listPlaceholders(nativeEn));
  });
});
