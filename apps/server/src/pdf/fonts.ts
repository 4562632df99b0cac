import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

// PDFKit embeds only the glyphs that a document uses.
/** Covers Japanese, and Latin up to Extended-A. */
export const DEFAULT_FONTS = {
  regular: resolve('@expo-google-fonts/biz-udpgothic/400Regular/BIZUDPGothic_400Regular.ttf'),
  bold: resolve('@expo-google-fonts/biz-udpgothic/700Bold/BIZUDPGothic_700Bold.ttf'),
};
/** Covers all of Latin, Greek and Cyrillic, and every currency sign, but not Japanese. */
const EXTENDED_FONTS = {
  regular: resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  bold: resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
};

// Greek, Cyrillic, further Latin letters such as ș and ễ, and currency signs other than €.
const EXTENDED_CHARACTER_PATTERN = /[\u0180-\u052f\u1e00-\u1fff\u20a0-\u20ab\u20ad-\u20bf]/;
const JAPANESE_CHARACTER_PATTERN = /[\u3000-\u9fff\uff00-\uffef]/;

/** Returns the font file for `text`. PDFKit has no fallback, and draws a missing glyph as a box. */
export function selectFont(text: string, weight: keyof typeof DEFAULT_FONTS): string {
  const isExtended =
    EXTENDED_CHARACTER_PATTERN.test(text) && !JAPANESE_CHARACTER_PATTERN.test(text);
  return (isExtended ? EXTENDED_FONTS : DEFAULT_FONTS)[weight];
}
