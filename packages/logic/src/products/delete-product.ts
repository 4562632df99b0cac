import { COUNT_PRODUCT_REFERENCE_TABLES } from '../counts/tables';
import { defineHandler } from '../mutations/define-handler';
import { deletePayloadSchema } from '../mutations/field-update';
import { requireAdmin } from '../mutations/guards';
import { MutationError } from '../mutations/mutation-error';
import { ORDER_PRODUCT_REFERENCE_TABLES } from '../orders/tables';

/** A product that a row of one of these tables references can be archived but not deleted. */
export const PRODUCT_REFERENCE_TABLES = [
  'stock_movements',
  ...COUNT_PRODUCT_REFERENCE_TABLES,
  ...ORDER_PRODUCT_REFERENCE_TABLES,
  'return_lines',
] as const;

export const deleteProduct = defineHandler({
  table: 'products',
  op: 'delete',
  payloadSchema: deletePayloadSchema,

  async apply(context, { id }) {
    requireAdmin(context, 'deleting a product');
    const { unitOfWork } = context;

    // An alias is not followed: deleting a duplicate must not delete another member's product.
    if (!(await unitOfWork.findRow('products', id))) return;

    for (const table of PRODUCT_REFERENCE_TABLES) {
      const rows = await unitOfWork.findRows(table, 'productId', id);
      if (rows.length > 0) {
        throw new MutationError('product_in_use', `product ${id} has ${rows.length} ${table} rows`);
      }
    }

    for (const alias of await unitOfWork.findRows('product_aliases', 'productId', id)) {
      unitOfWork.deleteRow('product_aliases', alias.id);
    }
    unitOfWork.deleteRow('products', id);
  },
});
