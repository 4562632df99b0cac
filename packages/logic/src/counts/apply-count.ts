import { requireAdmin, requireRow } from '../mutations/guards';
import type { MutationContext } from '../mutations/mutation-context';
import { MutationError } from '../mutations/mutation-error';
import { recordStockLevel } from '../stock/stock-ledger';
import {
  calculateCountedTotal,
  calculateLineResult,
  calculateVarianceTotals,
  hasLineResult,
  isStockLevelRecorded,
  selectBaselineEffect,
  type ApplyOptions,
  type CountLineResult,
  type VarianceTotals,
} from './count-results';
import { reviewCount, type LineReview } from './count-review';
import { requireUnfinishedCount } from './count-rows';
import type { Count } from './tables';

export interface CountSummary extends VarianceTotals {
  count: Count;
}

/** Writes the counted quantities to stock. A repeated call returns the first call's summary. */
export async function applyCount(
  context: MutationContext,
  countId: string,
  options: ApplyOptions,
): Promise<CountSummary> {
  const { unitOfWork, createdAt } = context;
  requireAdmin(context, 'applying a count');
  const storedCount = await requireRow(context, 'counts', countId);
  if (storedCount.status === 'applied') {
    const lines = await unitOfWork.findRows('count_lines', 'countId', countId);
    return { count: storedCount, ...calculateVarianceTotals(lines.filter(hasLineResult)) };
  }

  const reviews = await reviewCount(unitOfWork, await requireUnfinishedCount(context, countId));
  validateOptions(reviews, options);
  const results: CountLineResult[] = [];
  for (const review of reviews) results.push(await applyLine(context, review, options));

  const totals = calculateVarianceTotals(results);
  const count: Count = {
    ...storedCount,
    status: 'applied',
    appliedAt: createdAt,
    varianceAmount: totals.netAmount,
    updatedAt: createdAt,
  };
  unitOfWork.putRow('counts', count);
  return { count, ...totals };
}

function validateOptions(
  reviews: LineReview[],
  { expectedCountedTotal, snapshotBaseline }: ApplyOptions,
): void {
  const countedTotal = calculateCountedTotal(reviews);
  if (expectedCountedTotal !== undefined && expectedCountedTotal !== countedTotal) {
    throw new MutationError(
      'count_changed',
      `expectedCountedTotal is ${expectedCountedTotal}, but the counted total is ${countedTotal}`,
    );
  }
  if (snapshotBaseline === undefined && reviews.some((review) => review.requiresBaseline)) {
    throw new MutationError(
      'snapshot_baseline_required',
      'snapshotBaseline is required because stock moved before the first scan of a line',
    );
  }
}

async function applyLine(
  context: MutationContext,
  review: LineReview,
  options: ApplyOptions,
): Promise<CountLineResult> {
  const { line } = review;
  const result = calculateLineResult(review, options);
  if (isStockLevelRecorded(result.outcome)) {
    await recordStockLevel(context, {
      productId: line.productId,
      qty: line.counted,
      observedAt: selectBaselineEffect(review, options).observedAt,
      reason: 'count_adjust',
      refId: line.countId,
      note: null,
    });
  }
  context.unitOfWork.putRow('count_lines', { ...line, ...result });
  return result;
}
