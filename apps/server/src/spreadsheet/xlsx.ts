import { MAX_IMPORT_ROW_COUNT, MAX_IMPORT_UNPACKED_BYTE_COUNT } from '@spineout/logic';
import { text as readText } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import readXlsxFile from 'read-excel-file/node';
import yauzl from 'yauzl';
import { ApiError } from '../http/api-error';
import {
  createRow,
  createRowLimitError,
  MAX_HEADER_SEARCH_ROW_COUNT,
  type SheetRow,
  type Spreadsheet,
} from './spreadsheet';
import { extractTable, scoreHeaders } from './table-layout';

const MAX_CELL_COUNT = 10_000_000;
// The opening tag of a cell that has content, with its column letters and row number.
const CELL_TAG_PATTERN = /<(?:\w+:)?c\s[^<>]{0,200}?\br="([A-Z]+)(\d+)"[^<>]{0,200}(?<!\/)>/g;
// Spreadsheet programs keep 15 significant digits. Further digits are floating-point error.
const SIGNIFICANT_DIGIT_COUNT = 15;

export function isZipArchive(content: Buffer): boolean {
  return content.toString('latin1', 0, 4) === 'PK\x03\x04';
}

/** Reads the worksheet that has the most known headers. */
export async function readXlsx(content: Buffer): Promise<Spreadsheet> {
  const worksheets = (await readWorksheets(content)).filter((rows) => rows.length > 0);
  const scores = worksheets.map(scoreHeaders);
  return extractTable(worksheets[scores.indexOf(Math.max(...scores))] ?? [], null);
}

async function readWorksheets(content: Buffer): Promise<SheetRow[][]> {
  try {
    await validateArchive(content);
    return (await readXlsxFile(content)).map(({ data }) =>
      data.flatMap((values, index) => createRow(values.map(formatCell), index + 1) ?? []),
    );
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('file_truncated', `XLSX file is incomplete or damaged: ${String(error)}`);
  }
}

/** Enforces the limits before the XLSX library, which has none, allocates every cell. */
async function validateArchive(content: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(content);
  let unpackedByteCount = 0;
  let hasWorkbook = false;
  for await (const entry of archive.eachEntry()) {
    hasWorkbook ||= entry.fileName === 'xl/workbook.xml';
    unpackedByteCount += entry.uncompressedSize;
    if (unpackedByteCount > MAX_IMPORT_UNPACKED_BYTE_COUNT) {
      throw new ApiError(
        'file_too_large',
        `file unpacks to more than ${MAX_IMPORT_UNPACKED_BYTE_COUNT} bytes`,
      );
    }
    // Reading an entry fails if it is larger than its stated uncompressedSize.
    const stream = await archive.openReadStreamPromise(entry);
    if (entry.fileName.endsWith('.xml')) validateCellRange(await readText(stream));
    else await finished(stream.resume());
  }
  if (!hasWorkbook) throw new ApiError('file_unsupported', 'ZIP archive is not an XLSX workbook');
}

function validateCellRange(xml: string): void {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, columnLetters = '', rowNumber] of xml.matchAll(CELL_TAG_PATTERN)) {
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, parseColumnLetters(columnLetters));
  }
  if (rowCount > MAX_IMPORT_ROW_COUNT + MAX_HEADER_SEARCH_ROW_COUNT) throw createRowLimitError();
  if (rowCount * columnCount > MAX_CELL_COUNT) {
    throw new ApiError('file_too_large', `worksheet spans more than ${MAX_CELL_COUNT} cells`);
  }
}

/** Column A is 1 and column AA is 27. */
function parseColumnLetters(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters) columnNumber = columnNumber * 26 + parseInt(letter, 36) - 9;
  return columnNumber;
}

function formatCell(value: unknown): string {
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  if (value instanceof Date) return formatDateCell(value);
  return typeof value === 'string' || typeof value === 'boolean' ? String(value) : '';
}

/** The library returns a cell's wall-clock time as UTC. A time of day has a date before 1905. */
function formatDateCell(date: Date): string {
  const timestamp = new Date(Math.round(date.getTime() / 1000) * 1000).toISOString();
  const time = timestamp.slice(11, 19);
  if (date.getUTCFullYear() < 1905) return time;
  return time === '00:00:00' ? timestamp.slice(0, 10) : `${timestamp.slice(0, 10)} ${time}`;
}
