// Hermes lacks Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** `languageTag` selects the texts by its language, and number formats by its region too. */
export function createI18n(languageTag = 'en'): i18n {
  const instance = createInstance();
  void instance.init({
    lng: languageTag,
    fallbackLng: 'en',
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt titles.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('number', formatNumber);
  return instance;
}

const numberFormatsByKey = new Map<string, Intl.NumberFormat>();

/** The key of i18next's own cache includes a text's other values, so it grows with every scan. */
function formatNumber(
  value: number,
  languageTag: string | undefined,
  { maximumFractionDigits }: Intl.NumberFormatOptions,
): string {
  const key = `${languageTag}/${maximumFractionDigits}`;
  const numberFormat =
    numberFormatsByKey.get(key) ?? new Intl.NumberFormat(languageTag, { maximumFractionDigits });
  numberFormatsByKey.set(key, numberFormat);
  return numberFormat.format(value);
}
