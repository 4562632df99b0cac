import {
  calculateAvailableQty,
  calculateOrderTotals,
  type OrderTotals,
  type Product,
} from '@spineout/logic';
import { groupBy } from '@/features/orders/group-by';
import { sumBy } from '@/features/orders/quantities';

export const SALE_MODES = ['sale', 'refund'] as const;
export type SaleMode = (typeof SALE_MODES)[number];

/** A product as it was when last scanned, with the number of copies. */
export type SaleLine = Product & { qty: number };

/** Returns true if selling `line` would release a customer's reservation. */
export function includesReservedCopy(line: SaleLine): boolean {
  return line.reserved > 0 && line.qty > calculateAvailableQty(line);
}

/** Returns one line per product, with the quantities of both lists. */
export function mergeSaleLines(firstLines: SaleLine[], secondLines: SaleLine[]): SaleLine[] {
  return groupBy([...firstLines, ...secondLines], (line) => line.id).map((group) => ({
    ...group[0],
    qty: sumBy(group, (line) => line.qty),
  }));
}

export function calculateSaleTotals(lines: SaleLine[]): OrderTotals {
  return calculateOrderTotals(
    lines.map(({ qty, retailPrice, taxRate }) => ({ qty, unitPrice: retailPrice, taxRate })),
  );
}
