import { deleteProduct } from './delete-product';
import { insertProduct } from './insert-product';
import { updateProduct } from './update-product';

export { PRODUCT_REFERENCE_TABLES } from './delete-product';
export * from './product-lookup';
export { canEditProductField, type ProductChanges } from './update-product';

export const productHandlers = [insertProduct, updateProduct, deleteProduct];
