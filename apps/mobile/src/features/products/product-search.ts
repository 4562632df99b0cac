import { splitSearchTerms, type Product } from '@spineout/logic';
import type { SqlExecutor } from '@/database/local-database';
import { buildSubstringPattern, selectAll, selectOne } from '@/database/sql';

const FILTER_CONDITIONS = {
  all: 'NOT archived',
  lowStock: 'NOT archived AND isLowStock',
  books: "NOT archived AND kind = 'book'",
  merchandise: "NOT archived AND kind = 'merchandise'",
  archived: 'archived',
};

// searchText starts with the normalized title.
const SORT_EXPRESSIONS = {
  title: 'searchText',
  location: 'location IS NULL, locationKey, searchText',
  fewestOnHand: 'onHand, searchText',
  mostOnHand: 'onHand DESC, searchText',
  newest: 'createdAt DESC, searchText',
};

export type ProductFilter = keyof typeof FILTER_CONDITIONS;
export type ProductSort = keyof typeof SORT_EXPRESSIONS;
export const PRODUCT_SORTS = Object.keys(SORT_EXPRESSIONS) as ProductSort[];

export interface ProductSearch {
  text: string;
  filter: ProductFilter;
  /** Null means every location. */
  locationKey: string | null;
  sort: ProductSort;
}

export const DEFAULT_PRODUCT_SEARCH: ProductSearch = {
  text: '',
  filter: 'all',
  locationKey: null,
  sort: 'title',
};

export type ProductSummary = Pick<
  Product,
  'id' | 'kind' | 'code' | 'title' | 'author' | 'category' | 'location' | 'onHand' | 'reorderLevel'
>;

export type ProductCounts = Record<ProductFilter, number>;

export function searchProducts(
  executor: SqlExecutor,
  { text, filter, locationKey, sort }: ProductSearch,
  limit: number,
): Promise<ProductSummary[]> {
  const terms = splitSearchTerms(text);
  // The unary plus stops SQLite from compiling the statement again for each pattern.
  const conditions = [...terms.map(() => '+searchText GLOB ?'), FILTER_CONDITIONS[filter]];
  const parameters = terms.map(buildSubstringPattern);
  if (locationKey !== null) {
    conditions.push('locationKey = ?');
    parameters.push(locationKey);
  }
  return selectAll(
    executor,
    `SELECT id, kind, code, title, author, category, location, onHand, reorderLevel FROM products
     WHERE ${conditions.join(' AND ')} ORDER BY ${SORT_EXPRESSIONS[sort]} LIMIT ?`,
    [...parameters, limit],
  );
}

/** Counts the products under each filter, in one location or, for null, in all. */
export function countProducts(
  executor: SqlExecutor,
  locationKey: string | null,
): Promise<ProductCounts> {
  const columns = Object.entries(FILTER_CONDITIONS).map(
    ([filter, condition]) => `count(*) FILTER (WHERE ${condition}) AS "${filter}"`,
  );
  return selectOne(
    executor,
    `SELECT ${columns.join()} FROM products WHERE ? IS NULL OR locationKey = ?`,
    [locationKey, locationKey],
  );
}
