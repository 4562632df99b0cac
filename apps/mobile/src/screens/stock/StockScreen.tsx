import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, PageScrollView } from '@/components';
import { TabPage } from '@/features/home/TabPage';
import { useTabBarInset } from '@/features/home/useTabBarInset';
import { useProductCounts } from '@/features/products/product-hooks';
import { DEFAULT_PRODUCT_SEARCH } from '@/features/products/product-search';
import { ProductList } from '@/features/products/ProductList';
import { UnrecordedBasketNotice } from '@/features/sales/UnrecordedBasketNotice';
import { useAccount } from '@/features/session/AccountContext';
import { NoMatchesState } from '@/features/stock/NoMatchesState';
import { NoProductsState } from '@/features/stock/NoProductsState';
import { StockFilters } from '@/features/stock/StockFilters';
import { useSyncRefreshControl } from '@/features/sync-status/useSyncRefreshControl';

export function StockScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin, isReadOnly } = useAccount();
  const tabBarInset = useTabBarInset();
  const refreshControl = useSyncRefreshControl();
  const counts = useProductCounts(null);
  const [search, setSearch] = useState(DEFAULT_PRODUCT_SEARCH);
  const isStoreEmpty = counts?.all === 0 && counts.archived === 0;
  const openProduct = useCallback(
    (productId: string) => navigation.navigate('ProductDetail', { productId }),
    [navigation],
  );

  return (
    <TabPage
      title={t('common.tabs.Stock')}
      caption={counts ? t('common.titleCount', { count: counts.all }) : t('common.loading')}
      actions={
        <>
          {isAdmin && !isStoreEmpty && (
            <IconButton
              icon={ChartColumn}
              label={t('reports.title')}
              onPress={() => navigation.navigate('Reports')}
            />
          )}
          {!isReadOnly && (
            <IconButton
              icon={Plus}
              label={t('products.add')}
              onPress={() => navigation.navigate('ProductCreate')}
            />
          )}
        </>
      }
    >
      {isStoreEmpty ? (
        <PageScrollView bottomInset={tabBarInset}>
          <NoProductsState />
        </PageScrollView>
      ) : (
        <>
          <UnrecordedBasketNotice />
          <StockFilters search={search} onChange={setSearch} />
          <ProductList
            search={search}
            onProductPress={openProduct}
            refreshControl={refreshControl}
            contentContainerStyle={{ paddingBottom: tabBarInset }}
            ListEmptyComponent={<NoMatchesState search={search} onChange={setSearch} />}
          />
        </>
      )}
    </TabPage>
  );
}
