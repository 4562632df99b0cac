import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PageFooter, SegmentedControl } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { sumBy } from '@/features/orders/quantities';
import { ExportButton } from '@/features/reports/ExportButton';
import { MainFigure } from '@/features/reports/MainFigure';
import { formatUnsoldProductsCsv } from '@/features/reports/report-csv';
import { ReportList } from '@/features/reports/ReportList';
import { ReportPage } from '@/features/reports/ReportPage';
import { ProductValueRow } from '@/features/reports/ReportProductRows';
import { calculateCostAmount } from '@/features/reports/stock-value';
import {
  DEFAULT_UNSOLD_MONTH_COUNT,
  listUnsoldProducts,
  type UnsoldProduct,
} from '@/features/reports/unsold-stock';
import { StartReturnButton } from '@/features/returns/StartReturnButton';
import { IncompleteHistoryNotice } from '@/features/sales/IncompleteHistoryNotice';
import { useDatedQuery } from '@/features/sales/useDatedQuery';
import { useAccount } from '@/features/session/AccountContext';

const MONTH_COUNTS = [3, 6, 12];

export function UnsoldStockScreen(): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const { formatDate, formatMoney } = useFormatters();
  const [monthCount, setMonthCount] = useState(DEFAULT_UNSOLD_MONTH_COUNT);
  const query = useDatedQuery({
    queryKey: ['unsoldProducts', monthCount],
    tables: ['products', 'stock_movements'],
    read: (executor, today) => listUnsoldProducts(executor, today, monthCount),
  });

  function formatDetails({ onHand, lastSoldAt }: UnsoldProduct): string {
    return [
      t('common.copyCount', { count: onHand }),
      lastSoldAt === null
        ? t('reports.unsold.neverSold')
        : t('reports.unsold.lastSold', { date: formatDate(lastSoldAt) }),
    ].join('\n');
  }

  return (
    <ReportPage
      title={t('reports.unsold.title')}
      query={query}
      exportButton={
        <ExportButton
          fileName="unsold-stock.csv"
          data={query.data}
          formatData={formatUnsoldProductsCsv}
        />
      }
    >
      {(products) => (
        <>
          <ReportList
            rows={products}
            getRowKey={({ id }) => id}
            renderRow={(product) => (
              <ProductValueRow product={product} details={formatDetails(product)} />
            )}
            emptyState={
              <EmptyState
                icon={Hourglass}
                title={t('reports.unsold.empty')}
                message={t('reports.unsold.emptyHint', { monthCount })}
              />
            }
          >
            <IncompleteHistoryNotice />
            <SegmentedControl
              segments={MONTH_COUNTS.map((count) => ({
                value: String(count),
                label: t('reports.monthCount', { count }),
              }))}
              value={String(monthCount)}
              onChange={(value) => setMonthCount(Number(value))}
            />
            {products.length > 0 && (
              <MainFigure
                caption={t('reports.unsold.caption')}
                value={formatMoney(sumBy(products, calculateCostAmount))}
                details={t('reports.unsold.summary', { count: products.length, monthCount })}
              />
            )}
          </ReportList>
          {products.length > 0 && !isReadOnly && (
            <PageFooter>
              <StartReturnButton products={products} />
            </PageFooter>
          )}
        </>
      )}
    </ReportPage>
  );
}
