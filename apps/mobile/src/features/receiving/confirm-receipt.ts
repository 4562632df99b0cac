import { isAwaitingDelivery, type Mutation } from '@spineout/logic';
import type { SqlExecutor } from '@/database/local-database';
import { selectRows } from '@/database/row-reader';
import type { Session } from '@/state/session';
import { calculateExcessQty, type ReceiptDraft } from './receipt-draft';
import { deleteDraftScans } from './receipt-scans';

export interface DeliveryDetails {
  invoiceNumber: string | null;
  supplierId: string | null;
}

/** Returns false if the draft has no order, or if its order was closed after scanning began. */
export function hasReceivableOrder({ order }: Pick<ReceiptDraft, 'order'>): boolean {
  return order !== null && (isAwaitingDelivery(order.status) || order.status === 'received');
}

/** Returns null if nothing is scanned. */
export function buildReceiptMutation(
  draft: ReceiptDraft,
  details?: DeliveryDetails,
): Mutation | null {
  const scannedLines = draft.lines.filter((line) => line.scannedQty > 0);
  if (!draft.firstScan || scannedLines.length === 0) return null;

  const hasOrder = hasReceivableOrder(draft);
  return {
    table: 'receipts',
    op: 'insert',
    payload: {
      ...details,
      id: draft.firstScan.receiptId,
      poId: hasOrder ? draft.orderId : null,
      occurredAt: draft.firstScan.scannedAt,
      allowOverReceipt: scannedLines.some((line) => calculateExcessQty(line) > 0),
      lines: scannedLines.map((line) => ({
        productId: line.productId,
        purchaseLineId: hasOrder ? line.purchaseLineId : null,
        qty: line.scannedQty,
        previousQtyReceived: line.qtyReceived,
        unitCost: line.unitCost,
      })),
    },
  };
}

/** Posts `draft` to stock and returns the ids of the customer orders that became ready. */
export async function confirmReceipt(
  { database, executeMutations }: Pick<Session, 'database' | 'executeMutations'>,
  draft: ReceiptDraft,
  details: DeliveryDetails,
): Promise<string[]> {
  const mutation = buildReceiptMutation(draft, details);
  if (!mutation) return [];

  const previousIds = await database.read(listReadyOrderIds);
  await executeMutations([mutation]);
  const readyIds = await database.read(listReadyOrderIds);
  await deleteDraftScans(database, draft.orderId);
  return readyIds.filter((id) => !previousIds.includes(id));
}

async function listReadyOrderIds(executor: SqlExecutor): Promise<string[]> {
  const orders = await selectRows(executor, 'customer_orders', "WHERE status = 'ready'");
  return orders.map((order) => order.id);
}
