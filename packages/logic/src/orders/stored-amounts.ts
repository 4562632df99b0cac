import type { BatchContext } from '../mutations/mutation-context';

/** Returns true if a deposit, or a line for one of `productIds`, has an amount above 0. */
export async function hasOrderAmounts(
  { unitOfWork, actor }: BatchContext,
  productIds: string[],
): Promise<boolean> {
  const orders = await unitOfWork.findRows('customer_orders', 'storeId', actor.storeId);
  if (orders.some((order) => order.deposit > 0)) return true;

  for (const table of [
    'purchase_lines',
    'receipt_lines',
    'return_lines',
    'customer_order_lines',
  ] as const) {
    await unitOfWork.preloadRows(table, 'productId', productIds);
    for (const productId of productIds) {
      const lines = await unitOfWork.findRows(table, 'productId', productId);
      const amounts = lines.map((line) => ('unitCost' in line ? line.unitCost : line.unitPrice));
      if (amounts.some((amount) => amount > 0)) return true;
    }
  }
  return false;
}
