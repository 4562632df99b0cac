import {
  calculateLineResult,
  calculateVarianceTotals,
  type ApplyOptions,
  type LineReview,
} from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxRow, RowGroup } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';

export interface ApplyOptionProps {
  reviews: LineReview[];
  options: ApplyOptions;
  onOptionsChange: (options: ApplyOptions) => void;
}

/** The "Zero uncounted" checkbox with its effect. It is absent if no uncounted title has stock. */
export function ZeroUncountedOption({
  reviews,
  options,
  onOptionsChange,
}: ApplyOptionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoneyDelta } = useFormatters();
  const results = reviews
    .filter(({ line, product }) => line.firstScannedAt === null && product.onHand !== 0)
    .map((review) => calculateLineResult(review, { zeroUncounted: true }));
  if (results.length === 0) return null;

  const zeroedCount = results.filter((result) => result.outcome === 'zeroed').length;
  const skippedCount = results.length - zeroedCount;
  const amount = formatMoneyDelta(calculateVarianceTotals(results).netAmount);
  return (
    <RowGroup>
      <CheckboxRow
        title={t('counts.review.zeroUncounted')}
        subtitle={joinDetails(
          t('counts.review.zeroEffect', { count: zeroedCount, amount }),
          skippedCount > 0 && t('counts.review.zeroSkipped', { count: skippedCount }),
        )}
        isChecked={options.zeroUncounted}
        onPress={() => onOptionsChange({ ...options, zeroUncounted: !options.zeroUncounted })}
      />
    </RowGroup>
  );
}
