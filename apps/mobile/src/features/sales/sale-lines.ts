import {
  calculateOrderTotals,
  MAX_LINE_QTY,
  type OrderTotals,
  type Product,
} from '@spineout/logic';

export const SALE_MODES = ['sale', 'refund'] as const;
export type SaleMode = (typeof SALE_MODES)[number];

/** A product as it was when last scanned, with the number of copies. */
export type SaleLine = Product & { qty: number };

/** Adds one copy and moves its line to the top, where it is visible below the camera. */
export function addScannedProduct(lines: SaleLine[], product: Product): SaleLine[] {
  const qty = Math.min(MAX_LINE_QTY, (lines.find((line) => line.id === product.id)?.qty ?? 0) + 1);
  return [{ ...product, qty }, ...lines.filter((line) => line.id !== product.id)];
}

/** A line whose quantity reaches 0 is removed. */
export function changeLineQty(lines: SaleLine[], productId: string, delta: number): SaleLine[] {
  return lines
    .map((line) => (line.id === productId ? { ...line, qty: line.qty + delta } : line))
    .filter((line) => line.qty > 0);
}

export function calculateSaleTotals(lines: SaleLine[]): OrderTotals {
  return calculateOrderTotals(
    lines.map(({ qty, retailPrice, taxRate }) => ({ qty, unitPrice: retailPrice, taxRate })),
  );
}
