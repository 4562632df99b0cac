import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export type ColorScheme = 'light' | 'dark';

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** The camera view overrides this with `dark`. */
export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useContext(ColorSchemeContext)];
}

/** Builds one style sheet per scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
