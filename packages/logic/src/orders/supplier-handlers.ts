import { noteSchema, nullableTextSchema, rateSchema } from '../entities/fields';
import { supplierSchema } from '../entities/supplier';
import { defineHandler } from '../mutations/define-handler';
import {
  deletePayloadSchema,
  mergeFieldUpdate,
  updatePayloadSchema,
} from '../mutations/field-update';
import { requireAdmin, requireRow, requireUnusedId } from '../mutations/guards';
import { MutationError } from '../mutations/mutation-error';

const insertSupplier = defineHandler({
  table: 'suppliers',
  op: 'insert',
  payloadSchema: supplierSchema.pick({ id: true, name: true, leadDays: true }).extend({
    contactNote: noteSchema.default(null),
    accountNumber: nullableTextSchema.default(null),
    discountRate: rateSchema.default('0'),
  }),

  async apply(context, payload) {
    requireAdmin(context, 'creating a supplier');
    await requireUnusedId(context, 'suppliers', payload.id);
    context.unitOfWork.putRow('suppliers', {
      ...payload,
      storeId: context.actor.storeId,
      archived: false,
      updatedAt: context.createdAt,
    });
  },
});

const updateSupplier = defineHandler({
  table: 'suppliers',
  op: 'update',
  payloadSchema: updatePayloadSchema.extend({
    changes: supplierSchema.omit({ id: true, storeId: true, updatedAt: true }).partial().strict(),
  }),

  async apply(context, payload) {
    requireAdmin(context, 'changing a supplier');
    const supplier = await requireRow(context, 'suppliers', payload.id);
    const { row, outcome } = mergeFieldUpdate(context, 'suppliers', supplier, payload);
    context.unitOfWork.putRow('suppliers', row);
    return outcome;
  },
});

const deleteSupplier = defineHandler({
  table: 'suppliers',
  op: 'delete',
  payloadSchema: deletePayloadSchema,

  async apply(context, { id }) {
    requireAdmin(context, 'deleting a supplier');
    const { unitOfWork } = context;
    if (!(await unitOfWork.findRow('suppliers', id))) return;

    for (const table of ['purchase_orders', 'receipts', 'supplier_returns'] as const) {
      const rows = await unitOfWork.findRows(table, 'supplierId', id);
      if (rows.length > 0) {
        throw new MutationError('supplier_in_use', `supplier ${id} has ${rows.length} ${table}`);
      }
    }
    for (const product of await unitOfWork.findRows('products', 'supplierId', id)) {
      unitOfWork.putRow('products', { ...product, supplierId: null });
    }
    unitOfWork.deleteRow('suppliers', id);
  },
});

export const supplierHandlers = [insertSupplier, updateSupplier, deleteSupplier];
