import { NavigationContainer } from '@react-navigation/native';
import { useContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { SheetHost } from '@/components';
import { ColorSchemeContext } from '@/theme';
import { createNavigationTheme } from '@/theme/library-themes';
import { RootStack } from './root-stack';

/** A themed navigation container whose `children` are `RootStack.Screen` elements. */
export function StackNavigator({ children }: PropsWithChildren): ReactNode {
  const scheme = useContext(ColorSchemeContext);
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer theme={theme}>
      <RootStack.Navigator
        screenOptions={{ headerShown: false, animation }}
        screenLayout={(screen) => <SheetHost>{screen.children}</SheetHost>}
      >
        {children}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
