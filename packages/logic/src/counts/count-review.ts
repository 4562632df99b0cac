import type { Product } from '../entities/product';
import {
  calculateStockLevelEffect,
  findPhysicalMovementsAfter,
  type StockLevelEffect,
} from '../stock/stock-ledger';
import type { UnitOfWork } from '../unit-of-work/unit-of-work';
import { isInCountLocation, isInCountScope } from './count-rows';
import type { Count, CountLine, CountLineOutcome } from './tables';

/** The time from which movements are added to a counted quantity. */
export const SNAPSHOT_BASELINES = ['first_scan', 'count_start'] as const;
type SnapshotBaseline = (typeof SNAPSHOT_BASELINES)[number];

type RecountReason = 'moved_while_counting' | 'several_members';
type SkipReason = Exclude<CountLineOutcome, 'counted' | 'zeroed' | 'uncounted' | 'superseded'>;

export interface BaselineEffect extends StockLevelEffect {
  observedAt: string;
}

/** The facts about one line that do not depend on the administrator's `ApplyOptions`. */
export interface LineReview {
  line: CountLine;
  product: Product;
  /** Why Apply leaves the product's stock alone, whatever the options. */
  skipReason: SkipReason | null;
  effects: Record<SnapshotBaseline, BaselineEffect>;
  /** True if stock moved before the first scan, so that the baselines give different results. */
  requiresBaseline: boolean;
  recountReason: RecountReason | null;
  /** True if stock has moved since the count's start, and only by sales and refunds. */
  hasOnlySales: boolean;
}

/** The one calculation behind both Count review and Apply. It writes nothing. */
export async function reviewCount(unitOfWork: UnitOfWork, count: Count): Promise<LineReview[]> {
  const lines = await unitOfWork.findRows('count_lines', 'countId', count.id);
  const productIds = lines.map((line) => line.productId);
  await unitOfWork.preloadRows('products', 'id', productIds);
  await unitOfWork.preloadMovementsAfter(getEarliestBaselineTime(count, lines));

  const reviews: LineReview[] = [];
  for (const line of lines) {
    const product = await unitOfWork.findRow('products', line.productId);
    if (!product) throw new Error(`count line ${line.id} has unknown productId ${line.productId}`);
    reviews.push(await reviewLine(unitOfWork, count, line, product));
  }
  return reviews;
}

/** A scan that was moved from another count can be earlier than this count's start. */
function getEarliestBaselineTime(count: Count, lines: CountLine[]): string {
  let earliestTime = count.createdAt;
  for (const { firstScannedAt } of lines) {
    if (firstScannedAt !== null && firstScannedAt < earliestTime) earliestTime = firstScannedAt;
  }
  return earliestTime;
}

async function reviewLine(
  unitOfWork: UnitOfWork,
  count: Count,
  line: CountLine,
  product: Product,
): Promise<LineReview> {
  async function calculateEffect(observedAt: string): Promise<BaselineEffect> {
    const effect = await calculateStockLevelEffect(unitOfWork, product, line.counted, observedAt);
    return { observedAt, ...effect };
  }

  const scanEffect = await calculateEffect(line.firstScannedAt ?? count.createdAt);
  const startEffect = await calculateEffect(count.createdAt);
  const hasMovedBeforeScan =
    scanEffect.observedAt > count.createdAt &&
    startEffect.movedSinceQty !== scanEffect.movedSinceQty;
  const movements = await findPhysicalMovementsAfter(unitOfWork, product.id, count.createdAt);
  const skipReason = getSkipReason(count, line, product, movements.length > 0);
  const requiresBaseline =
    skipReason === null &&
    hasMovedBeforeScan &&
    startEffect.resultingOnHand !== scanEffect.resultingOnHand;

  return {
    line,
    product,
    skipReason,
    effects: { first_scan: scanEffect, count_start: requiresBaseline ? startEffect : scanEffect },
    requiresBaseline,
    recountReason: skipReason === null ? await findRecountReason(unitOfWork, line) : null,
    hasOnlySales:
      movements.length > 0 && movements.every((movement) => movement.reason === 'sale_adjust'),
  };
}

function getSkipReason(
  count: Count,
  line: CountLine,
  product: Product,
  hasMovedSinceStart: boolean,
): SkipReason | null {
  if (line.isExcluded) return 'excluded';
  if (line.firstScannedAt !== null) return isInCountLocation(count, product) ? null : 'misplaced';
  if (!isInCountScope(count, product)) return 'left_scope';

  // Zeroing a last copy that was sold before its shelf was counted would give −1.
  return hasMovedSinceStart ? 'moved_since_start' : null;
}

async function findRecountReason(
  unitOfWork: UnitOfWork,
  { productId, firstScannedAt, lastScannedAt, memberIds }: CountLine,
): Promise<RecountReason | null> {
  if (firstScannedAt === null || lastScannedAt === null) return null;
  const movements = await findPhysicalMovementsAfter(unitOfWork, productId, firstScannedAt);
  if (movements.some(({ occurredAt }) => occurredAt < lastScannedAt)) return 'moved_while_counting';
  return memberIds.length > 1 ? 'several_members' : null;
}
