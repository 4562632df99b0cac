import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { DEFAULT_FONT_FAMILY } from './fonts';
import type { PaperSize } from './schemas';
import { drawText, type TextStyle } from './text';

export type PdfDocument = PDFKit.PDFDocument;

export const PAGE_MARGIN = 48;
const RULE_COLOR = '#D9D9DD';
const PARAGRAPH_GAP = 8;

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
  appendText(document, caption, 'caption');
  appendText(document, text, 'body');
  document.y += PARAGRAPH_GAP;
}

function appendText(document: PdfDocument, text: string, style: TextStyle): void {
  const width = getContentWidth(document);
  drawText(document, text, { style, width, left: PAGE_MARGIN, top: document.y });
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
    font: DEFAULT_FONT_FAMILY.regular,
    bufferPages: true,
    info: { Title: title },
  });
}

/** Yields to the event loop first, so that a long document does not delay other requests. */
export async function startNextPage(document: PdfDocument): Promise<void> {
  await setImmediate();
  document.addPage();
}

export function finishDocument(document: PdfDocument): Promise<Buffer> {
  document.end();
  return buffer(document);
}

/** Renders a document with `title` as its heading, and the title and page number in each footer. */
export async function renderPdf(
  { title, paperSize }: { title: string; paperSize: PaperSize },
  drawContent: (document: PdfDocument) => Promise<void>,
): Promise<Buffer> {
  const document = createDocument({ title, paperSize, margin: PAGE_MARGIN });
  appendText(document, title, 'title');
  document.y += 2 * PARAGRAPH_GAP;
  await drawContent(document);
  drawFooters(document, title);
  return finishDocument(document);
}

function drawFooters(document: PdfDocument, title: string): void {
  const width = getContentWidth(document);
  const pageCount = document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    document.switchToPage(pageIndex);
    // Text inside the bottom margin would otherwise start a new page.
    document.page.margins.bottom = 0;
    const text = `${title} · ${pageIndex + 1} / ${pageCount}`;
    const top = document.page.height - PAGE_MARGIN * 0.7;
    drawText(document, text, { style: 'caption', width, left: PAGE_MARGIN, top, align: 'right' });
  }
}
