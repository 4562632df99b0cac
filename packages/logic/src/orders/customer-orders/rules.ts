import type { CustomerOrderLine, CustomerOrderStatus } from '../../entities/customer-order';
import type { Product } from '../../entities/product';

export function isCustomerOrderActive(status: CustomerOrderStatus): boolean {
  return status !== 'collected' && status !== 'cancelled';
}

export function calculateAvailableQty(product: Pick<Product, 'onHand' | 'reserved'>): number {
  return product.onHand - product.reserved;
}

/** Returns the additional quantity to reserve for `line`, limited by `availableQty`. */
export function calculateReservableQty(
  line: Pick<CustomerOrderLine, 'qty' | 'reserved'>,
  availableQty: number,
): number {
  return Math.max(0, Math.min(line.qty - line.reserved, availableQty));
}
