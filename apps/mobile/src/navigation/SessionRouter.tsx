import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Page } from '@/components';
import { SessionProvider } from '@/features/session/SessionProvider';
import { useServices } from '@/platform/ServicesContext';
import { authRoutes } from '@/screens/auth/routes';
import { RecoveryScreen } from '@/screens/system/RecoveryScreen';
import { useAppStores } from '@/state/AppStoresContext';
import { SignedInRouter } from './SignedInRouter';
import { StackNavigator } from './StackNavigator';

/** Chooses between the sign-in screens and the signed-in app. */
export function SessionRouter(): ReactNode {
  const { splashScreen } = useServices();
  const { sessionManager } = useAppStores();
  const state = useStore(sessionManager.store);
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (isLoading) void sessionManager.restoreSession();
    else void splashScreen.hide();
  }, [isLoading, sessionManager, splashScreen]);

  switch (state.status) {
    case 'loading':
      return <Page />;
    case 'failed':
      return (
        <RecoveryScreen
          cause="storage"
          onRetry={() => void sessionManager.restoreSession()}
          onSignOut={() => void sessionManager.clearFailedSession()}
        />
      );
    case 'signedOut':
      return <StackNavigator>{authRoutes}</StackNavigator>;
    case 'signedIn':
      return (
        <SessionProvider session={state.session}>
          <SignedInRouter />
        </SessionProvider>
      );
  }
}
