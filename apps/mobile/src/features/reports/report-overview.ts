import { SALES_WINDOW_DAYS } from '@spineout/logic';
import type { SqlExecutor } from '@/database/local-database';
import { sumBy } from '@/features/orders/quantities';
import {
  getRecentPeriod,
  listProductSales,
  listWeeklySales,
  type ProductSales,
  type WeekSales,
} from '@/features/sales/sales-queries';
import { listAppliedCounts } from './count-differences';
import { calculateCostAmount, readStockValue, type StockValue } from './stock-value';
import { DEFAULT_UNSOLD_MONTH_COUNT, listUnsoldProducts } from './unsold-stock';

const BEST_SELLER_COUNT = 3;

export interface ReportOverview {
  stockValue: StockValue;
  weeks: WeekSales[];
  bestSellers: ProductSales[];
  unsoldTitleCount: number;
  unsoldAmount: number;
  varianceAmount: number;
}

export async function readReportOverview(
  executor: SqlExecutor,
  today: Date,
): Promise<ReportOverview> {
  const period = getRecentPeriod(today, SALES_WINDOW_DAYS);
  const sales = await listProductSales(executor, period, BEST_SELLER_COUNT);
  const unsoldProducts = await listUnsoldProducts(executor, today, DEFAULT_UNSOLD_MONTH_COUNT);
  const counts = await listAppliedCounts(executor, today);
  return {
    stockValue: await readStockValue(executor),
    weeks: await listWeeklySales(executor, today),
    bestSellers: sales.filter((product) => product.soldQty > 0),
    unsoldTitleCount: unsoldProducts.length,
    unsoldAmount: sumBy(unsoldProducts, calculateCostAmount),
    varianceAmount: sumBy(counts, (count) => count.varianceAmount),
  };
}
