import { RootStack } from '@/navigation/root-stack';
import { MemberScreen } from '@/screens/staff/MemberScreen';
import { StaffScreen } from '@/screens/staff/StaffScreen';
import { SubscriptionScreen } from '@/screens/subscription/SubscriptionScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteStoreScreen } from './DeleteStoreScreen';
import { StoreDetailsScreen } from './StoreDetailsScreen';

export const settingsRoutes = (
  <>
    <RootStack.Screen name="StoreDetails" component={StoreDetailsScreen} />
    <RootStack.Screen name="Staff" component={StaffScreen} />
    <RootStack.Screen name="Member" component={MemberScreen} />
    <RootStack.Screen name="Subscription" component={SubscriptionScreen} />
    <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <RootStack.Screen name="DeleteStore" component={DeleteStoreScreen} />
  </>
);
