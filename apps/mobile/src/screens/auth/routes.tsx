import { RootStack } from '@/navigation/root-stack';
import { CreateStoreScreen } from './CreateStoreScreen';
import { SignInScreen } from './SignInScreen';

export const authRoutes = (
  <>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="CreateStore" component={CreateStoreScreen} />
  </>
);
