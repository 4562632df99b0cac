import type { PropsWithChildren, ReactNode } from 'react';
import { Page, TabHeader } from '@/components';
import { SyncButton } from '@/features/sync-status/SyncButton';
import { AccountBanners } from './AccountBanners';

interface TabPageProps extends PropsWithChildren {
  title: string;
  caption: string;
  /** Icon buttons that follow the sync button. */
  actions?: ReactNode;
}

/** The root of a tab's screen. */
export function TabPage({ title, caption, actions, children }: TabPageProps): ReactNode {
  return (
    <Page>
      <TabHeader title={title} caption={caption}>
        <SyncButton />
        {actions}
      </TabHeader>
      <AccountBanners />
      {children}
    </Page>
  );
}
