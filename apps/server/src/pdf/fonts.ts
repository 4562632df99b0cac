import { openSync, type Font } from 'fontkit';
import { createRequire } from 'node:module';

/** The path of the font file for each weight. PDFKit embeds only the glyphs that a document uses. */
export interface FontFamily {
  regular: string;
  bold: string;
}

const { resolve } = createRequire(import.meta.url);

function resolveFontFamily(packageName: string, fileNamePrefix: string): FontFamily {
  const directory = `@expo-google-fonts/${packageName}`;
  return {
    regular: resolve(`${directory}/400Regular/${fileNamePrefix}_400Regular.ttf`),
    bold: resolve(`${directory}/700Bold/${fileNamePrefix}_700Bold.ttf`),
  };
}

/** Covers Latin, Greek, Cyrillic, Devanagari and the currency signs. */
export const DEFAULT_FONT_FAMILY = resolveFontFamily('noto-sans', 'NotoSans');

/** In order of preference. Japanese precedes Chinese, whose font has other forms of the kanji. */
const FONT_FAMILIES = [
  DEFAULT_FONT_FAMILY,
  resolveFontFamily('biz-udpgothic', 'BIZUDPGothic'),
  resolveFontFamily('noto-sans-hebrew', 'NotoSansHebrew'),
  resolveFontFamily('noto-sans-arabic', 'NotoSansArabic'),
  resolveFontFamily('noto-sans-thai', 'NotoSansThai'),
  resolveFontFamily('noto-sans-sc', 'NotoSansSC'),
  resolveFontFamily('noto-sans-kr', 'NotoSansKR'),
];

const codePointsByFamily = new Map<FontFamily, Set<number>>();

/** Returns the first family that has a glyph for every character of `text`. */
export function findFontFamily(text: string): FontFamily | undefined {
  const textCodePoints = Array.from(text, (character) => character.codePointAt(0) ?? 0);
  return FONT_FAMILIES.find((family) => {
    const fontCodePoints = getCodePoints(family);
    return textCodePoints.every((codePoint) => fontCodePoints.has(codePoint));
  });
}

/** Reads a font on first use, and keeps only its code points: the largest file has 10 MB. */
function getCodePoints(family: FontFamily): Set<number> {
  const codePoints =
    codePointsByFamily.get(family) ?? new Set((openSync(family.regular) as Font).characterSet);
  codePointsByFamily.set(family, codePoints);
  return codePoints;
}
