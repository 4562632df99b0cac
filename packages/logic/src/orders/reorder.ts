import { MAX_LINE_QTY } from '../limits';

/** The period whose sales give a product's daily rate. */
export const SALES_WINDOW_DAYS = 30;
/** An order must last until the delivery of the next weekly order. */
const ORDER_INTERVAL_DAYS = 7;

export interface ReorderInput {
  reorderLevel: number;
  /** Net sales in the last `SALES_WINDOW_DAYS`. */
  soldQty: number;
  /** Copies on active customer orders that are not reserved. */
  uncoveredQty: number;
  availableQty: number;
  /** Outstanding copies on open purchase orders, including drafts. */
  onOrderQty: number;
}

export function calculateReorderQty(
  { reorderLevel, soldQty, uncoveredQty, availableQty, onOrderQty }: ReorderInput,
  leadDays: number,
): number {
  const coveredDays = leadDays + ORDER_INTERVAL_DAYS;
  const forecastQty = Math.round((Math.max(0, soldQty) * coveredDays) / SALES_WINDOW_DAYS);
  // Stock at the reorder level is still low, so the target is at least one copy above it.
  const targetQty = reorderLevel > 0 ? reorderLevel + Math.max(1, forecastQty) : forecastQty;
  // Negative stock is a recording error, not demand.
  const shortageQty = targetQty + uncoveredQty - Math.max(0, availableQty) - onOrderQty;
  return Math.max(0, Math.min(MAX_LINE_QTY, shortageQty));
}
