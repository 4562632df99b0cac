import { z } from 'zod';
import { idSchema } from '../entities/fields';
import { MAX_PAYLOAD_LINE_COUNT } from '../limits';
import { defineHandler } from '../mutations/define-handler';
import { deriveId } from '../mutations/derive-id';
import { requireAdmin, requireRow } from '../mutations/guards';
import type { MutationContext } from '../mutations/mutation-context';
import { MutationError } from '../mutations/mutation-error';
import { calculateAvailableQty } from '../orders/customer-orders/rules';
import { isReflectedInStockLevel, postStockMovement } from '../stock/stock-ledger';
import { requireDraftReturn } from './line-handlers';
import { returnLineSchema, type ReturnLine } from './tables';

/** Takes a return's copies out of stock. Confirming it again changes nothing. */
export const insertReturnConfirmation = defineHandler({
  table: 'return_confirmations',
  op: 'insert',
  payloadSchema: z.object({
    returnId: idSchema,
    expectedLines: z
      .array(returnLineSchema.pick({ id: true, qty: true }))
      .min(1)
      .max(MAX_PAYLOAD_LINE_COUNT)
      .describe('The lines that the administrator saw.'),
  }),

  async apply(context, { returnId, expectedLines }) {
    requireAdmin(context, 'confirming a supplier return');
    const { unitOfWork, createdAt } = context;
    const supplierReturn = await requireRow(context, 'supplier_returns', returnId);
    if (supplierReturn.confirmedAt !== null) return;
    await requireDraftReturn(context, returnId);

    const lines = await unitOfWork.findRows('return_lines', 'returnId', returnId);
    const expectedQtyById = new Map(expectedLines.map(({ id, qty }) => [id, qty]));
    const hasChangedLine = lines.some(({ id, qty }) => expectedQtyById.get(id) !== qty);
    if (hasChangedLine || lines.length !== expectedLines.length) {
      throw new MutationError(
        'return_changed',
        `expectedLines differ from the lines of return ${returnId}`,
      );
    }

    const productIds = lines.map((line) => line.productId);
    await unitOfWork.preloadRows('products', 'id', productIds);
    for (const line of lines) await postReturnMovement(context, line);
    unitOfWork.putRow('supplier_returns', {
      ...supplierReturn,
      status: 'confirmed',
      confirmedAt: createdAt,
    });
  },
});

async function postReturnMovement(context: MutationContext, line: ReturnLine): Promise<void> {
  const product = await requireRow(context, 'products', line.productId);
  const availableQty = calculateAvailableQty(product);
  if (line.qty > availableQty && !isReflectedInStockLevel(product, context.createdAt)) {
    throw new MutationError(
      'return_exceeds_available',
      `qty ${line.qty} exceeds the ${availableQty} available copies of product ${product.id}`,
    );
  }
  await postStockMovement(context, {
    id: deriveId('supplier_return', line.id),
    productId: product.id,
    delta: -line.qty,
    reason: 'supplier_return',
    refId: line.returnId,
    note: null,
    occurredAt: context.createdAt,
  });
}
