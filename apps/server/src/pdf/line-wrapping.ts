import { LineBreaker } from 'linebreak';

const wordSegmenter = new Intl.Segmenter('und', { granularity: 'word' });
const graphemeSegmenter = new Intl.Segmenter('und', { granularity: 'grapheme' });

function splitWords(text: string): string[] {
  return Array.from(wordSegmenter.segment(text), ({ segment }) => segment);
}

export function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

/** Breaks `paragraph` into lines of at most `maxWidth`. */
export function wrapParagraph(
  paragraph: string,
  maxWidth: number,
  measureWidth: (text: string) => number,
): string[] {
  const isTooWide = (text: string): boolean => measureWidth(text.trimEnd()) > maxWidth;
  if (!isTooWide(paragraph)) return [paragraph];

  // LineBreaker finds no break inside a Thai sentence, which has no spaces.
  const chunks = Array.from(new LineBreaker(paragraph), ({ substring }) => substring)
    .flatMap((chunk) => (isTooWide(chunk) ? splitWords(chunk) : chunk))
    .flatMap((chunk) => (isTooWide(chunk) ? splitGraphemes(chunk) : chunk));

  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const chunk of chunks) {
    if (lineWidth + measureWidth(chunk.trimEnd()) > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += chunk;
    lineWidth += measureWidth(chunk);
  }
  return [...lines, line];
}
