import {
  calculateCountedTotal,
  calculateLineResult,
  calculateVarianceTotals,
} from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getResponseData } from '@/api/api-client';
import { ConfirmSheet, GroupRow, Notice, RowGroup, Text, type SheetProps } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useSession } from '@/features/session/SessionContext';
import { useSyncState } from '@/features/sync-status/useSyncState';
import { useShowToast } from '@/state/AppStoresContext';
import { getVarianceColor } from '../count-display';
import { BaselineOption } from './BaselineOption';
import { ZeroUncountedOption, type ApplyOptionProps } from './ZeroUncountedOption';

interface ApplySheetProps extends SheetProps, ApplyOptionProps {
  countId: string;
  /** The members who may have unsent scans. */
  unsyncedNames: string[];
}

export function ApplySheet({
  isOpen,
  onClose,
  countId,
  unsyncedNames,
  ...optionProps
}: ApplySheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoneyDelta } = useFormatters();
  const { api, requireSync, syncScheduler } = useSession();
  const isOffline = useSyncState().name === 'offline';
  const showToast = useShowToast();
  const { reviews, options } = optionProps;
  const { adjustedLineCount, netAmount } = calculateVarianceTotals(
    reviews.map((review) => calculateLineResult(review, options)),
  );

  const apply = useAction(async () => {
    // `reviews` is what the screen showed at the press, so scans that this sync brings are noticed.
    const body = { ...options, expectedCountedTotal: calculateCountedTotal(reviews) };
    await requireSync();
    await getResponseData(
      api.POST('/counts/{id}/apply', { params: { path: { id: countId } }, body }),
    );
    await syncScheduler.syncNow();
    onClose();
    showToast({ message: t('counts.apply.done') });
  }, 'inline');

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('counts.apply.title')}
      message={
        adjustedLineCount === 0
          ? t('counts.apply.noChangeMessage')
          : t('counts.apply.message', { count: adjustedLineCount })
      }
      confirmLabel={t('counts.apply.confirm')}
      isBusy={apply.isBusy}
      errorMessage={isOffline ? t('errors.unreachable') : apply.errorMessage}
      onConfirm={apply.run}
    >
      {adjustedLineCount > 0 && (
        <RowGroup>
          <GroupRow
            title={t('counts.apply.netAtCost')}
            trailing={
              <Text variant="amount" color={getVarianceColor(netAmount)}>
                {formatMoneyDelta(netAmount)}
              </Text>
            }
          />
        </RowGroup>
      )}
      {unsyncedNames.length > 0 && (
        <Notice
          tone="warning"
          message={t('counts.members.warning', { names: unsyncedNames.join(', ') })}
        />
      )}
      <ZeroUncountedOption {...optionProps} />
      <BaselineOption {...optionProps} />
    </ConfirmSheet>
  );
}
