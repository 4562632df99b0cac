// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- An ambient module declaration cannot be imported.
/// <reference path="./papaparse.d.ts" />
import papaparse from 'papaparse';

export type CsvCell = string | number | null;

/** Excel reads a CSV file as UTF-8 only if it starts with this mark. */
const BYTE_ORDER_MARK = '\ufeff';

/** Matches text that a spreadsheet would evaluate. A negative decimal number is not a formula. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)'*[=+\-@\t\r]/;

/** Formats `rows` as a CSV file for spreadsheets. Text that looks like a formula stays text. */
export function formatCsv(rows: readonly (readonly CsvCell[])[]): string {
  return `${BYTE_ORDER_MARK}${papaparse.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Removes the apostrophe that `formatCsv` puts before text that looks like a formula. */
export function unescapeCsvCell(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
