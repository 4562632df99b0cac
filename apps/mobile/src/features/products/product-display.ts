import { isLowStock, type Product } from '@spineout/logic';
import type { ColorName } from '@/theme';

/** The line below a product's title: a book's author, or else the category. */
export function getProductByline(
  product: Partial<Pick<Product, 'author' | 'category'>>,
): string | null {
  return product.author ?? product.category ?? null;
}

export function getOnHandColor(product: Pick<Product, 'onHand' | 'reorderLevel'>): ColorName {
  if (product.onHand < 0) return 'error';
  return isLowStock(product) ? 'warning' : 'text';
}
