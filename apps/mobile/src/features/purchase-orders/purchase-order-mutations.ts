import {
  buildFieldUpdate,
  type Mutation,
  MutationError,
  proposeUnitCost,
  type PurchaseLine,
  type PurchaseOrder,
} from '@spineout/logic';
import { v7 as uuidV7 } from 'uuid';
import type { SqlExecutor } from '@/database/local-database';
import { selectRowById, selectRows } from '@/database/row-reader';
import { clampLineQty } from '@/features/orders/quantities';
import type { LineRemoval } from '@/features/orders/useLineRemoval';
import { findProductById } from '@/features/products/product-queries';
import type { PurchaseLineDetail, PurchaseOrderDetail } from './purchase-order-queries';

/** Copies of one product to put on a purchase order. */
export interface PurchaseRequest {
  productId: string;
  qty: number;
  customerOrderLineId?: string;
}

type NewPurchaseLine = Pick<
  PurchaseLine,
  'poId' | 'productId' | 'qtyOrdered' | 'unitCost' | 'taxRate' | 'customerOrderLineId'
>;

export function buildDraftInsert(id: string, supplierId: string): Mutation {
  return { table: 'purchase_orders', op: 'insert', payload: { id, supplierId } };
}

export function buildPurchaseOrderUpdate(
  order: PurchaseOrder,
  values: Partial<Pick<PurchaseOrder, 'status' | 'supplierId' | 'note'>>,
): Mutation {
  return { table: 'purchase_orders', op: 'update', payload: buildFieldUpdate(order, values) };
}

export function buildPurchaseLineUpdate(
  line: PurchaseLine,
  values: Partial<Pick<PurchaseLine, 'qtyOrdered' | 'unitCost' | 'taxRate'>>,
): Mutation {
  return { table: 'purchase_lines', op: 'update', payload: buildFieldUpdate(line, values) };
}

export function buildPurchaseLineRemoval(line: PurchaseLineDetail): LineRemoval {
  return {
    title: line.title,
    removal: { table: 'purchase_lines', op: 'delete', payload: { id: line.id } },
    restoration: [buildLineInsert(line)],
  };
}

export async function buildPurchaseLineStep(
  executor: SqlExecutor,
  lineId: string,
  delta: number,
): Promise<Mutation[]> {
  const line = await selectRowById(executor, 'purchase_lines', lineId);
  if (!line) return [];
  return [buildPurchaseLineUpdate(line, { qtyOrdered: clampLineQty(line.qtyOrdered + delta) })];
}

/** Each request increases the line with the same product and customer link, or else adds one. */
export async function buildPurchaseAdditions(
  executor: SqlExecutor,
  order: Pick<PurchaseOrderDetail, 'id' | 'supplier'>,
  requests: readonly PurchaseRequest[],
): Promise<Mutation[]> {
  const mutations: Mutation[] = [];
  for (const { productId, qty, customerOrderLineId = null } of requests) {
    const product = await findProductById(executor, productId);
    if (!product) throw new MutationError('not_found', `products has no row with id ${productId}`);

    const [line] = await selectRows(
      executor,
      'purchase_lines',
      'WHERE poId = ? AND productId = ? AND customerOrderLineId IS ?',
      [order.id, product.id, customerOrderLineId],
    );
    mutations.push(
      line
        ? buildPurchaseLineUpdate(line, { qtyOrdered: clampLineQty(line.qtyOrdered + qty) })
        : buildLineInsert({
            poId: order.id,
            productId: product.id,
            qtyOrdered: qty,
            unitCost: proposeUnitCost(product, order.supplier),
            taxRate: product.taxRate,
            customerOrderLineId,
          }),
    );
  }
  return mutations;
}

/** Closes `order`. With `remainderSupplierId`, its outstanding copies move to a new draft. */
export function buildOrderClosure(order: PurchaseOrder, remainderSupplierId?: string): Mutation {
  const update = buildFieldUpdate(order, { status: 'closed' as const });
  return { table: 'purchase_orders', op: 'update', payload: { ...update, remainderSupplierId } };
}

function buildLineInsert(line: NewPurchaseLine): Mutation {
  const { poId, productId, qtyOrdered, unitCost, taxRate, customerOrderLineId } = line;
  return {
    table: 'purchase_lines',
    op: 'insert',
    payload: { id: uuidV7(), poId, productId, qtyOrdered, unitCost, taxRate, customerOrderLineId },
  };
}
