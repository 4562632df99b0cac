import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AuthRouteParams } from '@/features/auth/route-params';
import type { CountRouteParams } from '@/features/counts/route-params';
import type { ImportRouteParams } from '@/features/imports/route-params';
import type { OrderRouteParams } from '@/features/orders/route-params';
import type { ReportRouteParams } from '@/features/reports/route-params';
import type { SettingsRouteParams } from '@/features/settings/route-params';
import type { StockRouteParams } from '@/features/stock/route-params';

export type HomeTabParams = {
  Stock: undefined;
  Orders: undefined;
  Counts: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  SyncStatus: undefined;
} & AuthRouteParams &
  StockRouteParams &
  ImportRouteParams &
  OrderRouteParams &
  ReportRouteParams &
  CountRouteParams &
  SettingsRouteParams;

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export const RootStack = createNativeStackNavigator<RootStackParams>();

// Types useNavigation() throughout the app.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
