import { z } from 'zod';
import { SNAPSHOT_BASELINES, type BaselineEffect, type LineReview } from './count-review';
import type { CountLine, CountLineOutcome } from './tables';

export const applyOptionsSchema = z.object({
  zeroUncounted: z.boolean(),
  snapshotBaseline: z.enum(SNAPSHOT_BASELINES).optional(),
  /** The sum of `counted` over all lines that the administrator saw. */
  expectedCountedTotal: z.int().optional(),
});
export type ApplyOptions = z.infer<typeof applyOptionsSchema>;

/** What Apply does, or did, with one line. */
export interface CountLineResult {
  outcome: CountLineOutcome;
  /** The `count_adjust` delta. Its amount at cost is `variance * unitCost`. */
  variance: number;
  unitCost: number;
  movedSinceQty: number;
  resultingOnHand: number;
}

export type LineVariance = Pick<CountLineResult, 'variance' | 'unitCost'>;

/** Amounts are at cost, in minor units. `missingAmount` is 0 or negative. */
export const varianceTotalsSchema = z.object({
  adjustedLineCount: z.int(),
  missingAmount: z.int(),
  extraAmount: z.int(),
  netAmount: z.int(),
});
export type VarianceTotals = z.infer<typeof varianceTotalsSchema>;

export function selectBaselineEffect(review: LineReview, options: ApplyOptions): BaselineEffect {
  return review.effects[options.snapshotBaseline ?? 'first_scan'];
}

export function isStockLevelRecorded(outcome: CountLineOutcome): boolean {
  return outcome === 'counted' || outcome === 'zeroed';
}

export function calculateLineResult(review: LineReview, options: ApplyOptions): CountLineResult {
  const { product } = review;
  const effect = selectBaselineEffect(review, options);
  const outcome = getLineOutcome(review, effect, options);
  const variance = isStockLevelRecorded(outcome) ? effect.correctionDelta : 0;
  return {
    outcome,
    variance,
    unitCost: product.costPrice,
    movedSinceQty: effect.movedSinceQty,
    resultingOnHand: product.onHand + variance,
  };
}

function getLineOutcome(
  { line, skipReason }: LineReview,
  effect: BaselineEffect,
  { zeroUncounted }: ApplyOptions,
): CountLineOutcome {
  if (skipReason !== null) return skipReason;
  if (effect.isSuperseded) return 'superseded';
  if (line.firstScannedAt !== null) return 'counted';
  return zeroUncounted ? 'zeroed' : 'uncounted';
}

/** True for every line of an applied count. */
export function hasLineResult(line: CountLine): line is CountLine & CountLineResult {
  return line.outcome !== null;
}

export function calculateVarianceTotals(results: readonly LineVariance[]): VarianceTotals {
  const totals = { adjustedLineCount: 0, missingAmount: 0, extraAmount: 0, netAmount: 0 };
  for (const { variance, unitCost } of results) {
    if (variance === 0) continue;
    totals.adjustedLineCount += 1;
    totals[variance < 0 ? 'missingAmount' : 'extraAmount'] += variance * unitCost;
    totals.netAmount += variance * unitCost;
  }
  return totals;
}

export function calculateCountedTotal(reviews: readonly LineReview[]): number {
  return reviews.reduce((total, { line }) => total + line.counted, 0);
}
