import type { Receipt } from '../../entities/receipt';
import { defineHandler } from '../../mutations/define-handler';
import { deriveId } from '../../mutations/derive-id';
import { requireRow, requireUnusedId } from '../../mutations/guards';
import { resolveOccurredAt, type MutationContext } from '../../mutations/mutation-context';
import { requireProduct } from '../../products/product-lookup';
import { postStockMovement } from '../../stock/stock-ledger';
import {
  preloadReservationRows,
  reserveForLinkedLine,
  reserveForUncoveredLines,
} from '../customer-orders/reservations';
import { receiptPayloadSchema, type ReceiptPayloadLine } from './receipt-payload';
import { receiveOrder } from './receive-order';

export const insertReceipt = defineHandler({
  table: 'receipts',
  op: 'insert',
  payloadSchema: receiptPayloadSchema,

  async preload(unitOfWork, payloads) {
    const productIds = payloads.flatMap(({ lines }) => lines.map((line) => line.productId));
    const purchaseOrderIds = payloads.flatMap((payload) => payload.poId ?? []);
    await unitOfWork.preloadRows('products', 'id', productIds);
    await unitOfWork.preloadRows('purchase_lines', 'poId', purchaseOrderIds);
    await preloadReservationRows(unitOfWork, productIds);
  },

  async apply(context, payload) {
    await requireUnusedId(context, 'receipts', payload.id);
    const order = payload.poId ? await requireRow(context, 'purchase_orders', payload.poId) : null;
    if (order) await receiveOrder(context, order, payload);

    // The copies have arrived, so a supplier that was deleted meanwhile does not reject them.
    const supplierId = order?.supplierId ?? payload.supplierId;
    const supplier = supplierId ? await context.unitOfWork.findRow('suppliers', supplierId) : null;
    const receipt: Receipt = {
      id: payload.id,
      poId: payload.poId,
      supplierId: supplier?.id ?? null,
      invoiceNumber: payload.invoiceNumber,
      memberId: context.actor.id,
      occurredAt: resolveOccurredAt(context, payload.occurredAt),
      createdAt: context.createdAt,
    };
    context.unitOfWork.putRow('receipts', receipt);

    for (const [index, line] of payload.lines.entries())
      await postLine(context, receipt, line, index);
    // A second pass, so that every linked line is reserved before any other line.
    for (const line of payload.lines) {
      const product = await requireProduct(context, line.productId);
      await reserveForUncoveredLines(context, product.id);
    }
  },
});

/** Stores a receipt line and its stock movement, which share one id. */
async function postLine(
  context: MutationContext,
  receipt: Receipt,
  { productId, purchaseLineId, qty, unitCost }: ReceiptPayloadLine,
  index: number,
): Promise<void> {
  const id = deriveId('receipt_line', receipt.id, String(index));
  const product = await requireProduct(context, productId);
  const purchaseLine = purchaseLineId
    ? await requireRow(context, 'purchase_lines', purchaseLineId)
    : null;

  context.unitOfWork.putRow('receipt_lines', {
    id,
    receiptId: receipt.id,
    productId: product.id,
    purchaseLineId,
    qty,
    unitCost: unitCost ?? purchaseLine?.unitCost ?? product.costPrice,
  });
  await postStockMovement(context, {
    id,
    productId: product.id,
    delta: qty,
    reason: 'receive',
    refId: receipt.poId ?? receipt.id,
    note: null,
    occurredAt: receipt.occurredAt,
  });
  if (purchaseLine?.customerOrderLineId) {
    await reserveForLinkedLine(context, purchaseLine.customerOrderLineId, qty);
  }
}
