import type { PurchaseOrder } from '../../entities/purchase-order';
import { deriveId } from '../../mutations/derive-id';
import { requireAdmin } from '../../mutations/guards';
import type { MutationContext } from '../../mutations/mutation-context';
import { MutationError } from '../../mutations/mutation-error';
import { deriveRemainderOrderId } from '../customer-orders/remainder';
import { insertDraft } from './insert-draft';
import { calculateOutstandingQty } from './rules';

/**
 * Copies the outstanding quantities of `order`, with their links, to a new draft. The ids are
 * derived, so two phones that close the same order create one draft.
 */
export async function insertRemainderDraft(
  context: MutationContext,
  order: PurchaseOrder,
  supplierId: string,
): Promise<void> {
  requireAdmin(context, 'reordering a remainder');
  const { unitOfWork } = context;
  const draftId = deriveRemainderOrderId(order.id);
  if (order.status === 'closed') {
    const draft = await unitOfWork.findRow('purchase_orders', draftId);
    if (draft?.supplierId === supplierId) return;
    throw new MutationError(
      'order_closed',
      `purchase order ${order.id} was closed without a draft for supplierId ${supplierId}`,
    );
  }

  await insertDraft(context, { id: draftId, supplierId, note: null });
  for (const line of await unitOfWork.findRows('purchase_lines', 'poId', order.id)) {
    const qtyOrdered = calculateOutstandingQty(line);
    if (qtyOrdered === 0) continue;
    unitOfWork.putRow('purchase_lines', {
      ...line,
      id: deriveId('remainder_line', line.id),
      poId: draftId,
      qtyOrdered,
      qtyReceived: 0,
      updatedAt: context.createdAt,
    });
  }
}
