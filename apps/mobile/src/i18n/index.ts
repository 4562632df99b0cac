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
  return instance;
}
