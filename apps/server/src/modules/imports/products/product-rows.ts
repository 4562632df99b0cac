import {
  formatScaledInteger,
  getCurrencyDecimalPlaces,
  isIsbn,
  MAX_PRICE,
  MAX_STOCK_QTY,
  RATE_SCALE,
  trimDecimalZeros,
  type Product,
  type ProductKind,
  type Store,
  type ValidProductCode,
} from '@spineout/logic';
import type { Field } from '../../../spreadsheet/columns';
import { FieldReader, listFieldCells, parseText } from '../../../spreadsheet/field-reader';
import { detectDecimalSeparator, NUMBER_DECIMAL_PLACES } from '../../../spreadsheet/number-cells';
import { RowError } from '../../../spreadsheet/row-error';
import type { SheetRow, Spreadsheet } from '../../../spreadsheet/spreadsheet';
import { detectSheetSeparator, parseRows, resolveMapping } from '../file-report';
import { PRODUCT_FIELDS, type FileReport, type ProductOptions } from '../schemas';

type ImportedField =
  | 'kind'
  | 'sku'
  | 'title'
  | 'author'
  | 'publisher'
  | 'category'
  | 'location'
  | 'notes'
  | 'retailPrice'
  | 'costPrice'
  | 'taxRate'
  | 'reorderLevel';

export interface ProductRow {
  source: SheetRow;
  code: ValidProductCode | undefined;
  hasIsbn: boolean;
  isAuthorShortened: boolean;
  /** Null for an empty cell. `retailPrice` is the file's, which may include tax. */
  values: { [Name in ImportedField]: Product[Name] | null };
  onHand: number | null;
  supplierName: string | null;
}

const NUMBER_FIELDS: Field[] = ['retailPrice', 'costPrice', 'taxRate', 'onHand', 'reorderLevel'];
// Square and Shopify give these names to the only variation of an item.
const DEFAULT_VARIATION_PATTERN = /^(regular|default title)$/i;

export function createProductReader(
  sheet: Spreadsheet,
  options: ProductOptions,
  store: Store,
): FieldReader {
  const mapping = resolveMapping(sheet, PRODUCT_FIELDS, options);
  const decimalPlaces = getCurrencyDecimalPlaces(store.currency);
  const decimalSeparator =
    options.decimalSeparator ??
    detectSheetSeparator(sheet, mapping, NUMBER_FIELDS) ??
    detectDecimalSeparator(
      listFieldCells(sheet, mapping, ['retailPrice', 'costPrice']),
      decimalPlaces,
    );
  return new FieldReader(sheet, mapping, decimalSeparator);
}

export function parseProductRows(
  reader: FieldReader,
  report: FileReport,
  store: Store,
): ProductRow[] {
  const decimalPlaces = getCurrencyDecimalPlaces(store.currency);
  // Shopify and Loyverse describe an item once. Its further variations only repeat the handle.
  const itemRowsByHandle = new Map<string, SheetRow>();

  return parseRows(reader, report, (row) => {
    const [handle] = reader.getCells(row, 'handle');
    if (handle === undefined) return parseProductRow(reader, row, row, decimalPlaces);

    const hasCell = (field: Field): boolean => reader.getCells(row, field).length > 0;
    const isImageRow = !(['title', 'variation', 'sku', 'code'] as const).some(hasCell);
    if (isImageRow) return null;
    if (hasCell('title')) itemRowsByHandle.set(handle, row);
    return parseProductRow(reader, row, itemRowsByHandle.get(handle) ?? row, decimalPlaces);
  });
}

function parseProductRow(
  reader: FieldReader,
  row: SheetRow,
  itemRow: SheetRow,
  decimalPlaces: number,
): ProductRow {
  const { codes, error } = reader.readCodes(row);
  if (error) throw error;

  const readItemText = (field: Field): string | null => reader.readText(itemRow, field);
  const { author, isAuthorShortened } = reader.readAuthor(itemRow);
  const priceRange = { decimalPlaces, max: MAX_PRICE };
  return {
    source: row,
    code: codes[0],
    hasIsbn: codes.some(({ code }) => isIsbn(code)),
    isAuthorShortened,
    values: {
      kind: parseKind(reader.readText(row, 'kind')),
      sku: reader.readSku(row),
      title: appendVariations(readItemText('title'), reader.getCells(row, 'variation')),
      author,
      publisher: readItemText('publisher'),
      category: readItemText('category'),
      location: reader.readText(row, 'location'),
      notes: reader.readText(row, 'notes'),
      retailPrice: reader.readNumber(row, 'retailPrice', priceRange),
      // A cost is often an average or a discounted price, with more decimals than the currency.
      costPrice: reader.readNumber(row, 'costPrice', { ...priceRange, isRounded: true }),
      taxRate: readTaxRate(reader, row),
      reorderLevel: reader.readNumber(row, 'reorderLevel', { max: MAX_STOCK_QTY }),
    },
    onHand: reader.readNumber(row, 'onHand', { min: -MAX_STOCK_QTY, max: MAX_STOCK_QTY }),
    supplierName: readItemText('supplier'),
  };
}

function appendVariations(title: string | null, variationCells: string[]): string | null {
  const names = new Set(variationCells.flatMap((cell) => cell.split(', ')));
  const variations = [...names].filter((name) => !DEFAULT_VARIATION_PATTERN.test(name));
  if (title === null || variations.length === 0) return title;
  return parseText(`${title} (${variations.join(', ')})`, 'title');
}

function parseKind(value: string | null): ProductKind | null {
  if (value === null) return null;
  if (/^(books?|書籍|本)$/i.test(value)) return 'book';
  if (/^(merchandise|merch|雑貨)$/i.test(value)) return 'merchandise';
  throw new RowError('invalid_kind', { field: 'kind', value });
}

/** "10%" and "10" are percentages. "0.1" is a fraction, which is how XLSX stores a percentage. */
function readTaxRate(reader: FieldReader, row: SheetRow): string | null {
  const range = { decimalPlaces: NUMBER_DECIMAL_PLACES, max: 100 * RATE_SCALE };
  const millionths = reader.readNumber(row, 'taxRate', range);
  if (millionths === null) return null;

  const hasPercentSign = reader.getCells(row, 'taxRate').some((cell) => /[%％]/.test(cell));
  const isPercentage = hasPercentSign || millionths >= RATE_SCALE;
  const scaledRate = isPercentage ? Math.round(millionths / 100) : millionths;
  return trimDecimalZeros(formatScaledInteger(scaledRate, NUMBER_DECIMAL_PLACES));
}
