import type { Product } from '../entities/product';
import { requireRow } from '../mutations/guards';
import type { BatchContext } from '../mutations/mutation-context';

/**
 * Returns the product that a payload's `productId` means, following a `product_aliases` row if
 * there is one. Callers must store the returned product's `id`, never `productId`.
 */
export async function requireProduct(context: BatchContext, productId: string): Promise<Product> {
  const product = await context.unitOfWork.findRow('products', productId);
  if (product) return product;
  const alias = await context.unitOfWork.findRow('product_aliases', productId);
  return requireRow(context, 'products', alias?.productId ?? productId);
}

export async function findActiveProductByCode(
  { unitOfWork }: BatchContext,
  code: string,
): Promise<Product | undefined> {
  const products = await unitOfWork.findRows('products', 'code', code);
  return products.find((product) => !product.archived);
}
