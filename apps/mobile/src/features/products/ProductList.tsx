import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { PageRowSeparator, VirtualList } from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { useProductSearch } from './product-hooks';
import type { ProductSearch, ProductSummary } from './product-search';
import { ProductRow } from './ProductRow';

type ListProps = Pick<
  FlashListProps<ProductSummary>,
  'ListEmptyComponent' | 'contentContainerStyle' | 'refreshControl'
>;

interface ProductListProps extends ListProps {
  search: ProductSearch;
  onProductPress: (productId: string) => void;
}

export function ProductList({ search, onProductPress, ...listProps }: ProductListProps): ReactNode {
  const listRef = useRef<FlashListRef<ProductSummary>>(null);
  const { query, loadMore } = useProductSearch(search);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  return (
    <QueryContent query={query}>
      {(products) => (
        <VirtualList
          ref={listRef}
          data={products}
          keyExtractor={(product) => product.id}
          renderItem={({ item }) => <ProductRow product={item} onPress={onProductPress} />}
          ItemSeparatorComponent={PageRowSeparator}
          keyboardDismissMode="on-drag"
          onEndReached={loadMore}
          onEndReachedThreshold={2}
          {...listProps}
        />
      )}
    </QueryContent>
  );
}
