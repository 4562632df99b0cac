import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastOverlay } from '@/components';
import { LanguageProvider } from '@/i18n/LanguageProvider';
import { SessionRouter } from '@/navigation/SessionRouter';
import type { Services } from '@/platform/services';
import { ServicesContext } from '@/platform/ServicesContext';
import { RecoveryScreen } from '@/screens/system/RecoveryScreen';
import { AppStoresContext, createAppStores } from '@/state/AppStoresContext';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function App({ services }: { services: Services }): ReactNode {
  const [stores] = useState(() => createAppStores(services));
  return (
    <ServicesContext value={services}>
      <AppStoresContext value={stores}>
        <LanguageProvider>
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
        </LanguageProvider>
      </AppStoresContext>
    </ServicesContext>
  );
}
