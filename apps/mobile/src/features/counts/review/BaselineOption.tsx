import { SNAPSHOT_BASELINES } from '@spineout/logic';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, RadioRow, RowGroup, SectionHeader, VStack } from '@/components';
import type { ApplyOptionProps } from './ZeroUncountedOption';

const COLLAPSED_LINE_COUNT = 3;

/** Lists the lines whose stock moved before their first scan, and asks for the baseline. */
export function BaselineOption({ reviews, options, onOptionsChange }: ApplyOptionProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const affectedReviews = reviews.filter((review) => review.requiresBaseline);
  if (affectedReviews.length === 0) return null;

  const visibleReviews = isExpanded
    ? affectedReviews
    : affectedReviews.slice(0, COLLAPSED_LINE_COUNT);
  const hiddenCount = affectedReviews.length - visibleReviews.length;
  return (
    <VStack gap="md">
      <VStack>
        <SectionHeader title={t('counts.apply.baselineTitle')} />
        <RowGroup>
          {visibleReviews.map(({ product, effects }) => (
            <GroupRow
              key={product.id}
              title={product.title}
              subtitle={t('counts.apply.baselineResults', {
                firstScanQty: effects.first_scan.resultingOnHand,
                countStartQty: effects.count_start.resultingOnHand,
              })}
            />
          ))}
          {hiddenCount > 0 && (
            <GroupRow
              title={t('counts.apply.moreTitles', { count: hiddenCount })}
              titleColor="accentText"
              onPress={() => setIsExpanded(true)}
            />
          )}
        </RowGroup>
      </VStack>
      <RowGroup>
        {SNAPSHOT_BASELINES.map((snapshotBaseline) => (
          <RadioRow
            key={snapshotBaseline}
            title={t(`counts.apply.baselines.${snapshotBaseline}.title`)}
            subtitle={t(`counts.apply.baselines.${snapshotBaseline}.hint`)}
            isChecked={options.snapshotBaseline === snapshotBaseline}
            onPress={() => onOptionsChange({ ...options, snapshotBaseline })}
          />
        ))}
      </RowGroup>
    </VStack>
  );
}
