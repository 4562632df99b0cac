import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, PickerSheet, useSheet } from '@/components';
import { LANGUAGE_NAMES, type LanguagePreference } from '@/i18n/languages';
import { useAppStores, usePreferences } from '@/state/AppStoresContext';

const LANGUAGE_PREFERENCES: LanguagePreference[] = ['system', 'en', 'ja'];

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const { preferencesStore } = useAppStores();
  const { language } = usePreferences();
  const sheet = useSheet();
  const labels = { system: t('settings.systemLanguage'), ...LANGUAGE_NAMES };
  return (
    <>
      <GroupRow
        title={t('settings.language')}
        value={labels[language]}
        leading={<IconTile icon={Languages} />}
        onPress={sheet.open}
      />
      <PickerSheet
        {...sheet.props}
        title={t('settings.language')}
        options={LANGUAGE_PREFERENCES.map((value) => ({ value, label: labels[value] }))}
        value={language}
        onChange={(value) => preferencesStore.setState({ language: value })}
      />
    </>
  );
}
