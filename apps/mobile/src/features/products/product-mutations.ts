import {
  buildFieldUpdate,
  type Mutation,
  type Product,
  type ProductChanges,
} from '@spineout/logic';

/** Returns the update for the entries of `values` that differ from `product`, if any do. */
export function buildProductUpdates(product: Product, values: ProductChanges): Mutation[] {
  const payload = buildFieldUpdate(product, values);
  const hasChanges = Object.keys(payload.changes).length > 0;
  return hasChanges ? [{ table: 'products', op: 'update', payload }] : [];
}

export function buildArchivedUpdate(productId: string, archived: boolean): Mutation {
  return {
    table: 'products',
    op: 'update',
    payload: { id: productId, changes: { archived }, previousValues: { archived: !archived } },
  };
}
