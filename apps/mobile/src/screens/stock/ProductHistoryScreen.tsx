import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Page,
  RowGroupCell,
  SectionHeader,
  TopBar,
  useListContentStyle,
  VirtualList,
} from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { useProduct } from '@/features/products/product-hooks';
import { usePagedLocalQuery } from '@/features/session/usePagedLocalQuery';
import { HISTORY_TABLES, listHistoryEntries } from '@/features/stock/movement-history';
import { MovementRow } from '@/features/stock/MovementRow';
import type { ScreenProps } from '@/navigation/root-stack';

export function ProductHistoryScreen({ route }: ScreenProps<'ProductHistory'>): ReactNode {
  const { t } = useTranslation();
  const { productId } = route.params;
  const contentStyle = useListContentStyle();
  const { data: product } = useProduct(productId);
  const { query, loadMore } = usePagedLocalQuery({
    queryKey: ['history', productId],
    tables: HISTORY_TABLES,
    read: (executor, limit) => listHistoryEntries(executor, productId, limit),
  });

  return (
    <Page>
      <TopBar title={t('stock.history')} />
      <QueryContent query={query}>
        {(entries) => (
          <VirtualList
            data={entries}
            keyExtractor={(entry) => entry.id}
            renderItem={({ item, index }) => (
              <RowGroupCell index={index} rowCount={entries.length}>
                <MovementRow entry={item} />
              </RowGroupCell>
            )}
            ListHeaderComponent={product && <SectionHeader title={product.title} />}
            contentContainerStyle={contentStyle}
            onEndReached={loadMore}
          />
        )}
      </QueryContent>
    </Page>
  );
}
