import createBidi from 'bidi-js';
import { DEFAULT_FONT_FAMILY, findFontFamily, type FontFamily } from './fonts';
import { splitGraphemes } from './line-wrapping';

// PDFKit has no font fallback and no bidirectional layout, so text is drawn one run at a time.

export interface TextRun {
  text: string;
  family: FontFamily;
}

const bidi = createBidi();
const RIGHT_TO_LEFT_WORD_PATTERN = /([\p{scx=Hebrew}\p{scx=Arabic}]+)/u;

/** Splits `line` into runs, from left to right. Its `paragraph` selects the font and direction. */
export function splitIntoRuns(line: string, paragraph: string): TextRun[] {
  const paragraphFamily = findFontFamily(paragraph);
  return splitByDirection(line, paragraph).flatMap((text) => {
    const family = paragraphFamily ?? findFontFamily(text);
    if (family) return { text, family };
    return splitGraphemes(text).map((grapheme) => ({
      text: grapheme,
      family: findFontFamily(grapheme) ?? DEFAULT_FONT_FAMILY,
    }));
  });
}

function splitByDirection(line: string, paragraph: string): string[] {
  if (!RIGHT_TO_LEFT_WORD_PATTERN.test(paragraph)) return [line];

  const isRightToLeft = bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level === 1;
  const levels = bidi.getEmbeddingLevels(line, isRightToLeft ? 'rtl' : 'ltr');
  const segments = bidi.getReorderedString(line, levels).split(RIGHT_TO_LEFT_WORD_PATTERN);
  // PDFKit joins and reverses the letters of one right-to-left word, given in logical order.
  return segments
    .filter((segment) => segment !== '')
    .map((segment) =>
      RIGHT_TO_LEFT_WORD_PATTERN.test(segment) ? [...segment].reverse().join('') : segment,
    );
}
