import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { useServices } from '@/platform/ServicesContext';
import { CountsScreen } from '@/screens/counts/CountsScreen';
import { OrdersScreen } from '@/screens/orders/OrdersScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { StockScreen } from '@/screens/stock/StockScreen';
import { FloatingTabBar } from './FloatingTabBar';
import { MaterialTabBar } from './MaterialTabBar';
import type { HomeTabParams } from './root-stack';

const Tabs = createBottomTabNavigator<HomeTabParams>();

export function HomeTabs(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <HomeTabBar {...props} />}
    >
      <Tabs.Screen name="Stock" component={StockScreen} />
      <Tabs.Screen name="Orders" component={OrdersScreen} />
      <Tabs.Screen name="Counts" component={CountsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

function HomeTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { platform } = useServices();
  const { isReadOnly } = useAccount();
  const { syncScheduler } = useSession();
  const activeTabName = state.routeNames[state.index];
  const hasScanButton = !isReadOnly && activeTabName !== 'Settings';
  const TabBar = platform === 'ios' ? FloatingTabBar : MaterialTabBar;

  function openTab(tabName: keyof HomeTabParams): void {
    // useScrollToTop listens for this event.
    const target = state.routes.find((route) => route.name === tabName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(tabName);
    syncScheduler.requestRefresh();
  }

  return (
    <TabBar
      activeTabName={activeTabName}
      onTabPress={openTab}
      onScanPress={hasScanButton ? () => navigation.navigate('Scanner') : undefined}
    />
  );
}
