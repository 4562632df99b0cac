import { isLongCode } from './code-cells';
import { MAX_COLUMN_COUNT, type Spreadsheet } from './spreadsheet';

/**
 * The headers that tills and book lists use for each field, in order of preference. They match
 * without regard to case, width, spacing or punctuation. `*` matches a location name or a suffix.
 */
const HEADERS_BY_FIELD = {
  code: 'ISBN13|ISBN|ISBN10|EAN|EAN13|GTIN|UPC|JAN|Barcode|Barcodes|Variant Barcode|バーコード*|商品コード|JANコード|ISBN*|EAN*|UPC*|Code|Product code',
  sku: 'SKU|Variant SKU|Custom SKU|Lineitem sku|Product variant SKU|レジの商品番号',
  title:
    'Title|Item Name|Lineitem name|Book title|Product name|Product title|Name|Item|Product|商品名*|書名|書名・商品名|タイトル',
  variation: 'Variation Name|Option1 Value|Option2 Value|Option3 Value|Option Value*',
  handle: 'Handle',
  author: 'Author|Authors|Primary Author|Author name|著者|著者名',
  publisher: 'Publisher|Publisher name|出版社|出版社名',
  retailPrice:
    'Price|Retail price|Variant Price|RRP|List price|Selling price|Unit price|価格|本体価格|販売価格|商品単価|定価|Price*',
  costPrice:
    'Cost|Cost price|Default Unit Cost|Default Cost|Cost per item|Unit cost|原価|仕入価格|仕入単価',
  onHand:
    'Qty|Quantity|On hand|Qty on hand|Quantity on hand|Stock|Current Quantity*|In stock*|Variant Inventory Qty|Copies|在庫数|在庫',
  reorderLevel: 'Reorder Point|Reorder level|Stock Alert Count*|Low stock*|発注点',
  category: 'Category|Categories|Product category|Genre|カテゴリ|カテゴリー|ジャンル',
  location: 'Location|Shelf|棚',
  supplier: 'Supplier|Vendor|Default Vendor Name|仕入先',
  kind: 'Kind|書籍・雑貨',
  taxRate: 'Tax rate|VAT rate|税率',
  notes: 'Notes|Note|備考|メモ',
  soldQty:
    'Qty|Quantity|Lineitem quantity|Qty sold|Quantity sold|Items sold|Units sold|Net quantity|Sold|販売商品数|販売数|数量',
  refundedQty: 'Items refunded',
  date: 'Date|Created at|Sale date|Date/time|Day|Sold at|Timestamp|端末取引日時|取引日時|日付|販売日',
  time: 'Time|時刻',
  transaction:
    'Transaction ID|Receipt number|Transaction|Receipt|Order ID|Order number|取引ID|レシート番号',
  eventType: 'Event type|Receipt type|Transaction type|Type|Status|取引区分',
};

export type Field = keyof typeof HEADERS_BY_FIELD;

/** The column indexes of each field. A field that is not in the file has none. */
export type ColumnMapping = Partial<Record<Field, number[]>>;

const ALL_FIELDS = Object.keys(HEADERS_BY_FIELD) as Field[];
const MULTI_COLUMN_FIELDS: Field[] = ['code', 'variation', 'eventType'];
// A unit, location or annotation: "Price (USD)", "In stock [Main]", "【必須】商品名".
const BRACKETED_TEXT_PATTERN = /[([【][^)\]】]*[)\]】]/g;
const MAX_HEADER_LENGTH = 200;
const CODE_SAMPLE_ROW_COUNT = 50;

const headerKeysByField = new Map(
  ALL_FIELDS.map((field) => [
    field,
    HEADERS_BY_FIELD[field]
      .split('|')
      .map((header) => ({ key: getHeaderKey(header), isPrefix: header.endsWith('*') })),
  ]),
);

function getHeaderKey(header: string): string {
  return header
    .slice(0, MAX_HEADER_LENGTH)
    .normalize('NFKC')
    .toLowerCase()
    .replace(BRACKETED_TEXT_PATTERN, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function findFieldColumns(fileKeys: string[], field: Field): number[] {
  const columnIndexes = new Set<number>();
  for (const { key, isPrefix } of headerKeysByField.get(field) ?? []) {
    for (const [index, fileKey] of fileKeys.entries()) {
      if (isPrefix ? fileKey.startsWith(key) : fileKey === key) columnIndexes.add(index);
    }
  }
  return [...columnIndexes];
}

/** Returns the number of fields for which `cells` has a known header. */
export function countKnownHeaders(cells: string[]): number {
  const fileKeys = cells.slice(0, MAX_COLUMN_COUNT).map(getHeaderKey);
  return ALL_FIELDS.filter((field) => findFieldColumns(fileKeys, field).length > 0).length;
}

/** Maps `fields` by header. If no header names a code, a column of valid codes is used. */
export function detectColumns(sheet: Spreadsheet, fields: readonly Field[]): ColumnMapping {
  const fileKeys = sheet.headers.map(getHeaderKey);
  const mapping: ColumnMapping = {};
  for (const field of fields) {
    const indexes = findFieldColumns(fileKeys, field);
    mapping[field] = MULTI_COLUMN_FIELDS.includes(field) ? indexes : selectColumn(sheet, indexes);
  }
  if (!hasColumn(mapping, 'code')) {
    mapping.code = findCodeColumns(sheet).filter((index) => !mapping.sku?.includes(index));
  }
  return mapping;
}

export function hasColumn(mapping: ColumnMapping, ...fields: Field[]): boolean {
  return fields.some((field) => (mapping[field] ?? []).length > 0);
}

/** Returns the first of `indexes` whose column has a value, or else the first. */
function selectColumn({ rows }: Spreadsheet, indexes: number[]): number[] {
  const usedIndex = indexes.find((index) => rows.some((row) => row.cells[index]));
  return usedIndex === undefined ? indexes.slice(0, 1) : [usedIndex];
}

function findCodeColumns({ headers, rows }: Spreadsheet): number[] {
  const sampleRows = rows.slice(0, CODE_SAMPLE_ROW_COUNT);
  return [...headers.keys()].filter((index) => {
    const codeCount = sampleRows.filter((row) => isLongCode(row.cells[index] ?? '')).length;
    return codeCount >= sampleRows.length / 2;
  });
}
