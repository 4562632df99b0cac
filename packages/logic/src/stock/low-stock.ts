import type { Product } from '../entities/product';

export function isLowStock(product: Pick<Product, 'onHand' | 'reorderLevel'>): boolean {
  const { onHand, reorderLevel } = product;
  return onHand < 0 || (reorderLevel > 0 && onHand <= reorderLevel);
}
