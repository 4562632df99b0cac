import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@/features/home/TabPage';
import { useAccount } from '@/features/session/AccountContext';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  return <TabPage title={t('common.tabs.Settings')} caption={store.name} />;
}
