import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineQueryContent } from '@/features/errors/InlineQueryContent';
import { sumBy } from '@/features/orders/quantities';
import { listWeeklySales } from './sales-queries';
import { SalesChartCard } from './SalesChartCard';
import { useDatedQuery } from './useDatedQuery';

export function ProductSalesCard({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useDatedQuery({
    queryKey: ['weeklySales', productId],
    tables: ['stock_movements'],
    read: (executor, today) => listWeeklySales(executor, today, productId),
  });
  return (
    <InlineQueryContent query={query}>
      {(weeks) => (
        <SalesChartCard
          size="small"
          weeks={weeks}
          summary={t('reports.sales.total', {
            qty: sumBy(weeks, (week) => week.soldQty),
            weekCount: weeks.length,
          })}
        />
      )}
    </InlineQueryContent>
  );
}
