import { SALES_WINDOW_DAYS } from '@spineout/logic';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, SegmentedControl } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { sumBy } from '@/features/orders/quantities';
import { ExportButton } from '@/features/reports/ExportButton';
import { MainFigure } from '@/features/reports/MainFigure';
import { formatProductSalesCsv } from '@/features/reports/report-csv';
import { ReportList } from '@/features/reports/ReportList';
import { ReportPage } from '@/features/reports/ReportPage';
import { ProductSalesRow } from '@/features/reports/ReportProductRows';
import { IncompleteHistoryNotice } from '@/features/sales/IncompleteHistoryNotice';
import { getRecentPeriod, listProductSales } from '@/features/sales/sales-queries';
import { useDatedQuery } from '@/features/sales/useDatedQuery';
import type { ScreenProps } from '@/navigation/root-stack';

const DAY_COUNTS = [SALES_WINDOW_DAYS, 90, 365];

export function BestSellersScreen({ route }: ScreenProps<'BestSellers'>): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatDate } = useFormatters();
  const [dayCount, setDayCount] = useState(SALES_WINDOW_DAYS);
  const week = route.params?.week;
  const query = useDatedQuery({
    queryKey: ['productSales', week ?? dayCount],
    tables: ['products', 'stock_movements'],
    read: (executor, today) => listProductSales(executor, week ?? getRecentPeriod(today, dayCount)),
  });

  return (
    <ReportPage
      title={
        week
          ? t('reports.sales.weekOf', { date: formatDate(week.startsAt) })
          : t('reports.bestSellers.title')
      }
      query={query}
      exportButton={
        <ExportButton
          fileName="best-sellers.csv"
          data={query.data}
          formatData={formatProductSalesCsv}
        />
      }
    >
      {(products) => (
        <ReportList
          rows={products}
          getRowKey={({ id }) => id}
          renderRow={(product) => <ProductSalesRow product={product} />}
          emptyState={
            <EmptyState
              icon={ShoppingBag}
              title={t('reports.bestSellers.empty')}
              message={t('reports.bestSellers.emptyHint')}
            />
          }
        >
          <IncompleteHistoryNotice />
          {!week && (
            <SegmentedControl
              segments={DAY_COUNTS.map((count) => ({
                value: String(count),
                label: t('reports.dayCount', { count }),
              }))}
              value={String(dayCount)}
              onChange={(value) => setDayCount(Number(value))}
            />
          )}
          {products.length > 0 && (
            <MainFigure
              caption={t('reports.sales.title')}
              value={formatCount(sumBy(products, (product) => product.soldQty))}
              details={t('common.titleCount', { count: products.length })}
            />
          )}
        </ReportList>
      )}
    </ReportPage>
  );
}
