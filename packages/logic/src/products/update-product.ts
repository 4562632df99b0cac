import type { z } from 'zod';
import type { Role } from '../entities/member';
import { productSchema, type Product } from '../entities/product';
import { defineHandler } from '../mutations/define-handler';
import { mergeFieldUpdate, updatePayloadSchema } from '../mutations/field-update';
import { requireRow } from '../mutations/guards';
import type { MutationContext } from '../mutations/mutation-context';
import { MutationError } from '../mutations/mutation-error';
import { findActiveProductByCode, requireProduct } from './product-lookup';

const STAFF_EDITABLE_FIELDS = ['location', 'notes'];

const changesSchema = productSchema
  .omit({
    id: true,
    storeId: true,
    onHand: true,
    reserved: true,
    lastCountedAt: true,
    createdAt: true,
    updatedAt: true,
  })
  .partial()
  .strict();
export type ProductChanges = z.output<typeof changesSchema>;

export function canEditProductField(role: Role, field: string): boolean {
  return role === 'admin' || STAFF_EDITABLE_FIELDS.includes(field);
}

export const updateProduct = defineHandler({
  table: 'products',
  op: 'update',
  payloadSchema: updatePayloadSchema.extend({ changes: changesSchema }),

  async preload(unitOfWork, payloads) {
    const ids = payloads.map((payload) => payload.id);
    const codes = payloads.flatMap((payload) => payload.changes.code ?? []);
    await unitOfWork.preloadRows('products', 'id', ids);
    await unitOfWork.preloadRows('products', 'code', codes);
  },

  async apply(context, payload) {
    const { role } = context.actor;
    for (const field of Object.keys(payload.changes)) {
      if (!canEditProductField(role, field)) {
        throw new MutationError('forbidden', `role ${role} cannot change products.${field}`);
      }
    }

    const product = await requireProduct(context, payload.id);
    const { supplierId } = payload.changes;
    if (supplierId) await requireRow(context, 'suppliers', supplierId);
    const update = { ...payload, id: product.id };
    const { row, outcome } = mergeFieldUpdate(context, 'products', product, update);
    const isClaimingCode = !row.archived && (product.archived || row.code !== product.code);
    if (isClaimingCode) await requireUnusedCode(context, row);

    context.unitOfWork.putRow('products', row);
    return outcome;
  },
});

async function requireUnusedCode(context: MutationContext, { code }: Product): Promise<void> {
  const owner = await findActiveProductByCode(context, code);
  if (owner)
    throw new MutationError('duplicate_code', `code ${code} belongs to product ${owner.id}`);
}
