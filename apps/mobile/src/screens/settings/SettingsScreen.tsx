import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageScrollView } from '@/components';
import { TabPage } from '@/features/home/TabPage';
import { useTabBarInset } from '@/features/home/useTabBarInset';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { AccountGroup } from '@/features/settings/AccountGroup';
import { DataGroup } from '@/features/settings/DataGroup';
import { ManagementGroup } from '@/features/settings/ManagementGroup';
import { PhoneGroup } from '@/features/settings/PhoneGroup';
import { StoreGroup } from '@/features/settings/StoreGroup';
import { ProfileCard } from '@/features/staff/ProfileCard';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { member, store } = useAccount();
  const { email } = useSession();
  const tabBarInset = useTabBarInset();
  return (
    <TabPage title={t('common.tabs.Settings')} caption={store.name}>
      <PageScrollView bottomInset={tabBarInset}>
        <ProfileCard member={member} email={email} />
        <StoreGroup />
        <ManagementGroup />
        <DataGroup />
        <PhoneGroup />
        <AccountGroup />
      </PageScrollView>
    </TabPage>
  );
}
