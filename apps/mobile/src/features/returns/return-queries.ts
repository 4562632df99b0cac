import {
  calculateAvailableQty,
  findCitedReceipt,
  type Product,
  type Receipt,
  type ReturnLine,
  type Supplier,
  type SupplierReturn,
} from '@spineout/logic';
import type { LocalTableName, SqlExecutor } from '@/database/local-database';
import { selectRowById } from '@/database/row-reader';
import { IN_JSON_ARRAY, selectAll } from '@/database/sql';
import { groupBy } from '@/features/orders/group-by';
import { LINE_PRODUCT_COLUMNS, type LineProduct } from '@/features/orders/line-product';
import { sumBy } from '@/features/orders/quantities';

export type ReturnLineDetail = ReturnLine &
  LineProduct &
  Pick<Product, 'location' | 'onHand' | 'reserved'>;

export interface CitedReceipt extends Pick<Receipt, 'supplierId' | 'invoiceNumber' | 'occurredAt'> {
  productId: string;
  unitCost: number;
}

export interface ReturnSummary extends SupplierReturn {
  supplierName: string;
  lines: ReturnLineDetail[];
}

export interface ReturnDetail extends SupplierReturn {
  supplier: Supplier;
  lines: ReturnLineDetail[];
  receiptsByProductId: Partial<Record<string, CitedReceipt>>;
}

export const RETURN_QUERY_TABLES: LocalTableName[] = [
  'supplier_returns',
  'return_lines',
  'suppliers',
  'products',
  'receipts',
];

export async function findReturn(
  executor: SqlExecutor,
  returnId: string,
): Promise<ReturnDetail | null> {
  const supplierReturn = await selectRowById(executor, 'supplier_returns', returnId);
  if (!supplierReturn) return null;
  const supplier = await selectRowById(executor, 'suppliers', supplierReturn.supplierId);
  if (!supplier) return null;

  const lines = await listReturnLines(executor, returnId);
  const productIds = lines.map((line) => line.productId);
  const receiptsByProductId = await findCitedReceipts(executor, supplierReturn, productIds);
  return { ...supplierReturn, supplier, lines, receiptsByProductId };
}

/** Lists drafts first, then returns that await credit, then the rest. */
export async function listReturns(executor: SqlExecutor, limit: number): Promise<ReturnSummary[]> {
  const rows = await selectAll<Omit<ReturnSummary, 'lines'>>(
    executor,
    `SELECT supplier_returns.*, name AS supplierName
     FROM supplier_returns JOIN suppliers ON suppliers.id = supplierId
     ORDER BY status = 'draft' DESC, status = 'confirmed' DESC, createdAt DESC LIMIT ?`,
    [limit],
  );
  const summaries: ReturnSummary[] = [];
  for (const row of rows)
    summaries.push({ ...row, lines: await listReturnLines(executor, row.id) });
  return summaries;
}

export async function findCitedReceipts(
  executor: SqlExecutor,
  supplierReturn: Pick<SupplierReturn, 'supplierId' | 'confirmedAt'>,
  productIds: string[],
): Promise<Partial<Record<string, CitedReceipt>>> {
  const receipts = await selectAll<CitedReceipt>(
    executor,
    `SELECT productId, unitCost, supplierId, invoiceNumber, occurredAt
     FROM receipt_lines JOIN receipts ON receipts.id = receiptId WHERE productId ${IN_JSON_ARRAY}`,
    [JSON.stringify(productIds)],
  );
  const citedReceipts = groupBy(receipts, (receipt) => receipt.productId).flatMap(
    (group) => findCitedReceipt(supplierReturn, group) ?? [],
  );
  return Object.fromEntries(citedReceipts.map((receipt) => [receipt.productId, receipt]));
}

/** Returns the products whose lines together exceed their available copies. */
export function listUnavailableProductIds(lines: ReturnLineDetail[]): string[] {
  return groupBy(lines, (line) => line.productId)
    .filter((group) => sumBy(group, (line) => line.qty) > calculateAvailableQty(group[0]))
    .map(([line]) => line.productId);
}

/** Sorts by location and title, the order in which the copies are pulled from the shelves. */
function listReturnLines(executor: SqlExecutor, returnId: string): Promise<ReturnLineDetail[]> {
  return selectAll(
    executor,
    `SELECT line.*, ${LINE_PRODUCT_COLUMNS}, location, onHand, reserved
     FROM return_lines AS line JOIN products AS product ON product.id = line.productId
     WHERE returnId = ? ORDER BY location IS NULL, locationKey, searchText, line.id`,
    [returnId],
  );
}
