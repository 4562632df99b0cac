import Library from 'lucide-react-native/icons/library';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, GroupRow, Notice, SegmentedControl, Text } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { ExportButton } from '@/features/reports/ExportButton';
import { formatValueGroupsCsv } from '@/features/reports/report-csv';
import { ReportList } from '@/features/reports/ReportList';
import { ReportPage } from '@/features/reports/ReportPage';
import {
  listValueGroups,
  readStockValue,
  type ValueGroup,
  type ValueGrouping,
} from '@/features/reports/stock-value';
import { StockValueFigure } from '@/features/reports/StockValueFigure';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import type { ScreenProps } from '@/navigation/root-stack';

const GROUPINGS: ValueGrouping[] = ['category', 'location'];

export function StockValueScreen({ navigation }: ScreenProps<'StockValue'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [selectedGrouping, setSelectedGrouping] = useState<ValueGrouping>('category');
  const query = useLocalQuery({
    queryKey: ['stockValue', selectedGrouping],
    tables: ['products'],
    keepsPreviousData: true,
    read: async (executor) => ({
      grouping: selectedGrouping,
      total: await readStockValue(executor),
      groups: await listValueGroups(executor, selectedGrouping),
    }),
  });

  function renderGroup(
    grouping: ValueGrouping,
    { groupKey, name, ...value }: ValueGroup,
  ): ReactNode {
    const title = name ?? t(`reports.value.unnamed.${grouping}`);
    return (
      <GroupRow
        title={title}
        subtitle={joinDetails(
          t('common.copyCount', { count: value.copyCount }),
          t('reports.amountAtRetail', { amount: formatMoney(value.retailAmount) }),
        )}
        trailing={<Text variant="amount">{formatMoney(value.costAmount)}</Text>}
        onPress={() =>
          navigation.navigate('StockValueProducts', { title, filter: { grouping, groupKey } })
        }
      />
    );
  }

  return (
    <ReportPage
      title={t('reports.value.title')}
      query={query}
      exportButton={
        <ExportButton
          fileName={`stock-value-by-${selectedGrouping}.csv`}
          data={query.data}
          formatData={formatValueGroupsCsv}
        />
      }
    >
      {({ grouping, total, groups }) => (
        <ReportList
          rows={groups}
          getRowKey={(group) => group.groupKey ?? ''}
          renderRow={(group) => renderGroup(grouping, group)}
          emptyState={
            <EmptyState
              icon={Library}
              title={t('reports.value.empty')}
              message={t('reports.value.emptyHint')}
            />
          }
        >
          <SegmentedControl
            segments={GROUPINGS.map((value) => ({
              value,
              label: t(`reports.value.groupings.${value}`),
            }))}
            value={selectedGrouping}
            onChange={setSelectedGrouping}
          />
          <StockValueFigure
            value={total}
            onPress={() =>
              navigation.navigate('StockValueProducts', { title: t('reports.value.allTitles') })
            }
          />
          {total.missingCostCount > 0 && (
            <Notice
              tone="warning"
              message={t('reports.value.missingCost', { count: total.missingCostCount })}
            />
          )}
        </ReportList>
      )}
    </ReportPage>
  );
}
