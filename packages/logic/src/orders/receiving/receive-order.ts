import type { PurchaseOrder } from '../../entities/purchase-order';
import { requireRow } from '../../mutations/guards';
import type { MutationContext } from '../../mutations/mutation-context';
import { MutationError } from '../../mutations/mutation-error';
import { requireProduct } from '../../products/product-lookup';
import { calculateOutstandingQty, isReceivable } from '../purchase-orders/rules';
import type { ReceiptPayload, ReceiptPayloadLine } from './receipt-payload';

/** Adds the quantities of `receipt` to the lines of `order` and advances its status. */
export async function receiveOrder(
  context: MutationContext,
  order: PurchaseOrder,
  receipt: ReceiptPayload,
): Promise<void> {
  if (!isReceivable(order.status)) {
    const isClosed = order.status === 'closed' || order.status === 'cancelled';
    throw new MutationError(
      isClosed ? 'order_closed' : 'invalid_transition',
      `purchase order ${order.id} with status ${order.status} cannot be received`,
    );
  }

  for (const receiptLine of receipt.lines) {
    const excessQty = await receiveLine(context, order, receiptLine);
    if (excessQty > 0 && !receipt.allowOverReceipt) {
      throw new MutationError(
        'over_receipt',
        `qtyReceived of product ${receiptLine.productId} exceeds qtyOrdered by ${excessQty}`,
      );
    }
  }

  const lines = await context.unitOfWork.findRows('purchase_lines', 'poId', order.id);
  const isComplete = lines.every((line) => calculateOutstandingQty(line) === 0);
  const status = isComplete ? 'received' : 'partly_received';
  context.unitOfWork.putRow('purchase_orders', { ...order, status });
}

/** Returns the received quantity minus the ordered quantity. */
async function receiveLine(
  context: MutationContext,
  order: PurchaseOrder,
  { productId, purchaseLineId, qty, previousQtyReceived }: ReceiptPayloadLine,
): Promise<number> {
  if (purchaseLineId === null) return qty;

  const line = await requireRow(context, 'purchase_lines', purchaseLineId);
  const product = await requireProduct(context, productId);
  if (line.poId !== order.id || line.productId !== product.id) {
    throw new MutationError(
      'invalid_item',
      `payload.lines: line ${line.id} is not for order ${order.id} and product ${product.id}`,
    );
  }
  if (line.qtyReceived !== previousQtyReceived) {
    throw new MutationError(
      'receipt_conflict',
      `previousQtyReceived is ${previousQtyReceived}, qtyReceived is ${line.qtyReceived}`,
    );
  }

  const qtyReceived = line.qtyReceived + qty;
  context.unitOfWork.putRow('purchase_lines', { ...line, qtyReceived });
  return qtyReceived - line.qtyOrdered;
}
