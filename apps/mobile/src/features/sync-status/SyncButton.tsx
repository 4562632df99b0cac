import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';
import { SYNC_STATE_ICONS, useSyncState } from './useSyncState';

export function SyncButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, pendingCount, rejectedCount } = useSyncState();
  return (
    <IconButton
      {...SYNC_STATE_ICONS[name]}
      label={t('sync.buttonLabel', { state: t(`sync.states.${name}`) })}
      badgeCount={name === 'syncing' ? 0 : pendingCount + rejectedCount}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
