import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export type PdfDocument = PDFKit.PDFDocument;
export type PaperSize = 'A4' | 'LETTER';

// BIZ UDPGothic covers Latin and Japanese. PDFKit embeds only the glyphs that a document uses.
const { resolve } = createRequire(import.meta.url);
const FONT_PACKAGE = '@expo-google-fonts/biz-udpgothic';
const REGULAR_FONT = resolve(`${FONT_PACKAGE}/400Regular/BIZUDPGothic_400Regular.ttf`);
const BOLD_FONT = resolve(`${FONT_PACKAGE}/700Bold/BIZUDPGothic_700Bold.ttf`);

export const PAGE_MARGIN = 48;
const PRIMARY_COLOR = '#121216';
const SECONDARY_COLOR = '#4D4D56';
const RULE_COLOR = '#D9D9DD';

const TEXT_STYLES = {
  title: { font: BOLD_FONT, size: 20, color: PRIMARY_COLOR },
  strong: { font: BOLD_FONT, size: 10, color: PRIMARY_COLOR },
  body: { font: REGULAR_FONT, size: 8, color: PRIMARY_COLOR },
  caption: { font: BOLD_FONT, size: 7, color: SECONDARY_COLOR },
};
export type TextStyle = keyof typeof TEXT_STYLES;

export function applyTextStyle(document: PdfDocument, style: TextStyle): PdfDocument {
  const { font, size, color } = TEXT_STYLES[style];
  return document.font(font).fontSize(size).fillColor(color).lineGap(3);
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
  applyTextStyle(document, 'caption').text(caption, PAGE_MARGIN);
  applyTextStyle(document, 'body').text(text).moveDown(0.8);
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
    font: REGULAR_FONT,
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
  applyTextStyle(document, 'title').text(title).moveDown(0.6);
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
    const y = document.page.height - PAGE_MARGIN * 0.7;
    applyTextStyle(document, 'caption').text(text, PAGE_MARGIN, y, { align: 'right' });
  }
}
