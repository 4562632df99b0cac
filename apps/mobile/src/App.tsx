import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastOverlay } from '@/components';
import { createI18n } from '@/i18n';
import { SessionRouter } from '@/navigation/SessionRouter';
import type { Services } from '@/platform/services';
import { ServicesContext } from '@/platform/ServicesContext';
import { RecoveryScreen } from '@/screens/system/RecoveryScreen';
import { AppStoresContext, createAppStores } from '@/state/AppStoresContext';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function App({ services }: { services: Services }): ReactNode {
  const [stores] = useState(() => createAppStores(services));
  const [i18n] = useState(createI18n);
  return (
    <ServicesContext value={services}>
      <AppStoresContext value={stores}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemeProvider>
                  <ErrorBoundary
                    fallbackRender={({ resetErrorBoundary }) => (
                      <RecoveryScreen cause="render" onRetry={resetErrorBoundary} />
                    )}
                    // An error during launch would otherwise leave the splash screen on top.
                    onError={() => void services.splashScreen.hide()}
                  >
                    <SessionRouter />
                  </ErrorBoundary>
                  <ToastOverlay />
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </AppStoresContext>
    </ServicesContext>
  );
}
