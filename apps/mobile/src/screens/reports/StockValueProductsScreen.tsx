import Library from 'lucide-react-native/icons/library';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { sumBy } from '@/features/orders/quantities';
import { ExportButton } from '@/features/reports/ExportButton';
import { formatStockedProductsCsv } from '@/features/reports/report-csv';
import { ReportList } from '@/features/reports/ReportList';
import { ReportPage } from '@/features/reports/ReportPage';
import { ProductValueRow } from '@/features/reports/ReportProductRows';
import { calculateCostAmount, listStockedProducts } from '@/features/reports/stock-value';
import { StockValueFigure } from '@/features/reports/StockValueFigure';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import type { ScreenProps } from '@/navigation/root-stack';

export function StockValueProductsScreen({ route }: ScreenProps<'StockValueProducts'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { title, filter } = route.params;
  const query = useLocalQuery({
    queryKey: ['stockedProducts', filter],
    tables: ['products'],
    read: (executor) => listStockedProducts(executor, filter),
  });

  return (
    <ReportPage
      title={title}
      query={query}
      exportButton={
        <ExportButton
          fileName="stock-value.csv"
          data={query.data}
          formatData={formatStockedProductsCsv}
        />
      }
    >
      {(products) => (
        <ReportList
          rows={products}
          getRowKey={({ id }) => id}
          renderRow={(product) => (
            <ProductValueRow
              product={product}
              details={t('orders.lines.qtyAtPrice', {
                qty: product.onHand,
                price: formatMoney(product.costPrice),
              })}
            />
          )}
          emptyState={
            <EmptyState
              icon={Library}
              title={t('reports.value.empty')}
              message={t('reports.value.emptyHint')}
            />
          }
        >
          <StockValueFigure
            value={{
              copyCount: sumBy(products, ({ onHand }) => onHand),
              costAmount: sumBy(products, calculateCostAmount),
              retailAmount: sumBy(products, ({ onHand, retailPrice }) => onHand * retailPrice),
            }}
          />
        </ReportList>
      )}
    </ReportPage>
  );
}
