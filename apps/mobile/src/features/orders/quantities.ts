import { MAX_LINE_QTY } from '@spineout/logic';

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function clampLineQty(qty: number): number {
  return Math.max(1, Math.min(MAX_LINE_QTY, qty));
}
