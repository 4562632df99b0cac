import { MAX_LINE_QTY, type ValidProductCode } from '@spineout/logic';
import { hasColumn } from '../../../spreadsheet/columns';
import {
  detectDateOrder,
  parseDate,
  parseTime,
  splitDateCell,
  type DateOrder,
} from '../../../spreadsheet/date-cells';
import { FieldReader } from '../../../spreadsheet/field-reader';
import { RowError } from '../../../spreadsheet/row-error';
import { hasValue, type SheetRow, type Spreadsheet } from '../../../spreadsheet/spreadsheet';
import { createFileReport, parseRows, resolveMapping } from '../file-report';
import { detectDecimalSeparator } from '../../../spreadsheet/number-cells';
import { SALE_FIELDS, type FileReport, type MissingInputCode, type SalesOptions } from '../schemas';
import type { StoreCalendar } from './store-calendar';

export interface SaleRow {
  source: SheetRow;
  codes: ValidProductCode[];
  /** Set if the row's code is invalid. The row may still match by `sku`. */
  codeError: RowError | undefined;
  sku: string | null;
  transaction: string | null;
  /** Negative for a refund, and 0 for a voided row. */
  qty: number;
  /** In the store's time zone. */
  saleDate: string;
  /** Null if the row has no time of day. */
  soldAt: string | null;
}

export interface SalesFile {
  reader: FieldReader;
  rows: SaleRow[];
  fileReport: FileReport & { hasDates: boolean; dateOrder: DateOrder | null };
}

const REFUND_PATTERN = /^(refund|return|返品|返金)$/i;
const VOID_PATTERN = /^(void|voided|cancell?ed|取消)$/i;
const QTY_RANGE = { min: -MAX_LINE_QTY, max: MAX_LINE_QTY };
const MAX_DETECTION_SAMPLE_COUNT = 1_000;

export function parseSalesFile(
  sheet: Spreadsheet,
  options: SalesOptions,
  calendar: StoreCalendar,
  now: string,
): SalesFile {
  const reader = createSalesReader(sheet, options);
  const today = calendar.getDate(now);
  const dateTexts = [
    ...new Set(sheet.rows.map((row) => readDateParts(reader, row).dateText)),
  ].filter(hasValue);
  const hasDates = dateTexts.length > 0;
  const dateOrder =
    options.dateOrder ?? detectDateOrder(dateTexts.slice(0, MAX_DETECTION_SAMPLE_COUNT), today);

  let missingInput = findMissingColumn(reader, options);
  if (!hasDates && options.saleDate === undefined) missingInput ??= 'sale_date_required';
  if (dateOrder === null) missingInput ??= 'date_order_required';
  const fileReport = { ...createFileReport(reader, missingInput), hasDates, dateOrder };

  const datesByText = new Map(
    dateTexts.map((text) => [text, dateOrder && parseDate(text, dateOrder)]),
  );
  if (!hasDates && options.saleDate) datesByText.set('', parseDate(options.saleDate, 'year_first'));

  const rows = parseRows(reader, fileReport, (row): SaleRow => {
    const { dateText, timeText } = readDateParts(reader, row);
    const date = datesByText.get(dateText);
    if (date === undefined) throw new RowError('missing_value', { field: 'date' });
    if (date === null) throw new RowError('invalid_date', { field: 'date', value: dateText });
    const { saleDate, soldAt } = resolveSaleTime(calendar, date, timeText);
    if (saleDate > today)
      throw new RowError('future_date', { field: 'date', value: dateText || date });

    const { codes, error: codeError } = reader.readCodes(row);
    return {
      source: row,
      codes,
      codeError,
      sku: reader.readSku(row),
      // Saving a file in a spreadsheet program drops the leading zeros of a receipt number.
      transaction: reader.readText(row, 'transaction')?.replace(/^'?0*(?=\d+$)/, '') ?? null,
      qty: readQty(reader, row),
      saleDate,
      soldAt,
    };
  });
  return { reader, rows, fileReport };
}

function createSalesReader(sheet: Spreadsheet, options: SalesOptions): FieldReader {
  // Some tills write one copy as 1.000. The file's amount columns show the decimal separator.
  const sampleCells = sheet.rows.slice(0, MAX_DETECTION_SAMPLE_COUNT).flatMap((row) => row.cells);
  const amountCells = sampleCells.filter((cell) => /^\D*\d+[.,]\d\d\D*$/.test(cell));
  const decimalSeparator = options.decimalSeparator ?? detectDecimalSeparator(amountCells);
  return new FieldReader(sheet, resolveMapping(sheet, SALE_FIELDS, options), decimalSeparator);
}

function findMissingColumn(
  { sheet, mapping }: FieldReader,
  options: SalesOptions,
): MissingInputCode | null {
  if (!hasColumn(mapping, 'code', 'sku')) return 'columns_required';
  // Without a quantity each row is one copy, but an unrecognized column may hold the quantity.
  const hasUnmappedColumn = new Set(Object.values(mapping).flat()).size < sheet.headers.length;
  const isQtyDecided = hasColumn(mapping, 'soldQty') || options.mapping?.soldQty !== undefined;
  return hasUnmappedColumn && !isQtyDecided ? 'quantity_column_required' : null;
}

/** Either column may hold both the date and the time. */
function readDateParts(reader: FieldReader, row: SheetRow): ReturnType<typeof splitDateCell> {
  const dateParts = splitDateCell(reader.getCells(row, 'date')[0] ?? '');
  const [timeCell = ''] = reader.getCells(row, 'time');
  const timeParts = splitDateCell(timeCell);
  if (dateParts.dateText === '') return timeParts;
  return {
    dateText: dateParts.dateText,
    timeText: timeParts.timeText || timeCell || dateParts.timeText,
  };
}

function resolveSaleTime(
  calendar: StoreCalendar,
  date: string,
  timeText: string,
): Pick<SaleRow, 'saleDate' | 'soldAt'> {
  const isoTime = parseTime(timeText);
  // A spreadsheet shows a date that has no time as midnight.
  if (timeText === '' || isoTime === '00:00:00') return { saleDate: date, soldAt: null };

  const soldAt = isoTime && calendar.getTimestamp(date, isoTime);
  if (!soldAt) throw new RowError('invalid_date', { field: 'time', value: timeText });
  const { start, end } = calendar.getDay(date);
  return { saleDate: soldAt >= start && soldAt <= end ? date : calendar.getDate(soldAt), soldAt };
}

function readQty(reader: FieldReader, row: SheetRow): number {
  const eventTypes = reader.getCells(row, 'eventType');
  if (eventTypes.some((eventType) => VOID_PATTERN.test(eventType))) return 0;

  const qty = hasColumn(reader.mapping, 'soldQty')
    ? reader.readNumber(row, 'soldQty', QTY_RANGE)
    : 1;
  if (qty === null) throw new RowError('missing_value', { field: 'soldQty' });
  if (eventTypes.some((eventType) => REFUND_PATTERN.test(eventType))) return -Math.abs(qty);
  return qty - Math.abs(reader.readNumber(row, 'refundedQty', QTY_RANGE) ?? 0);
}
