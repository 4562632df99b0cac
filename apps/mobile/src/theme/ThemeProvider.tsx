import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { usePreferences } from '@/state/AppStoresContext';
import { createPaperTheme } from './library-themes';
import { ColorSchemeContext } from './theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { appearance } = usePreferences();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const paperTheme = useMemo(() => createPaperTheme(scheme), [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ColorSchemeContext>
  );
}
