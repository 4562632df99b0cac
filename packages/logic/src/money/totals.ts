import { multiplyByRate } from './rate';

export interface PricedLine {
  qty: number;
  /** In minor units, excluding tax. */
  unitPrice: number;
  taxRate: string;
}

export interface OrderTotals {
  subtotal: number;
  tax: number;
  total: number;
}

/** Sums `lines` in minor units. Tax is rounded half up per line. */
export function calculateOrderTotals(lines: readonly PricedLine[]): OrderTotals {
  let subtotal = 0;
  let tax = 0;
  for (const line of lines) {
    const lineAmount = line.qty * line.unitPrice;
    subtotal += lineAmount;
    tax += multiplyByRate(lineAmount, line.taxRate);
  }
  return { subtotal, tax, total: subtotal + tax };
}
