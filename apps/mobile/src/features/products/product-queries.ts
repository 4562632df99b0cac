import { PRODUCT_REFERENCE_TABLES, type Product } from '@spineout/logic';
import type { SqlExecutor } from '@/database/local-database';
import { selectRows } from '@/database/row-reader';
import { selectAll } from '@/database/sql';

export interface LocationSummary {
  locationKey: string;
  location: string;
  productCount: number;
}

/** Returns the product with `productId`, or the one into which it was merged as a duplicate. */
export async function findProductById(
  executor: SqlExecutor,
  productId: string,
): Promise<Product | null> {
  const [product] = await selectRows(
    executor,
    'products',
    'WHERE id = coalesce((SELECT productId FROM product_aliases WHERE id = ?), ?)',
    [productId, productId],
  );
  return product ?? null;
}

/** Returns the active product with one of `lookupCodes`, or else the latest archived one. */
export async function findProductByCode(
  executor: SqlExecutor,
  lookupCodes: string[],
): Promise<Product | null> {
  const placeholders = lookupCodes.map(() => '?').join();
  const [product] = await selectRows(
    executor,
    'products',
    `WHERE code IN (${placeholders}) ORDER BY archived, updatedAt DESC LIMIT 1`,
    lookupCodes,
  );
  return product ?? null;
}

export function listLocations(executor: SqlExecutor): Promise<LocationSummary[]> {
  return selectAll(
    executor,
    `SELECT locationKey, min(location) AS location, count(*) AS productCount FROM products
     WHERE location IS NOT NULL AND NOT archived GROUP BY locationKey ORDER BY locationKey`,
  );
}

export async function listCategories(executor: SqlExecutor): Promise<string[]> {
  const rows = await selectAll<{ category: string }>(
    executor,
    `SELECT category FROM products WHERE category IS NOT NULL AND NOT archived
     GROUP BY category ORDER BY count(*) DESC`,
  );
  return rows.map((row) => row.category);
}

export async function isProductReferenced(
  executor: SqlExecutor,
  productId: string,
): Promise<boolean> {
  for (const table of PRODUCT_REFERENCE_TABLES) {
    const rows = await executor.execute(`SELECT 1 FROM ${table} WHERE productId = ? LIMIT 1`, [
      productId,
    ]);
    if (rows.length > 0) return true;
  }
  return false;
}
