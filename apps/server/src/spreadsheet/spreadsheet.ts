import { MAX_IMPORT_ROW_COUNT } from '@spineout/logic';
import { ApiError } from '../http/api-error';

/** The header is among this many leading rows. The rows above it are titles. */
export const MAX_HEADER_SEARCH_ROW_COUNT = 30;
export const MAX_COLUMN_COUNT = 500;

/** A row with at least one value. */
export interface SheetRow {
  /** As a spreadsheet program shows it: from 1, counting the header and blank rows. */
  rowNumber: number;
  cells: string[];
}

export interface Spreadsheet {
  /** Null for an XLSX file. */
  encoding: string | null;
  /** Empty strings if the file has no header row. */
  headers: string[];
  /** The number of cells in a well-formed row, including trailing cells with no header. */
  rowCellCount: number;
  rows: SheetRow[];
}

export function hasValue(cell: string): boolean {
  return cell !== '';
}

/** Returns null for a blank `record`. */
export function createRow(record: string[], rowNumber: number): SheetRow | null {
  const cells = record.map((cell) => cell.trim());
  return cells.some(hasValue) ? { rowNumber, cells } : null;
}

export function createRowLimitError(): ApiError {
  return new ApiError('too_many_rows', `file has more than ${MAX_IMPORT_ROW_COUNT} rows`);
}
