import type { TextStyle } from 'react-native';

/** PostScript names of the bundled fonts. Each names its weight, so no style sets `fontWeight`. */
export const fontFamilies = {
  heading: 'SpaceGrotesk-SemiBold',
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  semiBold: 'Geist-SemiBold',
  monoRegular: 'GeistMono-Regular',
  monoMedium: 'GeistMono-Medium',
} as const;

const { heading, regular, medium, semiBold, monoRegular, monoMedium } = fontFamilies;

export const textStyles = {
  mainFigure: { fontFamily: heading, fontSize: 44, lineHeight: 48 },
  screenTitle: { fontFamily: heading, fontSize: 32, lineHeight: 37, letterSpacing: -0.64 },
  detailTitle: { fontFamily: heading, fontSize: 24, lineHeight: 28, letterSpacing: -0.3 },
  figure: { fontFamily: heading, fontSize: 22, lineHeight: 26, letterSpacing: -0.2 },
  smallFigure: { fontFamily: heading, fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
  barTitle: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: semiBold, fontSize: 16, lineHeight: 20 },
  rowTitle: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 18 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  tabLabel: { fontFamily: medium, fontSize: 11.5, lineHeight: 15 },
  caption: {
    fontFamily: monoMedium,
    fontSize: 11.5,
    lineHeight: 15,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  amount: { fontFamily: monoMedium, fontSize: 14, lineHeight: 18 },
  code: { fontFamily: monoRegular, fontSize: 12, lineHeight: 16 },
  pill: { fontFamily: monoMedium, fontSize: 11, lineHeight: 14 },
  // A line height misaligns the caret of a single-line TextInput on iOS.
  input: { fontFamily: regular, fontSize: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

export const MAX_FONT_SCALE = 2;
/** For text in controls whose size is fixed, such as tabs and badges. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

/** Lettering on generated covers, which is decoration and does not follow the text size. */
export const coverTextStyles = {
  initial: { fontFamily: heading },
  title: { fontFamily: heading, fontSize: 15, lineHeight: 17, letterSpacing: -0.2 },
  author: {
    fontFamily: monoMedium,
    fontSize: 8,
    lineHeight: 11,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
