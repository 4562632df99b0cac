import { en } from '@/i18n/en';
import { ja } from '@/i18n/ja';
import { resolveLanguageTag } from '@/i18n/languages';

/** Maps each dotted key to its text, without the `_one` forms, which Japanese does not have. */
function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) => {
    if (typeof value !== 'string') return flattenTexts(value, `${prefix}${key}.`);
    return key.endsWith('_one') ? [] : [[prefix + key, value]];
  });
}

function listMissingKeys(texts, referenceTexts) {
  const textsByKey = new Map(flattenTexts(texts));
  return flattenTexts(referenceTexts)
    .map(([key]) => key)
    .filter((key) => !textsByKey.has(key));
}

function getPlaceholdersByKey(texts) {
  return Object.fromEntries(
    flattenTexts(texts).map(([key, text]) => [
      key,
      [...new Set(text.match(/\{\{.+?\}\}/g))].sort(),
    ]),
  );
}

describe('translations', () => {
  it('has every English key in Japanese', () => {
    expect(listMissingKeys(ja, en)).toEqual([]);
  });

  it('has every Japanese key in English', () => {
    expect(listMissingKeys(en, ja)).toEqual([]);
  });

  it('uses the same placeholders in both languages', () => {
    expect(getPlaceholdersByKey(ja)).toEqual(getPlaceholdersByKey(en));
  });
});

describe('resolveLanguageTag', () => {
  it.each([
    ['system', 'ja-JP', 'ja-JP'],
    ['system', 'en-GB', 'en-GB'],
    ['system', 'de-DE', 'en'],
    ['ja', 'en-US', 'ja'],
    ['en', 'ja-JP', 'en'],
  ])('resolves the preference %s on a %s device to %s', (preference, deviceTag, expectedTag) => {
    expect(resolveLanguageTag(preference, deviceTag)).toBe(expectedTag);
  });
});
