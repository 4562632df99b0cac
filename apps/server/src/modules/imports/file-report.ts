import { ApiError } from '../../http/api-error';
import { detectColumns, type ColumnMapping, type Field } from '../../spreadsheet/columns';
import { listFieldCells, type FieldReader } from '../../spreadsheet/field-reader';
import { detectDecimalSeparator, type DecimalSeparator } from '../../spreadsheet/number-cells';
import { RowError } from '../../spreadsheet/row-error';
import { hasValue, type SheetRow, type Spreadsheet } from '../../spreadsheet/spreadsheet';
import type { FileOptions, FileReport, MissingInputCode, ReportedRowError } from './schemas';

export const SAMPLE_ROW_COUNT = 3;
const LABEL_FIELDS: Field[] = ['title', 'code', 'sku'];
const MAX_EXCERPT_LENGTH = 120;

/** Returns the detected columns of `fields`, with the choices in `options` taking precedence. */
export function resolveMapping(
  sheet: Spreadsheet,
  fields: readonly Field[],
  options: FileOptions,
): ColumnMapping {
  const mapping = { ...detectColumns(sheet, fields), ...options.mapping };
  const maxIndex = Math.max(...Object.values(mapping).flat());
  if (maxIndex >= sheet.headers.length) {
    throw new ApiError(
      'invalid_request',
      `options.mapping: column index must be below ${sheet.headers.length}, received ${maxIndex}`,
    );
  }
  return mapping;
}

/** Returns the separator that the columns of `fields` show. Numeric XLSX cells have a point. */
export function detectSheetSeparator(
  sheet: Spreadsheet,
  mapping: ColumnMapping,
  fields: Field[],
): DecimalSeparator | null {
  const separator = detectDecimalSeparator(listFieldCells(sheet, mapping, fields));
  return separator ?? (sheet.encoding === null ? '.' : null);
}

export function createFileReport(
  reader: FieldReader,
  missingInput: MissingInputCode | null,
): FileReport {
  const { sheet, mapping, decimalSeparator } = reader;
  const columns = sheet.headers.map((header, index) => {
    const sampleValue = sheet.rows.find((row) => row.cells[index])?.cells[index] ?? '';
    return { header: getExcerpt(header), sampleValue: getExcerpt(sampleValue) };
  });
  const { encoding, rows } = sheet;
  return {
    encoding,
    decimalSeparator,
    columns,
    mapping,
    rowCount: rows.length,
    missingInput,
    rowErrors: [],
  };
}

/** Converts a caught `RowError` into its entry in the report, and rethrows any other error. */
export function describeRowError(
  reader: FieldReader,
  row: SheetRow,
  error: unknown,
): ReportedRowError {
  if (!(error instanceof RowError)) throw error;
  const labelCells = [
    ...LABEL_FIELDS.flatMap((field) => reader.getCells(row, field)),
    ...row.cells,
  ];
  const { value } = error.details;
  return {
    ...row,
    ...error.details,
    errorCode: error.code,
    label: getExcerpt(labelCells.find(hasValue) ?? ''),
    value: value && getExcerpt(value),
  };
}

/** Returns the result of `parseRow` for each valid row, and adds the other rows to `report`. */
export function parseRows<ParsedRow>(
  reader: FieldReader,
  report: FileReport,
  parseRow: (row: SheetRow) => ParsedRow | null,
): ParsedRow[] {
  if (report.missingInput !== null) return [];
  const parsedRows: ParsedRow[] = [];
  for (const row of reader.sheet.rows) {
    try {
      reader.validateCellCount(row);
      const parsedRow = parseRow(row);
      if (parsedRow !== null) parsedRows.push(parsedRow);
    } catch (error) {
      report.rowErrors.push(describeRowError(reader, row, error));
    }
  }
  return parsedRows;
}

function getExcerpt(cell: string): string {
  return cell.slice(0, MAX_EXCERPT_LENGTH);
}
