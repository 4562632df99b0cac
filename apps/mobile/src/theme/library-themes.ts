import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { COLORS_BY_SCHEME, type ColorScheme } from './theme';
import { fontFamilies } from './typography';

export function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = COLORS_BY_SCHEME[scheme];
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentTonal,
      onPrimaryContainer: colors.text,
      secondary: colors.accentText,
      onSecondary: colors.background,
      secondaryContainer: colors.accentTonal,
      onSecondaryContainer: colors.text,
      tertiary: colors.info,
      onTertiary: colors.background,
      tertiaryContainer: colors.infoFill,
      onTertiaryContainer: colors.onStatusFill,
      error: colors.error,
      onError: colors.background,
      errorContainer: colors.errorFill,
      onErrorContainer: colors.onStatusFill,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.track,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.track,
      onSurfaceDisabled: colors.placeholder,
      outline: colors.border,
      outlineVariant: colors.border,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.accentTonal,
      backdrop: colors.scrim,
      elevation: {
        level0: colors.transparent,
        level1: colors.card,
        level2: colors.card,
        level3: colors.raised,
        level4: colors.raised,
        level5: colors.raised,
      },
    },
  };
}

export function createNavigationTheme(scheme: ColorScheme): NavigationTheme {
  const colors = COLORS_BY_SCHEME[scheme];
  return {
    dark: scheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.errorFill,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.heading, fontWeight: 'normal' },
    },
  };
}
