import type { ReactNode } from 'react';
import { countRoutes } from '@/screens/counts/routes';
import { orderRoutes } from '@/screens/orders/routes';
import { settingsRoutes } from '@/screens/settings/routes';
import { stockRoutes } from '@/screens/stock/routes';
import { SyncStatusScreen } from '@/screens/sync-status/SyncStatusScreen';
import { HomeTabs } from './HomeTabs';
import { RootStack } from './root-stack';
import { StackNavigator } from './StackNavigator';

export function StoreNavigator(): ReactNode {
  return (
    <StackNavigator>
      <RootStack.Screen name="Home" component={HomeTabs} />
      <RootStack.Screen name="SyncStatus" component={SyncStatusScreen} />
      {stockRoutes}
      {orderRoutes}
      {countRoutes}
      {settingsRoutes}
    </StackNavigator>
  );
}
