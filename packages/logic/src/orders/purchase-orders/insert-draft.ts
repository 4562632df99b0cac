import type { PurchaseOrder } from '../../entities/purchase-order';
import { requireRow, requireUnusedId } from '../../mutations/guards';
import type { MutationContext } from '../../mutations/mutation-context';

export async function insertDraft(
  context: MutationContext,
  fields: Pick<PurchaseOrder, 'id' | 'supplierId' | 'note'>,
): Promise<void> {
  await requireUnusedId(context, 'purchase_orders', fields.id);
  await requireRow(context, 'suppliers', fields.supplierId);
  context.unitOfWork.putRow('purchase_orders', {
    ...fields,
    storeId: context.actor.storeId,
    number: null,
    status: 'draft',
    createdBy: context.actor.id,
    createdAt: context.createdAt,
    sentAt: null,
    updatedAt: context.createdAt,
  });
}
