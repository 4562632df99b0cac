import { calculateVarianceTotals } from '@spineout/logic';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, FigureRow, GroupRow, Text } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import {
  COUNT_REPORT_MONTH_COUNT,
  listCountDifferences,
} from '@/features/reports/count-differences';
import { ExportButton } from '@/features/reports/ExportButton';
import { MainFigure } from '@/features/reports/MainFigure';
import { formatCountDifferencesCsv } from '@/features/reports/report-csv';
import { ReportList } from '@/features/reports/ReportList';
import { ReportPage } from '@/features/reports/ReportPage';
import { IncompleteHistoryNotice } from '@/features/sales/IncompleteHistoryNotice';
import { useDatedQuery } from '@/features/sales/useDatedQuery';
import type { ScreenProps } from '@/navigation/root-stack';

export function CountDifferencesScreen({ navigation }: ScreenProps<'CountDifferences'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoneyDelta } = useFormatters();
  const query = useDatedQuery({
    queryKey: ['countDifferences'],
    tables: ['counts', 'count_lines', 'products'],
    read: listCountDifferences,
  });
  const totals = calculateVarianceTotals((query.data ?? []).flatMap((count) => count.lines));

  return (
    <ReportPage
      title={t('reports.counts.title')}
      query={query}
      exportButton={
        <ExportButton
          fileName="count-differences.csv"
          data={query.data}
          formatData={formatCountDifferencesCsv}
        />
      }
    >
      {(counts) =>
        counts.length === 0 ? (
          <EmptyState
            icon={ClipboardCheck}
            title={t('reports.counts.empty')}
            message={t('reports.counts.emptyHint')}
          />
        ) : (
          <ReportList
            rows={counts}
            getRowKey={({ id }) => id}
            renderRow={({ id, name, appliedAt, varianceAmount, lines }) => (
              <GroupRow
                title={name}
                subtitle={joinDetails(
                  formatDate(appliedAt),
                  t('common.titleCount', { count: lines.length }),
                )}
                trailing={<Text variant="amount">{formatMoneyDelta(varianceAmount)}</Text>}
                onPress={() => navigation.navigate('CountReview', { countId: id })}
              />
            )}
          >
            <IncompleteHistoryNotice />
            <MainFigure
              caption={t('reports.counts.caption')}
              value={formatMoneyDelta(totals.netAmount)}
              details={t('reports.counts.period', { monthCount: COUNT_REPORT_MONTH_COUNT })}
            />
            <FigureRow
              figures={[
                {
                  label: t('reports.counts.missing'),
                  value: formatMoneyDelta(totals.missingAmount),
                  color: 'error',
                },
                {
                  label: t('reports.counts.extra'),
                  value: formatMoneyDelta(totals.extraAmount),
                  color: 'success',
                },
              ]}
            />
          </ReportList>
        )
      }
    </ReportPage>
  );
}
