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

/** Adds one copy of `product` and moves its line to the top, where it is visible below the camera. */
export function addLineCopy<Item extends { id: string }>(
  lines: (Item & { qty: number })[],
  product: Item,
): (Item & { qty: number })[] {
  const qty = clampLineQty((lines.find((line) => line.id === product.id)?.qty ?? 0) + 1);
  return [{ ...product, qty }, ...lines.filter((line) => line.id !== product.id)];
}
