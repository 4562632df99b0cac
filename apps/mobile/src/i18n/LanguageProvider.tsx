import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useServices } from '@/platform/ServicesContext';
import { usePreferences } from '@/state/AppStoresContext';
import { createI18n } from '.';
import { resolveLanguageTag } from './languages';

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const { language } = usePreferences();
  const { locale } = useServices();
  const languageTag = resolveLanguageTag(language, locale.languageTag);
  const i18n = useMemo(() => createI18n(languageTag), [languageTag]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
