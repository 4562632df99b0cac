import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { sumBy } from '@/features/orders/quantities';
import { ExportButton } from '@/features/reports/ExportButton';
import { formatWeeklySalesCsv } from '@/features/reports/report-csv';
import { ReportList } from '@/features/reports/ReportList';
import { ReportPage } from '@/features/reports/ReportPage';
import { IncompleteHistoryNotice } from '@/features/sales/IncompleteHistoryNotice';
import { listWeeklySales } from '@/features/sales/sales-queries';
import { SalesChartCard } from '@/features/sales/SalesChartCard';
import { useDatedQuery } from '@/features/sales/useDatedQuery';
import type { ScreenProps } from '@/navigation/root-stack';

export function WeeklySalesScreen({ navigation }: ScreenProps<'WeeklySales'>): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatDayAndMonth } = useFormatters();
  const query = useDatedQuery({
    queryKey: ['weeklySales'],
    tables: ['stock_movements'],
    read: listWeeklySales,
  });

  return (
    <ReportPage
      title={t('reports.sales.title')}
      query={query}
      exportButton={
        <ExportButton
          fileName="weekly-sales.csv"
          data={query.data}
          formatData={formatWeeklySalesCsv}
        />
      }
    >
      {(weeks) => (
        <ReportList
          rows={[...weeks].reverse()}
          getRowKey={(week) => week.startsAt}
          renderRow={({ soldQty, ...week }) => (
            <GroupRow
              title={t('reports.sales.weekOf', { date: formatDayAndMonth(week.startsAt) })}
              value={formatCount(soldQty)}
              onPress={() => navigation.navigate('BestSellers', { week })}
            />
          )}
        >
          <IncompleteHistoryNotice />
          <SalesChartCard
            weeks={weeks}
            summary={t('reports.sales.total', {
              qty: sumBy(weeks, (week) => week.soldQty),
              weekCount: weeks.length,
            })}
          />
        </ReportList>
      )}
    </ReportPage>
  );
}
