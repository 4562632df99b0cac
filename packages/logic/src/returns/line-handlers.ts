import { defineHandler } from '../mutations/define-handler';
import {
  deletePayloadSchema,
  mergeFieldUpdate,
  updatePayloadSchema,
} from '../mutations/field-update';
import { requireRow, requireUnusedId } from '../mutations/guards';
import type { MutationContext } from '../mutations/mutation-context';
import { MutationError } from '../mutations/mutation-error';
import { requireProduct } from '../products/product-lookup';
import { returnLineSchema } from './tables';

const insertReturnLine = defineHandler({
  table: 'return_lines',
  op: 'insert',
  payloadSchema: returnLineSchema.omit({ createdAt: true, updatedAt: true }),

  async preload(unitOfWork, payloads) {
    const ids = payloads.map((payload) => payload.id);
    const productIds = payloads.map((payload) => payload.productId);
    await unitOfWork.preloadRows('return_lines', 'id', ids);
    await unitOfWork.preloadRows('products', 'id', productIds);
  },

  async apply(context, payload) {
    await requireUnusedId(context, 'return_lines', payload.id);
    await requireDraftReturn(context, payload.returnId);
    const { id: productId } = await requireProduct(context, payload.productId);
    const { unitOfWork, createdAt } = context;
    unitOfWork.putRow('return_lines', { ...payload, productId, createdAt, updatedAt: createdAt });
  },
});

const updateReturnLine = defineHandler({
  table: 'return_lines',
  op: 'update',
  payloadSchema: updatePayloadSchema.extend({
    changes: returnLineSchema.pick({ qty: true, unitCost: true }).partial().strict(),
  }),

  async apply(context, payload) {
    const line = await requireRow(context, 'return_lines', payload.id);
    await requireDraftReturn(context, line.returnId);
    const { row, outcome } = mergeFieldUpdate(context, 'return_lines', line, payload);
    context.unitOfWork.putRow('return_lines', row);
    return outcome;
  },
});

const deleteReturnLine = defineHandler({
  table: 'return_lines',
  op: 'delete',
  payloadSchema: deletePayloadSchema,

  async apply(context, { id }) {
    const line = await context.unitOfWork.findRow('return_lines', id);
    if (!line) return;
    await requireDraftReturn(context, line.returnId);
    context.unitOfWork.deleteRow('return_lines', id);
  },
});

export async function requireDraftReturn(
  context: MutationContext,
  returnId: string,
): Promise<void> {
  const { status } = await requireRow(context, 'supplier_returns', returnId);
  if (status !== 'draft') {
    throw new MutationError('return_locked', `supplier return ${returnId} has status ${status}`);
  }
}

export const returnLineHandlers = [insertReturnLine, updateReturnLine, deleteReturnLine];
