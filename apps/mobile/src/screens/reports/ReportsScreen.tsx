import { SALES_WINDOW_DAYS } from '@spineout/logic';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, PageScrollView, RowGroup, SectionHeader, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { COUNT_REPORT_MONTH_COUNT } from '@/features/reports/count-differences';
import { ExportMenu } from '@/features/reports/ExportMenu';
import { readReportOverview } from '@/features/reports/report-overview';
import { ReportPage } from '@/features/reports/ReportPage';
import { ProductSalesRow } from '@/features/reports/ReportProductRows';
import { StockValueFigure } from '@/features/reports/StockValueFigure';
import { DEFAULT_UNSOLD_MONTH_COUNT } from '@/features/reports/unsold-stock';
import { IncompleteHistoryNotice } from '@/features/sales/IncompleteHistoryNotice';
import { SalesChartCard } from '@/features/sales/SalesChartCard';
import { useDatedQuery } from '@/features/sales/useDatedQuery';
import type { ScreenProps } from '@/navigation/root-stack';

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMoneyDelta } = useFormatters();
  const query = useDatedQuery({
    queryKey: ['reportOverview'],
    tables: ['products', 'stock_movements', 'counts'],
    read: readReportOverview,
  });

  return (
    <ReportPage title={t('reports.title')} query={query} exportButton={<ExportMenu />}>
      {({ stockValue, weeks, bestSellers, unsoldTitleCount, unsoldAmount, varianceAmount }) => (
        <PageScrollView>
          <IncompleteHistoryNotice />
          <StockValueFigure value={stockValue} onPress={() => navigation.navigate('StockValue')} />
          <SalesChartCard
            weeks={weeks}
            summary={t('reports.sales.thisWeek', { qty: weeks.at(-1)?.soldQty ?? 0 })}
            onPress={() => navigation.navigate('WeeklySales')}
          />
          <VStack>
            <SectionHeader
              title={joinDetails(
                t('reports.bestSellers.title'),
                t('reports.dayCount', { count: SALES_WINDOW_DAYS }),
              )}
              action={{
                label: t('common.seeAll'),
                onPress: () => navigation.navigate('BestSellers'),
              }}
            />
            <RowGroup>
              {bestSellers.map((product) => (
                <ProductSalesRow key={product.id} product={product} />
              ))}
              {bestSellers.length === 0 && (
                <GroupRow
                  title={t('reports.bestSellers.empty')}
                  subtitle={t('reports.bestSellers.emptyHint')}
                  leading={<IconTile icon={ShoppingBag} />}
                />
              )}
            </RowGroup>
          </VStack>
          <RowGroup>
            <GroupRow
              title={t('reports.unsold.summary', {
                count: unsoldTitleCount,
                monthCount: DEFAULT_UNSOLD_MONTH_COUNT,
              })}
              subtitle={
                unsoldTitleCount > 0
                  ? t('reports.unsold.summaryHint', { amount: formatMoney(unsoldAmount) })
                  : t('reports.unsold.empty')
              }
              leading={<IconTile icon={Hourglass} color="warning" />}
              onPress={() => navigation.navigate('UnsoldStock')}
            />
            <GroupRow
              title={t('reports.counts.title')}
              subtitle={t('reports.counts.summary', {
                amount: formatMoneyDelta(varianceAmount),
                monthCount: COUNT_REPORT_MONTH_COUNT,
              })}
              leading={<IconTile icon={ClipboardCheck} />}
              onPress={() => navigation.navigate('CountDifferences')}
            />
          </RowGroup>
        </PageScrollView>
      )}
    </ReportPage>
  );
}
