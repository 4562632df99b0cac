import type { StockMovementReason } from '@spineout/logic';
import type { DemoProduct } from './products';
import { getSeededRandom } from './random';
import { STORE_AGE_DAYS } from './seed-context';
import { BEST_SELLER_TITLES, DAYS_UNSOLD_BY_TITLE, OVERSOLD_TITLE } from './titles';

const HISTORY_DAYS = STORE_AGE_DAYS - 2;
const LEAD_DAYS = 6;
/** Since then only best sellers were reordered, which leaves some products low on stock. */
const LAST_REORDER_DAYS_AGO = 18;
const DAILY_WRITE_OFF_PROBABILITY = 0.0003;
const REFUND_PROBABILITY = 0.01;

export interface StockEvent {
  daysAgo: number;
  delta: number;
  reason: StockMovementReason;
  note?: string;
}

/** Simulates each day until yesterday: sales, and a delivery `LEAD_DAYS` after stock runs low. */
export function simulateStockHistory(product: DemoProduct): StockEvent[] {
  const { title, reorderLevel } = product;
  const orderQty = reorderLevel * 3 + 1 + Math.floor(getSeededRandom('orderQty', title) * 3);
  const saleProbability = calculateDailySaleProbability(product);
  const daysUnsold = DAYS_UNSOLD_BY_TITLE[title] ?? 0;

  const events: StockEvent[] = [];
  let onHand = 0;
  let deliveryDaysAgo: number | null = HISTORY_DAYS;

  function addEvent(event: StockEvent): void {
    events.push(event);
    onHand += event.delta;
  }

  for (let daysAgo = HISTORY_DAYS; daysAgo >= 1; daysAgo--) {
    if (daysAgo === deliveryDaysAgo) {
      addEvent({ daysAgo, delta: orderQty, reason: 'receive' });
      deliveryDaysAgo = null;
    }

    const random = getSeededRandom('day', title, daysAgo);
    const isSaleDay = daysAgo === daysUnsold || (daysAgo > daysUnsold && random < saleProbability);
    if (isSaleDay && random < saleProbability * REFUND_PROBABILITY) {
      addEvent({ daysAgo, delta: 1, reason: 'sale_adjust' });
    } else if (isSaleDay && onHand > 0) {
      addEvent({ daysAgo, delta: -1, reason: 'sale_adjust' });
    } else if (onHand > 0 && random > 1 - DAILY_WRITE_OFF_PROBABILITY) {
      addEvent({ daysAgo, delta: -1, reason: 'manual', note: 'Damaged' });
    }

    const canReorder = daysAgo >= LAST_REORDER_DAYS_AGO || BEST_SELLER_TITLES.includes(title);
    if (canReorder && onHand <= reorderLevel) deliveryDaysAgo ??= daysAgo - LEAD_DAYS;
  }

  if (title === OVERSOLD_TITLE) addEvent({ daysAgo: 1, delta: -onHand - 1, reason: 'sale_adjust' });
  return events;
}

function calculateDailySaleProbability({ title, kind, reorderLevel }: DemoProduct): number {
  const popularity = getSeededRandom('popularity', title);
  if (BEST_SELLER_TITLES.includes(title)) return 0.25 + 0.3 * popularity;
  if (kind === 'merchandise') return 0.05 + 0.15 * popularity;
  return reorderLevel > 0 ? 0.03 + 0.07 * popularity : 0.015 + 0.04 * popularity;
}
