import type { Product } from '@spineout/logic';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet, EmptyState, SearchInput, VStack, type SheetProps } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useSession } from '@/features/session/SessionContext';
import { spacing } from '@/theme';
import { findProductById } from './product-queries';
import { DEFAULT_PRODUCT_SEARCH } from './product-search';
import { ProductList } from './ProductList';

interface ProductSearchSheetProps extends SheetProps {
  /** A rejection is shown as a toast. */
  onSelect: (product: Product) => Promise<void> | void;
}

export function ProductSearchSheet({
  onSelect,
  ...sheetProps
}: ProductSearchSheetProps): ReactNode {
  const { t } = useTranslation();
  const { database } = useSession();
  const selectProduct = useAction(async (productId: string) => {
    const product = await database.read((executor) => findProductById(executor, productId));
    sheetProps.onClose();
    if (product) await onSelect(product);
  });

  return (
    <BottomSheet {...sheetProps} title={t('products.find')} layout="list">
      <SearchResults onProductPress={selectProduct.run} />
    </BottomSheet>
  );
}

function SearchResults({
  onProductPress,
}: {
  onProductPress: (productId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState(DEFAULT_PRODUCT_SEARCH);
  return (
    <>
      <VStack style={styles.search}>
        <SearchInput
          autoFocus
          placeholder={t('stock.searchPlaceholder')}
          value={search.text}
          onChangeText={(text) => setSearch({ ...search, text })}
        />
      </VStack>
      <ProductList
        search={search}
        onProductPress={onProductPress}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('common.noMatches')}
            message={t('products.noMatchesHint')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
