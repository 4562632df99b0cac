import {
  calculateAvailableQty,
  calculateOrderTotals,
  type OrderTotals,
  type Product,
} from '@spineout/logic';
import { groupBy } from '@/features/orders/group-by';
import { clampLineQty, sumBy } from '@/features/orders/quantities';

export const SALE_MODES = ['sale', 'refund'] as const;
export type SaleMode = (typeof SALE_MODES)[number];

export interface SaleLine extends Product {
  qty: number;
  /** The id of the stock movement that will record this line. */
  movementId: string;
}

/** Returns true if selling `line` would release a customer's reservation. */
export function includesReservedCopy(line: SaleLine): boolean {
  return line.reserved > 0 && line.qty > calculateAvailableQty(line);
}

/** Returns one line per product, in order of first appearance, with the quantities summed. */
export function mergeSaleLines(lines: SaleLine[]): SaleLine[] {
  return groupBy(lines, (line) => line.id).map((group) => ({
    ...group[0],
    qty: clampLineQty(countSaleItems(group)),
  }));
}

export function countSaleItems(lines: SaleLine[]): number {
  return sumBy(lines, (line) => line.qty);
}

export function calculateSaleTotals(lines: SaleLine[]): OrderTotals {
  return calculateOrderTotals(
    lines.map(({ qty, retailPrice, taxRate }) => ({ qty, unitPrice: retailPrice, taxRate })),
  );
}
