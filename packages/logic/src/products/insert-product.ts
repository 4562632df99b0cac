import type { z } from 'zod';
import { noteSchema, nullableTextSchema, priceSchema, stockQtySchema } from '../entities/fields';
import { productSchema, type Product } from '../entities/product';
import { defineHandler } from '../mutations/define-handler';
import { logEditConflict } from '../mutations/field-update';
import { requireUnusedId } from '../mutations/guards';
import type { MutationContext } from '../mutations/mutation-context';
import { findActiveProductByCode } from './product-lookup';

const payloadSchema = productSchema
  .pick({ id: true, kind: true, code: true, title: true, taxRate: true })
  .extend({
    sku: nullableTextSchema.default(null),
    author: nullableTextSchema.default(null),
    publisher: nullableTextSchema.default(null),
    category: nullableTextSchema.default(null),
    location: nullableTextSchema.default(null),
    retailPrice: priceSchema.default(0),
    costPrice: priceSchema.default(0),
    reorderLevel: stockQtySchema.default(0),
    notes: noteSchema.default(null),
  });
type Payload = z.output<typeof payloadSchema>;

export const insertProduct = defineHandler({
  table: 'products',
  op: 'insert',
  payloadSchema,

  async preload(unitOfWork, payloads) {
    const ids = payloads.map((payload) => payload.id);
    const codes = payloads.map((payload) => payload.code);
    await unitOfWork.preloadRows('products', 'id', ids);
    await unitOfWork.preloadRows('product_aliases', 'id', ids);
    await unitOfWork.preloadRows('products', 'code', codes);
  },

  async apply(context, payload) {
    await requireUnusedId(context, 'products', payload.id);
    await requireUnusedId(context, 'product_aliases', payload.id);

    const existingProduct = await findActiveProductByCode(context, payload.code);
    if (existingProduct) {
      recordDuplicateProduct(context, payload, existingProduct);
      return 'conflict';
    }

    context.unitOfWork.putRow('products', {
      storeId: context.actor.storeId,
      onHand: 0,
      reserved: 0,
      supplierId: null,
      archived: false,
      lastCountedAt: null,
      createdAt: context.createdAt,
      updatedAt: context.createdAt,
      ...payload,
    });
    return 'applied';
  },
});

/** Aliases the payload's id to `existingProduct`, and logs each entered value that is dropped. */
function recordDuplicateProduct(
  context: MutationContext,
  { id, title, ...otherFields }: Payload,
  existingProduct: Product,
): void {
  context.unitOfWork.putRow('product_aliases', { id, productId: existingProduct.id });

  const target = { tableName: 'products', rowId: existingProduct.id };
  logEditConflict(context, {
    ...target,
    kind: 'duplicate_product',
    field: 'title',
    fieldValues: { losing: title, winning: existingProduct.title },
  });

  for (const field of Object.keys(otherFields) as (keyof typeof otherFields)[]) {
    const fieldValues = { losing: otherFields[field], winning: existingProduct[field] };
    const isBlank = fieldValues.losing === null || fieldValues.losing === 0;
    if (isBlank || fieldValues.losing === fieldValues.winning) continue;
    logEditConflict(context, { ...target, kind: 'concurrent_edit', field, fieldValues });
  }
}
