import { isReceivable, type Mutation } from '@spineout/logic';
import { calculateExcessQty, type ReceiptDraft } from './receipt-draft';

export type ReceiptInsert = Extract<Mutation, { table: 'receipts' }>;

interface DeliveryDetails {
  invoiceNumber: string | null;
  supplierId: string | null;
}

/** Returns false if the draft has no order, or if its order was closed after scanning began. */
export function hasReceivableOrder({ order }: Pick<ReceiptDraft, 'order'>): boolean {
  return order !== null && isReceivable(order.status);
}

/** Returns null if nothing is scanned. */
export function buildReceiptMutation(
  draft: ReceiptDraft,
  details?: DeliveryDetails,
): ReceiptInsert | null {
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
