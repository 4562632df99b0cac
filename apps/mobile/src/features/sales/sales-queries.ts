import { addWeeks } from 'date-fns/addWeeks';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { Product } from '@spineout/logic';
import type { SqlExecutor } from '@/database/local-database';
import { selectAll, selectOne } from '@/database/sql';

const CHART_WEEK_COUNT = 12;
const NO_LIMIT = -1;

/** `endsAt` is exclusive. */
export interface Period {
  startsAt: string;
  endsAt: string;
}

export interface WeekSales extends Period {
  soldQty: number;
}

export interface ProductSales extends Pick<
  Product,
  'id' | 'kind' | 'code' | 'title' | 'author' | 'category' | 'onHand'
> {
  soldQty: number;
}

/** Returns the last `dayCount` calendar days, including `today`. */
export function getRecentPeriod(today: Date, dayCount: number): Period {
  const tomorrow = addDays(startOfDay(today), 1);
  return { startsAt: addDays(tomorrow, -dayCount).toISOString(), endsAt: tomorrow.toISOString() };
}

/** Returns the sales of the store, or of `productId`, per week from Monday, oldest first. */
export async function listWeeklySales(
  executor: SqlExecutor,
  today: Date,
  productId?: string,
): Promise<WeekSales[]> {
  const weeks: WeekSales[] = [];
  for (let weekOffset = 1 - CHART_WEEK_COUNT; weekOffset <= 0; weekOffset++) {
    const monday = addWeeks(startOfISOWeek(today), weekOffset);
    const startsAt = monday.toISOString();
    const endsAt = addWeeks(monday, 1).toISOString();
    const { soldQty } = await selectOne<{ soldQty: number }>(
      executor,
      `SELECT coalesce(sum(qty), 0) AS soldQty FROM sales
       WHERE occurredAt >= ? AND occurredAt < ? ${productId ? 'AND productId = ?' : ''}`,
      productId ? [startsAt, endsAt, productId] : [startsAt, endsAt],
    );
    weeks.push({ startsAt, endsAt, soldQty });
  }
  return weeks;
}

/** Lists the best sellers first. Net refunds come last, so the rows add up to the period's total. */
export function listProductSales(
  executor: SqlExecutor,
  { startsAt, endsAt }: Period,
  limit = NO_LIMIT,
): Promise<ProductSales[]> {
  // CROSS JOIN makes products the outer loop, so each product reads one range of an index.
  return selectAll(
    executor,
    `SELECT id, kind, code, title, author, category, onHand, sum(qty) AS soldQty
     FROM products CROSS JOIN sales ON productId = id
     WHERE occurredAt >= ? AND occurredAt < ?
     GROUP BY id HAVING soldQty <> 0 ORDER BY soldQty DESC, searchText LIMIT ?`,
    [startsAt, endsAt, limit],
  );
}
