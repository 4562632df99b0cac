import {
  drawRule,
  getContentWidth,
  PAGE_MARGIN,
  startNextPage,
  type PdfDocument,
} from './document';
import { drawText, hasSpace, measureTextHeight, type TextStyle } from './text';

export interface TableColumn {
  header: string;
  /** The column's fraction of the content width. */
  widthRatio: number;
  align?: 'left' | 'right';
}

const CELL_PADDING = 5;
const SUMMARY_ROW_HEIGHT = 18;
const SUMMARY_WIDTH = 220;

/** Draws `rows` with wrapped cells. No row is split, and each page repeats the header. */
export async function drawTable(
  document: PdfDocument,
  columns: TableColumn[],
  rows: string[][],
): Promise<void> {
  const headers = columns.map((column) => column.header);
  const cellOptions = columns.map(({ widthRatio, align }) => ({
    width: widthRatio * (getContentWidth(document) + CELL_PADDING) - CELL_PADDING,
    align,
  }));

  function measureRow(cells: string[], style: TextStyle): number {
    const heights = cellOptions.map(({ width }, index) =>
      measureTextHeight(document, cells[index] ?? '', { style, width }),
    );
    return Math.max(...heights) + 2 * CELL_PADDING;
  }

  function drawRow(cells: string[], style: TextStyle, height = measureRow(cells, style)): void {
    const top = document.y;
    let left = PAGE_MARGIN;
    for (const [index, options] of cellOptions.entries()) {
      drawText(document, cells[index] ?? '', { ...options, style, left, top: top + CELL_PADDING });
      left += options.width + CELL_PADDING;
    }
    document.y = top + height;
    drawRule(document, document.y);
  }

  drawRow(headers, 'caption');
  for (const cells of rows) {
    const height = measureRow(cells, 'body');
    if (!hasSpace(document, height)) {
      await startNextPage(document);
      drawRow(headers, 'caption');
    }
    drawRow(cells, 'body', height);
  }
}

/** Draws right-aligned totals on one page. The last row is emphasized. */
export function drawSummary(document: PdfDocument, rows: [label: string, value: string][]): void {
  document.y += 2 * CELL_PADDING;
  if (!hasSpace(document, rows.length * SUMMARY_ROW_HEIGHT)) document.addPage();

  const left = document.page.width - PAGE_MARGIN - SUMMARY_WIDTH;
  for (const [index, [label, value]] of rows.entries()) {
    const top = document.y;
    const style = index === rows.length - 1 ? 'strong' : 'body';
    drawText(document, label, { style, left, top, width: SUMMARY_WIDTH });
    drawText(document, value, { style, left, top, width: SUMMARY_WIDTH, align: 'right' });
    document.y = top + SUMMARY_ROW_HEIGHT;
  }
}
