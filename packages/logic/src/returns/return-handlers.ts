import { defineHandler } from '../mutations/define-handler';
import { mergeFieldUpdate, updatePayloadSchema } from '../mutations/field-update';
import { requireAdmin, requireRow, requireUnusedId } from '../mutations/guards';
import { MutationError } from '../mutations/mutation-error';
import { supplierReturnSchema, type SupplierReturnStatus } from './tables';

/** The status that an update may set. Only a confirmation takes a draft to `confirmed`. */
const NEXT_STATUS: Record<SupplierReturnStatus, SupplierReturnStatus | null> = {
  draft: 'cancelled',
  confirmed: 'credited',
  credited: 'confirmed',
  cancelled: null,
};

const insertReturn = defineHandler({
  table: 'supplier_returns',
  op: 'insert',
  payloadSchema: supplierReturnSchema.pick({ id: true, supplierId: true }),

  async apply(context, payload) {
    await requireUnusedId(context, 'supplier_returns', payload.id);
    await requireRow(context, 'suppliers', payload.supplierId);
    const { unitOfWork, createdAt } = context;
    unitOfWork.putRow('supplier_returns', {
      ...payload,
      status: 'draft',
      reference: null,
      createdAt,
      confirmedAt: null,
      updatedAt: createdAt,
    });
  },
});

const updateReturn = defineHandler({
  table: 'supplier_returns',
  op: 'update',
  payloadSchema: updatePayloadSchema.extend({
    changes: supplierReturnSchema.pick({ reference: true, status: true }).partial().strict(),
  }),

  async apply(context, payload) {
    const storedRow = await requireRow(context, 'supplier_returns', payload.id);
    const { status = storedRow.status, ...changes } = payload.changes;
    if (status !== storedRow.status) {
      const transition = `changing a return's status from ${storedRow.status} to ${status}`;
      if (status !== 'cancelled') requireAdmin(context, transition);
      if (status !== NEXT_STATUS[storedRow.status]) {
        throw new MutationError('return_locked', `${transition} is not a valid update`);
      }
    }
    const update = { ...payload, changes };
    const { row, outcome } = mergeFieldUpdate(context, 'supplier_returns', storedRow, update);
    context.unitOfWork.putRow('supplier_returns', { ...row, status });
    return outcome;
  },
});

export const supplierReturnHandlers = [insertReturn, updateReturn];
