import type { Product } from '@spineout/logic';
import type { SqlExecutor } from '@/database/local-database';
import { selectAll } from '@/database/sql';
import { LINE_PRODUCT_COLUMNS, type LineProduct } from '@/features/orders/line-product';
import { clampLineQty } from '@/features/orders/quantities';
import { findProductById } from '@/features/products/product-queries';

export type LabelSource = { productId: string } | { receiptId: string } | undefined;
export type LabelProduct = LineProduct & Pick<Product, 'id' | 'retailPrice' | 'taxRate'>;

export interface LabelLine extends LabelProduct {
  qty: number;
}

/** Returns one label for a product, or one label per copy of a delivery. */
export async function listInitialLabelLines(
  executor: SqlExecutor,
  source: LabelSource,
): Promise<LabelLine[]> {
  if (!source) return [];
  if ('productId' in source) {
    const product = await findProductById(executor, source.productId);
    return product ? [{ ...product, qty: 1 }] : [];
  }
  return selectAll(
    executor,
    `SELECT product.id, ${LINE_PRODUCT_COLUMNS}, retailPrice, taxRate, sum(qty) AS qty
     FROM receipt_lines JOIN products AS product ON product.id = productId
     WHERE receiptId = ? GROUP BY product.id ORDER BY searchText`,
    [source.receiptId],
  );
}

/** Adds one label for `product` and moves its line to the top, directly below the camera. */
export function addLabel(lines: LabelLine[], product: LabelProduct): LabelLine[] {
  const qty = clampLineQty((lines.find((line) => line.id === product.id)?.qty ?? 0) + 1);
  return [{ ...product, qty }, ...lines.filter((line) => line.id !== product.id)];
}
