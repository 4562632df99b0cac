import { buildProductInsert, buildUpdate, createProduct } from '../../support';
import { type HandlerCase } from '../case-types';

async function prepareUpdatePayload(admin, changes) {
  const product = await createProduct(admin, { retailPrice: 900 });
  return buildUpdate('products', product, changes).payload;
}

export const handlerCases: HandlerCase[] = [
  {
    table: 'products',
    op: 'insert',
    variant: 'with a storeId',
    preparePayload: ({ admin }) => buildProductInsert({ storeId: admin.storeId }).payload,
    expected: { admin: 'applied', staff: 'applied', otherStore: 'applied' },
  },
  {
    table: 'products',
    op: 'insert',
    variant: 'with an existing id and code',
    preparePayload: async ({ admin }) => ({ ...(await createProduct(admin)), title: 'Persuasion' }),
    expected: { admin: 'duplicate_id', staff: 'duplicate_id', otherStore: 'applied' },
  },
  {
    table: 'products',
    op: 'update',
    variant: 'of location',
    preparePayload: ({ admin }) => prepareUpdatePayload(admin, { location: 'A1' }),
    expected: { admin: 'applied', staff: 'applied', otherStore: 'not_found' },
  },
  {
    table: 'products',
    op: 'update',
    variant: 'of retailPrice',
    preparePayload: ({ admin }) => prepareUpdatePayload(admin, { retailPrice: 1 }),
    expected: { admin: 'applied', staff: 'forbidden', otherStore: 'not_found' },
  },
  {
    table: 'products',
    op: 'delete',
    preparePayload: async ({ admin }) => ({ id: (await createProduct(admin)).id }),
    // Deleting a row that the caller's store does not have changes nothing.
    expected: { admin: 'applied', staff: 'forbidden', otherStore: 'applied' },
  },
];
