import { wrapParagraph } from './line-wrapping';
import { splitIntoRuns, type TextRun } from './text-runs';

type PdfDocument = PDFKit.PDFDocument;

const PRIMARY_COLOR = '#121216';
const SECONDARY_COLOR = '#4D4D56';
const ELLIPSIS = '…';

const TEXT_STYLES = {
  title: { weight: 'bold', size: 20, lineHeight: 26, color: PRIMARY_COLOR },
  strong: { weight: 'bold', size: 11, lineHeight: 14, color: PRIMARY_COLOR },
  body: { weight: 'regular', size: 9, lineHeight: 13, color: PRIMARY_COLOR },
  caption: { weight: 'bold', size: 7, lineHeight: 10, color: SECONDARY_COLOR },
} as const;
export type TextStyle = keyof typeof TEXT_STYLES;

/** The fraction of a line's unused width that precedes it. */
const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };

interface TextFormat {
  style: TextStyle;
  width: number;
}

interface TextOptions extends TextFormat {
  left: number;
  top: number;
  align?: keyof typeof ALIGNMENT_RATIOS;
}

/** Draws wrapped `text`, continues on a new page if necessary, and moves `document.y` below it. */
export function drawText(document: PdfDocument, text: string, options: TextOptions): void {
  const { style, width, left, top, align = 'left' } = options;
  const { size, lineHeight, color } = TEXT_STYLES[style];
  document.y = top;
  for (const runs of layOutLines(document, text, options)) {
    if (!hasSpace(document, lineHeight)) document.addPage();
    const lineTop = document.y;
    let runLeft = left + (width - measureRuns(document, runs, style)) * ALIGNMENT_RATIOS[align];
    for (const run of runs) {
      selectFont(document, run, style)
        .fillColor(color)
        .text(run.text, runLeft, lineTop + size, { lineBreak: false, baseline: 'alphabetic' });
      runLeft = document.x;
    }
    document.y = lineTop + lineHeight;
  }
}

export function measureTextHeight(document: PdfDocument, text: string, format: TextFormat): number {
  return layOutLines(document, text, format).length * TEXT_STYLES[format.style].lineHeight;
}

/** Shortens `text` to one line. An ellipsis replaces the omitted words. */
export function truncateText(
  document: PdfDocument,
  text: string,
  { style, width }: TextFormat,
): string {
  const paragraph = normalizeParagraph(text);
  const measureWidth = (line: string): number =>
    measureRuns(document, splitIntoRuns(line, paragraph + ELLIPSIS), style);
  if (measureWidth(paragraph) <= width) return paragraph;
  const [firstLine] = wrapParagraph(paragraph, width - measureWidth(ELLIPSIS), measureWidth);
  return `${firstLine}${ELLIPSIS}`;
}

export function hasSpace(document: PdfDocument, height: number): boolean {
  return document.y + height <= document.page.maxY();
}

function layOutLines(document: PdfDocument, text: string, format: TextFormat): TextRun[][] {
  const paragraphs = text.split('\n').map(normalizeParagraph);
  return paragraphs.flatMap((paragraph) => {
    const measureWidth = (line: string): number =>
      measureRuns(document, splitIntoRuns(line, paragraph), format.style);
    const lines = wrapParagraph(paragraph, format.width, measureWidth);
    return lines.map((line) => splitIntoRuns(line, paragraph));
  });
}

function normalizeParagraph(text: string): string {
  return text.normalize().replace(/\s/g, ' ');
}

function measureRuns(document: PdfDocument, runs: TextRun[], style: TextStyle): number {
  const widths = runs.map((run) => selectFont(document, run, style).widthOfString(run.text));
  return widths.reduce((sum, width) => sum + width, 0);
}

function selectFont(document: PdfDocument, { family }: TextRun, style: TextStyle): PdfDocument {
  const { weight, size } = TEXT_STYLES[style];
  return document.font(family[weight], size);
}
