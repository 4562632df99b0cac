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
  const { sessionManager, preferencesStore } = useAppStores();
  const state = useStore(sessionManager.store);
  const isLoading = state.status === 'loading';

  useEffect(() => {
    async function restoreState(): Promise<void> {
      // Preferences load first, so that no screen appears in the wrong scheme or language.
      await preferencesStore.persist.rehydrate();
      await sessionManager.restoreSession();
    }
    if (isLoading) void restoreState();
    else void splashScreen.hide();
  }, [isLoading, preferencesStore, sessionManager, splashScreen]);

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
