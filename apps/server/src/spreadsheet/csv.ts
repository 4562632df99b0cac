import { MAX_IMPORT_ROW_COUNT } from '@spineout/logic';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { ApiError } from '../http/api-error';
import {
  createRow,
  createRowLimitError,
  MAX_HEADER_SEARCH_ROW_COUNT,
  type SheetRow,
  type Spreadsheet,
} from './spreadsheet';
import { extractTable, getMedianCellCount, scoreHeaders } from './table-layout';

const DELIMITERS = [',', '\t', ';', '|'];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 100;
// eslint-disable-next-line no-control-regex -- Control characters identify a binary file.
const OTHER_FORMAT_PATTERN = /^\s*(%PDF|<[?!a-z]|\{|\[\s*\{)|[\x01-\x08]/i;

/** Returns the csv-parse options for the delimiter that yields the most known headers. */
export function detectCsvOptions(text: string): Options {
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (OTHER_FORMAT_PATTERN.test(sample.slice(0, 1024))) {
    throw new ApiError('file_unsupported', 'file is not CSV, TSV or XLSX');
  }

  const candidates = DELIMITERS.map((delimiter) => {
    const options = {
      ...buildOptions(delimiter),
      to: SAMPLE_ROW_COUNT,
      skip_records_with_error: true,
    };
    const rows = parse(sample, options).flatMap(
      (record, index) => createRow(record, index + 1) ?? [],
    );
    return { delimiter, headerScore: scoreHeaders(rows), cellCount: getMedianCellCount(rows) };
  });
  const [best] = candidates.sort(
    (first, second) => second.headerScore - first.headerScore || second.cellCount - first.cellCount,
  );
  return buildOptions(best?.delimiter);
}

function buildOptions(delimiter: string | undefined): Options {
  return {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    // A space after the delimiter must not hide the opening quote of a cell.
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
  };
}

export function readCsv(text: string, encoding: string): Spreadsheet {
  const rows = parseRows(text);
  const sheet = extractTable(rows, encoding);
  const lastRow = sheet.rows.at(-1);
  const isUnterminated = lastRow === rows.at(-1) && !/[\r\n]/.test(text.slice(-1));
  if (isUnterminated && isOnlyLastRowShort(sheet)) {
    throw new ApiError('file_truncated', `file ends in the middle of row ${lastRow?.rowNumber}`);
  }
  return sheet;
}

function isOnlyLastRowShort({ headers, rows }: Spreadsheet): boolean {
  return rows.findIndex((row) => row.cells.length < headers.length) === rows.length - 1;
}

function parseRows(text: string): SheetRow[] {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  function collectRecord(record: string[]): null {
    const row = createRow(record, ++rowNumber);
    if (row) rows.push(row);
    if (rows.length > MAX_IMPORT_ROW_COUNT + MAX_HEADER_SEARCH_ROW_COUNT)
      throw createRowLimitError();
    return null;
  }

  try {
    parse(text, { ...detectCsvOptions(text), on_record: collectRecord });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ApiError('file_truncated', `row ${rowNumber + 1} is incomplete: ${error.code}`);
  }
  return rows;
}
