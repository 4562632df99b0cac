import { MAX_LINE_QTY } from '@spineout/logic';

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function clampLineQty(qty: number): number {
  return Math.max(1, Math.min(MAX_LINE_QTY, qty));
}

/** Changes the quantity of the line with `id` by `delta`, and removes the line if it reaches 0. */
export function changeLineQty<Line extends { id: string; qty: number }>(
  lines: Line[],
  id: string,
  delta: number,
): Line[] {
  return lines
    .map((line) => (line.id === id ? { ...line, qty: line.qty + delta } : line))
    .filter((line) => line.qty > 0);
}
