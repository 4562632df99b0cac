import type { OutboxItem } from '@spineout/logic';
import { v7 as uuidV7 } from 'uuid';
import type { SqlExecutor } from '@/database/local-database';
import { findProductById } from '@/features/products/product-queries';
import { findPurchaseOrder } from '@/features/purchase-orders/purchase-order-queries';
import { hasReceivableOrder, type ReceiptInsert } from './confirm-receipt';

/**
 * Receives a rejected receipt's copies again: on top of its order's other receipts, or without an
 * order if that can no longer be received. Omits deleted products, and returns null if all are.
 */
export async function buildRepeatedReceipt(
  executor: SqlExecutor,
  { payload, createdAt }: Extract<OutboxItem, ReceiptInsert>,
): Promise<ReceiptInsert | null> {
  const storedOrder = payload.poId ? await findPurchaseOrder(executor, payload.poId) : null;
  const order = hasReceivableOrder({ order: storedOrder }) ? storedOrder : null;

  const lines: ReceiptInsert['payload']['lines'] = [];
  for (const line of payload.lines) {
    if (!(await findProductById(executor, line.productId))) continue;
    const purchaseLine = order?.lines.find(({ id }) => id === line.purchaseLineId);
    lines.push({
      ...line,
      purchaseLineId: purchaseLine?.id ?? null,
      previousQtyReceived: purchaseLine?.qtyReceived,
    });
  }
  if (lines.length === 0) return null;

  return {
    table: 'receipts',
    op: 'insert',
    payload: {
      ...payload,
      id: uuidV7(),
      poId: order?.id ?? null,
      lines,
      occurredAt: payload.occurredAt ?? createdAt,
      allowOverReceipt: true,
    },
  };
}
