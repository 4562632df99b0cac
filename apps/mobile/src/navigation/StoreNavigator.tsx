import { useEffect, useState, type ReactNode } from 'react';
import { useAccount } from '@/features/session/AccountContext';
import { countRoutes } from '@/screens/counts/routes';
import { importRoutes } from '@/screens/imports/routes';
import { orderRoutes } from '@/screens/orders/routes';
import { reportRoutes } from '@/screens/reports/routes';
import { settingsRoutes } from '@/screens/settings/routes';
import { stockRoutes } from '@/screens/stock/routes';
import { SubscriptionNoticeScreen } from '@/screens/subscription/SubscriptionNoticeScreen';
import { SyncStatusScreen } from '@/screens/sync-status/SyncStatusScreen';
import { useAppStores } from '@/state/AppStoresContext';
import { HomeTabs } from './HomeTabs';
import { RootStack } from './root-stack';
import { StackNavigator } from './StackNavigator';

/** While the subscription is inactive, its notice replaces every route until it is dismissed. */
export function StoreNavigator(): ReactNode {
  const { isReadOnly } = useAccount();
  const { toastStore } = useAppStores();
  const [isNoticeDismissed, setIsNoticeDismissed] = useState(false);
  // A renewal resets the dismissal, so that the next lapse also closes any open editor.
  if (isNoticeDismissed && !isReadOnly) setIsNoticeDismissed(false);

  // A toast's action, such as Undo, cannot run after a lapse or a sign-out.
  useEffect(() => {
    if (!isReadOnly) return () => toastStore.getState().dismissToast();
  }, [isReadOnly, toastStore]);

  if (isReadOnly && !isNoticeDismissed) {
    return (
      <StackNavigator>
        <RootStack.Screen name="SubscriptionNotice">
          {() => <SubscriptionNoticeScreen onViewSavedData={() => setIsNoticeDismissed(true)} />}
        </RootStack.Screen>
      </StackNavigator>
    );
  }

  return (
    <StackNavigator>
      <RootStack.Screen name="Home" component={HomeTabs} />
      <RootStack.Screen name="SyncStatus" component={SyncStatusScreen} />
      {stockRoutes}
      {importRoutes}
      {orderRoutes}
      {reportRoutes}
      {countRoutes}
      {settingsRoutes}
    </StackNavigator>
  );
}
