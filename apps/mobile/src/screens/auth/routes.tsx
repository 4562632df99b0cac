import { RootStack } from '@/navigation/root-stack';
import { CreateStoreScreen } from './CreateStoreScreen';
import { JoinStoreScreen } from './JoinStoreScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';

export const authRoutes = (
  <>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="CreateStore" component={CreateStoreScreen} />
    <RootStack.Screen name="JoinStore" component={JoinStoreScreen} />
    <RootStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </>
);
