/** Each language's name in that language. */
export const LANGUAGE_NAMES = { en: 'English', ja: '日本語' };

export type Language = keyof typeof LANGUAGE_NAMES;
export type LanguagePreference = Language | 'system';

export function getLanguage(languageTag: string): Language {
  return /^ja\b/.test(languageTag) ? 'ja' : 'en';
}

/** Returns the tag for texts and formats. It keeps the device's region if the language matches. */
export function resolveLanguageTag(preference: LanguagePreference, deviceTag: string): string {
  const language = preference === 'system' ? getLanguage(deviceTag) : preference;
  return deviceTag.startsWith(`${language}-`) ? deviceTag : language;
}
