import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { DEFAULT_FONTS, selectFont } from './fonts';
import type { PaperSize } from './schemas';

export type PdfDocument = PDFKit.PDFDocument;

export const PAGE_MARGIN = 48;
const PRIMARY_COLOR = '#121216';
const SECONDARY_COLOR = '#4D4D56';
const RULE_COLOR = '#D9D9DD';

const TEXT_STYLES = {
  title: { weight: 'bold', size: 20, color: PRIMARY_COLOR },
  strong: { weight: 'bold', size: 10, color: PRIMARY_COLOR },
  body: { weight: 'regular', size: 8, color: PRIMARY_COLOR },
  caption: { weight: 'bold', size: 7, color: SECONDARY_COLOR },
} as const;
export type TextStyle = keyof typeof TEXT_STYLES;

interface TextOptions extends PDFKit.Mixins.TextOptions {
  style: TextStyle;
  /** The default position is the page margin, below the previous text. */
  left?: number;
  top?: number;
}

export function drawText(
  document: PdfDocument,
  text: string,
  { style, left = PAGE_MARGIN, top = document.y, ...options }: TextOptions,
): void {
  applyTextStyle(document, text, style).text(text, left, top, options);
}

export function measureTextHeight(
  document: PdfDocument,
  text: string,
  { style, ...options }: TextOptions,
): number {
  return applyTextStyle(document, text, style).heightOfString(text, options);
}

function applyTextStyle(document: PdfDocument, text: string, style: TextStyle): PdfDocument {
  const { weight, size, color } = TEXT_STYLES[style];
  return document.font(selectFont(text, weight)).fontSize(size).fillColor(color).lineGap(3);
}

export function getContentWidth(document: PdfDocument): number {
  return document.page.width - 2 * PAGE_MARGIN;
}

export function drawRule(document: PdfDocument, y: number): void {
  document
    .moveTo(PAGE_MARGIN, y)
    .lineTo(document.page.width - PAGE_MARGIN, y)
    .lineWidth(0.5)
    .stroke(RULE_COLOR);
}

/** Draws a caption with `text` below it. Draws nothing if `text` is null. */
export function drawField(document: PdfDocument, caption: string, text: string | null): void {
  if (text === null) return;
  drawText(document, caption, { style: 'caption' });
  drawText(document, text, { style: 'body' });
  document.moveDown(0.8);
}

export function createDocument({
  title,
  paperSize,
  margin,
}: {
  title: string;
  paperSize: PaperSize;
  margin: number;
}): PdfDocument {
  return new PDFDocument({
    size: paperSize,
    margin,
    font: DEFAULT_FONTS.regular,
    bufferPages: true,
    info: { Title: title },
  });
}

export function finishDocument(document: PdfDocument): Promise<Buffer> {
  document.end();
  return buffer(document);
}

/** Renders a document with `title` as its heading, and the title and page number in each footer. */
export function renderPdf(
  { title, paperSize }: { title: string; paperSize: PaperSize },
  drawContent: (document: PdfDocument) => void,
): Promise<Buffer> {
  const document = createDocument({ title, paperSize, margin: PAGE_MARGIN });
  drawText(document, title, { style: 'title' });
  document.moveDown(0.6);
  drawContent(document);
  drawFooters(document, title);
  return finishDocument(document);
}

function drawFooters(document: PdfDocument, title: string): void {
  const pageCount = document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    document.switchToPage(pageIndex);
    // Text inside the bottom margin would otherwise start a new page.
    document.page.margins.bottom = 0;
    const text = `${title} · ${pageIndex + 1} / ${pageCount}`;
    const top = document.page.height - PAGE_MARGIN * 0.7;
    drawText(document, text, { style: 'caption', top, align: 'right' });
  }
}
