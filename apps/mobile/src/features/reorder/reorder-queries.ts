import {
  calculateReorderQty,
  proposeUnitCost,
  SALES_WINDOW_DAYS,
  type Product,
  type ReorderInput,
  type Supplier,
} from '@spineout/logic';
import type { LocalTableName, SqlExecutor } from '@/database/local-database';
import { selectRows } from '@/database/row-reader';
import { IN_JSON_ARRAY, selectAll } from '@/database/sql';
import { CLOSED_CUSTOMER_STATUSES } from '@/features/customer-orders/customer-order-queries';
import type { LineProduct } from '@/features/orders/line-product';
import { CLOSED_PURCHASE_STATUSES } from '@/features/purchase-orders/purchase-order-queries';
import { getRecentPeriod } from '@/features/sales/sales-queries';

type ProductDemand = Pick<Product, 'id' | 'supplierId'> & ReorderInput;
type PricedProduct = LineProduct & Pick<Product, 'id' | 'costPrice' | 'retailPrice'>;

export interface Suggestion extends ProductDemand, LineProduct {
  qty: number;
  unitCost: number;
}

export interface SuggestionGroup {
  /** Null for the products without an active usual supplier. */
  supplier: Supplier | null;
  suggestions: Suggestion[];
}

export const REORDER_TABLES: LocalTableName[] = [
  'products',
  'suppliers',
  'stock_movements',
  'purchase_orders',
  'purchase_lines',
  'customer_orders',
  'customer_order_lines',
];

/** `fallbackSupplierId` supplies the products that have no active usual supplier. */
export async function listSuggestionGroups(
  executor: SqlExecutor,
  today: Date,
  fallbackSupplierId: string | null,
): Promise<SuggestionGroup[]> {
  const suppliers = await selectRows(
    executor,
    'suppliers',
    'WHERE NOT archived ORDER BY name COLLATE NOCASE',
  );
  const unassignedGroup: SuggestionGroup = { supplier: null, suggestions: [] };
  const groupsById = new Map<string | null, SuggestionGroup>(
    suppliers.map((supplier) => [supplier.id, { supplier, suggestions: [] }]),
  );
  const fallbackGroup = groupsById.get(fallbackSupplierId) ?? unassignedGroup;

  const shortages = (await listProductDemand(executor, today)).flatMap((demand) => {
    const group = groupsById.get(demand.supplierId) ?? fallbackGroup;
    const qty = calculateReorderQty(demand, group.supplier?.leadDays ?? 0);
    return qty > 0 ? { demand, group, qty } : [];
  });
  const productIds = shortages.map(({ demand }) => demand.id);
  const productsById = await readPricedProducts(executor, productIds);

  for (const { demand, group, qty } of shortages) {
    const product = productsById.get(demand.id);
    if (!product) continue;
    const unitCost = group.supplier ? proposeUnitCost(product, group.supplier) : product.costPrice;
    group.suggestions.push({ qty, unitCost, ...demand, ...product });
  }
  return [unassignedGroup, ...groupsById.values()].filter((group) => group.suggestions.length > 0);
}

/** Returns a row for every active product, so it selects only what the quantity depends on. */
function listProductDemand(executor: SqlExecutor, today: Date): Promise<ProductDemand[]> {
  return selectAll(
    executor,
    `SELECT id, supplierId, reorderLevel, onHand - reserved AS availableQty,
       (SELECT total(qty) FROM sales WHERE productId = products.id AND occurredAt >= ?) AS soldQty,
       (SELECT total(line.qty - line.reserved)
        FROM customer_order_lines AS line JOIN customer_orders AS parent ON parent.id = line.orderId
        WHERE productId = products.id AND status NOT IN ${CLOSED_CUSTOMER_STATUSES}) AS uncoveredQty,
       (SELECT total(max(0, qtyOrdered - qtyReceived))
        FROM purchase_lines AS line JOIN purchase_orders AS parent ON parent.id = line.poId
        WHERE productId = products.id AND status NOT IN ${CLOSED_PURCHASE_STATUSES}) AS onOrderQty
     FROM products WHERE NOT archived ORDER BY uncoveredQty DESC, soldQty DESC, searchText`,
    [getRecentPeriod(today, SALES_WINDOW_DAYS).startsAt],
  );
}

async function readPricedProducts(
  executor: SqlExecutor,
  productIds: string[],
): Promise<Map<string, PricedProduct>> {
  const products = await selectAll<PricedProduct>(
    executor,
    `SELECT id, kind, code, title, costPrice, retailPrice FROM products WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(productIds)],
  );
  return new Map(products.map((product) => [product.id, product]));
}
