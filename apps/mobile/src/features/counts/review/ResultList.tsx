import { calculateVarianceTotals } from '@spineout/logic';
import Check from 'lucide-react-native/icons/check';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  FigureRow,
  FilterChip,
  FilterChipRow,
  GroupRow,
  IconTile,
  RowGroup,
  RowGroupCell,
  useListContentStyle,
  VStack,
  VirtualList,
} from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { IncompleteHistoryNotice } from '@/features/sales/IncompleteHistoryNotice';
import { useSyncRefreshControl } from '@/features/sync-status/useSyncRefreshControl';
import { spacing } from '@/theme';
import { getVarianceColor } from '../count-display';
import {
  FILTER_PREDICATES,
  RESULT_FILTERS,
  type ResultEntry,
  type ResultFilter,
} from './result-entries';
import { ResultRow } from './ResultRow';

const FILTERS_HIDDEN_WHEN_EMPTY: ResultFilter[] = ['misplaced', 'skipped'];

interface ResultListProps {
  entries: ResultEntry[];
  heading: ReactNode;
  footer?: ReactNode;
  onEntryPress?: (entry: ResultEntry) => void;
}

/** A count's variance totals and its filterable lines. */
export function ResultList({ entries, heading, footer, onEntryPress }: ResultListProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatMoneyDelta } = useFormatters();
  const contentStyle = useListContentStyle();
  const refreshControl = useSyncRefreshControl();
  const [selectedFilter, setSelectedFilter] = useState<ResultFilter>('differences');
  const visibleEntries = entries.filter(FILTER_PREDICATES[selectedFilter]);
  const { missingAmount, extraAmount, netAmount } = calculateVarianceTotals(
    entries.map((entry) => entry.result),
  );
  const hasCountedLine = entries.some(({ line }) => line.firstScannedAt !== null);

  function renderFilterChip(filter: ResultFilter): ReactNode {
    const entryCount = entries.filter(FILTER_PREDICATES[filter]).length;
    const isSelected = filter === selectedFilter;
    if (entryCount === 0 && !isSelected && FILTERS_HIDDEN_WHEN_EMPTY.includes(filter)) return null;
    return (
      <FilterChip
        key={filter}
        label={t(`counts.review.filters.${filter}`)}
        count={formatCount(entryCount)}
        isSelected={isSelected}
        onPress={() => setSelectedFilter(filter)}
      />
    );
  }

  const figures = [
    {
      label: t('counts.review.missing'),
      value: formatMoneyDelta(missingAmount),
      color: getVarianceColor(missingAmount),
    },
    {
      label: t('counts.review.extra'),
      value: formatMoneyDelta(extraAmount),
      color: getVarianceColor(extraAmount),
    },
    { label: t('counts.review.net'), value: formatMoneyDelta(netAmount) },
  ];

  return (
    <VirtualList
      data={visibleEntries}
      keyExtractor={(entry) => entry.line.id}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      renderItem={({ item, index }) => (
        <RowGroupCell index={index} rowCount={visibleEntries.length}>
          <ResultRow entry={item} onPress={onEntryPress} />
        </RowGroupCell>
      )}
      ListHeaderComponent={
        <VStack gap="md" style={styles.header}>
          {heading}
          <IncompleteHistoryNotice />
          <FigureRow figures={figures} />
          <FilterChipRow>{RESULT_FILTERS.map(renderFilterChip)}</FilterChipRow>
        </VStack>
      }
      ListEmptyComponent={
        <RowGroup>
          <GroupRow
            title={t(
              hasCountedLine
                ? `counts.review.emptyFilters.${selectedFilter}`
                : 'counts.nothingCounted',
            )}
            leading={<IconTile icon={hasCountedLine ? Check : ScanBarcode} />}
          />
        </RowGroup>
      }
      ListFooterComponent={
        <VStack gap="sm" style={styles.footer}>
          {footer}
        </VStack>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
});
