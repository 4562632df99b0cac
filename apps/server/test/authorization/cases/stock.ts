import { buildSale, createProduct } from '../../support';
import { type HandlerCase } from '../case-types';

async function prepareMovementPayload(admin, reason) {
  const product = await createProduct(admin);
  return buildSale(product.id, { reason }).payload;
}

export const handlerCases: HandlerCase[] = [
  {
    table: 'stock_movements',
    op: 'insert',
    variant: 'of a sale',
    preparePayload: ({ admin }) => prepareMovementPayload(admin, 'sale_adjust'),
    expected: { admin: 'applied', staff: 'applied', otherStore: 'not_found' },
  },
  {
    table: 'stock_movements',
    op: 'insert',
    variant: 'of a write-off',
    preparePayload: ({ admin }) => prepareMovementPayload(admin, 'manual'),
    expected: { admin: 'applied', staff: 'forbidden', otherStore: 'not_found' },
  },
  {
    table: 'stock_levels',
    op: 'insert',
    preparePayload: async ({ admin }) => ({ productId: (await createProduct(admin)).id, qty: 5 }),
    expected: { admin: 'applied', staff: 'forbidden', otherStore: 'not_found' },
  },
];
