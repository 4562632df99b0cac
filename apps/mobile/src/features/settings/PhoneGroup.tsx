import { useNavigation } from '@react-navigation/native';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, PickerSheet, SwitchRow, TitledRowGroup, useSheet } from '@/components';
import { SYNC_STATE_ICONS, useSyncState } from '@/features/sync-status/useSyncState';
import { useAppStores, usePreferences } from '@/state/AppStoresContext';
import { LanguageRow } from './LanguageRow';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function PhoneGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const syncState = useSyncState();
  const { preferencesStore } = useAppStores();
  const { appearance, isScanSoundOn } = usePreferences();
  const appearanceSheet = useSheet();
  return (
    <>
      <TitledRowGroup title={t('settings.sections.phone')}>
        <GroupRow
          title={t('settings.syncStatus')}
          value={t(`sync.states.${syncState.name}`)}
          leading={<IconTile {...SYNC_STATE_ICONS[syncState.name]} />}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <GroupRow
          title={t('settings.appearance')}
          value={t(`settings.appearances.${appearance}`)}
          leading={<IconTile icon={SunMoon} />}
          onPress={appearanceSheet.open}
        />
        <LanguageRow />
        <SwitchRow
          title={t('settings.scanSound')}
          leading={<IconTile icon={Volume2} />}
          isOn={isScanSoundOn}
          onChange={(isOn) => preferencesStore.setState({ isScanSoundOn: isOn })}
        />
      </TitledRowGroup>
      <PickerSheet
        {...appearanceSheet.props}
        title={t('settings.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={appearance}
        onChange={(value) => preferencesStore.setState({ appearance: value })}
      />
    </>
  );
}
