import {
  buildFieldUpdate,
  calculateAvailableQty,
  proposeUnitCost,
  type Mutation,
  type Product,
  type ReturnLine,
  type Supplier,
  type SupplierReturn,
} from '@spineout/logic';
import { v7 as uuidV7 } from 'uuid';
import type { SqlExecutor } from '@/database/local-database';
import { selectRowById, selectRows } from '@/database/row-reader';
import { clampLineQty } from '@/features/orders/quantities';
import type { LineRemoval } from '@/features/orders/useLineRemoval';
import { findCitedReceipts, type ReturnDetail, type ReturnLineDetail } from './return-queries';

export type ReturnableProduct = Pick<
  Product,
  'id' | 'costPrice' | 'retailPrice' | 'onHand' | 'reserved'
>;
type DraftReturn = Pick<ReturnDetail, 'id' | 'supplier'>;

export function buildReturnInsert(id: string, supplierId: string): Mutation {
  return { table: 'supplier_returns', op: 'insert', payload: { id, supplierId } };
}

export function buildReturnUpdate(
  supplierReturn: SupplierReturn,
  values: Partial<Pick<SupplierReturn, 'status' | 'reference'>>,
): Mutation {
  return {
    table: 'supplier_returns',
    op: 'update',
    payload: buildFieldUpdate(supplierReturn, values),
  };
}

export function buildReturnConfirmation(returnId: string, lines: readonly ReturnLine[]): Mutation {
  const expectedLines = lines.map(({ id, qty }) => ({ id, qty }));
  return { table: 'return_confirmations', op: 'insert', payload: { returnId, expectedLines } };
}

export function buildReturnLineUpdate(
  line: ReturnLine,
  values: Partial<Pick<ReturnLine, 'qty' | 'unitCost'>>,
): Mutation {
  return { table: 'return_lines', op: 'update', payload: buildFieldUpdate(line, values) };
}

export function buildReturnLineRemoval(line: ReturnLineDetail): LineRemoval {
  return {
    title: line.title,
    removal: { table: 'return_lines', op: 'delete', payload: { id: line.id } },
    restoration: [buildLineInsert(line)],
  };
}

export async function buildReturnLineStep(
  executor: SqlExecutor,
  lineId: string,
  delta: number,
): Promise<Mutation[]> {
  const line = await selectRowById(executor, 'return_lines', lineId);
  return line ? [buildReturnLineUpdate(line, { qty: clampLineQty(line.qty + delta) })] : [];
}

/** Adds one copy of `product` to its line, or else adds a line. */
export async function buildReturnAddition(
  executor: SqlExecutor,
  draft: DraftReturn,
  product: ReturnableProduct,
): Promise<Mutation[]> {
  const [line] = await selectRows(
    executor,
    'return_lines',
    'WHERE returnId = ? AND productId = ?',
    [draft.id, product.id],
  );
  if (line) return buildReturnLineStep(executor, line.id, 1);
  return buildLineInserts(executor, draft, [{ product, qty: 1 }]);
}

/** Puts all available copies of `products` on the supplier's draft return, or on a new one. */
export async function buildBulkReturn(
  executor: SqlExecutor,
  supplier: Supplier,
  products: ReturnableProduct[],
): Promise<{ returnId: string; mutations: Mutation[] }> {
  const [draft] = await selectRows(
    executor,
    'supplier_returns',
    "WHERE supplierId = ? AND status = 'draft' ORDER BY createdAt DESC",
    [supplier.id],
  );
  const returnId = draft?.id ?? uuidV7();
  const lines = await selectRows(executor, 'return_lines', 'WHERE returnId = ?', [returnId]);
  const listedIds = new Set(lines.map((line) => line.productId));
  const requests = products
    .filter((product) => !listedIds.has(product.id))
    .map((product) => ({ product, qty: clampLineQty(calculateAvailableQty(product)) }));

  const mutations = await buildLineInserts(executor, { id: returnId, supplier }, requests);
  if (!draft) mutations.unshift(buildReturnInsert(returnId, supplier.id));
  return { returnId, mutations };
}

/** A supplier credits what it invoiced, so the cited receipt's cost takes precedence. */
async function buildLineInserts(
  executor: SqlExecutor,
  { id: returnId, supplier }: DraftReturn,
  requests: { product: ReturnableProduct; qty: number }[],
): Promise<Mutation[]> {
  const productIds = requests.map(({ product }) => product.id);
  const receipts = await findCitedReceipts(
    executor,
    { supplierId: supplier.id, confirmedAt: null },
    productIds,
  );
  return requests.map(({ product, qty }) => {
    const invoicedCost = receipts[product.id]?.unitCost ?? 0;
    const unitCost = invoicedCost > 0 ? invoicedCost : proposeUnitCost(product, supplier);
    return buildLineInsert({ returnId, productId: product.id, qty, unitCost });
  });
}

function buildLineInsert({
  returnId,
  productId,
  qty,
  unitCost,
}: Pick<ReturnLine, 'returnId' | 'productId' | 'qty' | 'unitCost'>): Mutation {
  const payload = { id: uuidV7(), returnId, productId, qty, unitCost };
  return { table: 'return_lines', op: 'insert', payload };
}
