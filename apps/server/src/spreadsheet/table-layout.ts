import { ApiError } from '../http/api-error';
import { isLongCode } from './code-cells';
import { countKnownHeaders } from './columns';
import { parseNumberCell } from './number-cells';
import {
  hasValue,
  MAX_COLUMN_COUNT,
  MAX_HEADER_SEARCH_ROW_COUNT,
  type SheetRow,
  type Spreadsheet,
} from './spreadsheet';

const TOTAL_LABEL_PATTERN =
  /^((grand |sub-?)?totals?|sum|summe|gesamt|合計|総計|小計)( \(.*\))?:?$/i;

/** Returns the highest number of known headers in any leading row. */
export function scoreHeaders(rows: SheetRow[]): number {
  return Math.max(0, ...listHeaderCandidates(rows).map((row) => countKnownHeaders(row.cells)));
}

/** Separates the header from the data, and drops title rows, repeated headers and totals. */
export function extractTable(rows: SheetRow[], encoding: string | null): Spreadsheet {
  const headerIndex = findHeaderIndex(rows);
  const headerCells = rows[headerIndex]?.cells;
  const bodyRows = rows.slice(headerIndex + 1);
  const rowCellCount = Math.max(headerCells?.length ?? 0, getMedianCellCount(bodyRows));
  const headers =
    headerCells?.slice(0, headerCells.findLastIndex(hasValue) + 1) ??
    Array<string>(rowCellCount).fill('');
  if (headers.length > MAX_COLUMN_COUNT) {
    throw new ApiError('file_too_large', `file has more than ${MAX_COLUMN_COUNT} columns`);
  }

  const dataRows = bodyRows.filter((row) => isDataRow(row, headers));
  if (dataRows.length === 0) throw new ApiError('file_empty', 'file has no data rows');
  return { encoding, headers, rowCellCount, rows: dataRows };
}

export function getMedianCellCount(rows: SheetRow[]): number {
  const cellCounts = rows.map((row) => row.cells.length).sort((first, second) => first - second);
  return cellCounts[Math.floor((cellCounts.length - 1) / 2)] ?? 0;
}

/** A header precedes the first row that has a code. */
function listHeaderCandidates(rows: SheetRow[]): SheetRow[] {
  const leadingRows = rows.slice(0, MAX_HEADER_SEARCH_ROW_COUNT);
  const firstCodeIndex = leadingRows.findIndex((row) => row.cells.some(isLongCode));
  return firstCodeIndex === -1 ? leadingRows : leadingRows.slice(0, firstCodeIndex);
}

/** Returns the row with the most known headers, or else the most values. −1 means no header. */
function findHeaderIndex(rows: SheetRow[]): number {
  const scores = listHeaderCandidates(rows).map(
    ({ cells }) => countKnownHeaders(cells) * MAX_COLUMN_COUNT + cells.filter(hasValue).length,
  );
  return scores.indexOf(Math.max(...scores));
}

function isDataRow({ cells }: SheetRow, headers: string[]): boolean {
  const isRepeatedHeader = headers.every((header, index) => header === cells[index]);
  return !isRepeatedHeader && !isTotalsRow(cells);
}

/** A totals row has its label and otherwise only numbers. */
function isTotalsRow(cells: string[]): boolean {
  if (!cells.some((cell) => TOTAL_LABEL_PATTERN.test(cell))) return false;
  return cells.filter((cell) => hasValue(cell) && !isPossibleSum(cell)).length === 1;
}

/** A sum of 13-digit codes has at least 14 digits. */
function isPossibleSum(cell: string): boolean {
  if (/^[1-9]\d{13,}$/.test(cell)) return true;
  return !isLongCode(cell) && parseNumberCell(cell, '.') !== 'invalid_number';
}
