import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, PickerRow, SwitchRow, TitledRowGroup } from '@/components';
import { SYNC_STATE_ICONS, useSyncState } from '@/features/sync-status/useSyncState';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { useAppStores, usePreferences } from '@/state/AppStoresContext';

const APPEARANCES = ['system', 'light', 'dark'] as const;
const LANGUAGE_PREFERENCES = ['system', 'en', 'ja'] as const;

export function PhoneGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const syncState = useSyncState();
  const { preferencesStore } = useAppStores();
  const { appearance, language, isScanSoundOn } = usePreferences();
  const languageLabels = { system: t('settings.systemLanguage'), ...LANGUAGE_NAMES };
  return (
    <TitledRowGroup title={t('settings.sections.phone')}>
      <GroupRow
        title={t('settings.syncStatus')}
        value={t(`sync.states.${syncState.name}`)}
        leading={<IconTile {...SYNC_STATE_ICONS[syncState.name]} />}
        onPress={() => navigation.navigate('SyncStatus')}
      />
      <PickerRow
        title={t('settings.appearance')}
        leading={<IconTile icon={SunMoon} />}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={appearance}
        onChange={(value) => preferencesStore.setState({ appearance: value })}
      />
      <PickerRow
        title={t('settings.language')}
        leading={<IconTile icon={Languages} />}
        options={LANGUAGE_PREFERENCES.map((value) => ({ value, label: languageLabels[value] }))}
        value={language}
        onChange={(value) => preferencesStore.setState({ language: value })}
      />
      <SwitchRow
        title={t('settings.scanSound')}
        leading={<IconTile icon={Volume2} />}
        isOn={isScanSoundOn}
        onChange={(isOn) => preferencesStore.setState({ isScanSoundOn: isOn })}
      />
    </TitledRowGroup>
  );
}
