import { useNavigation } from '@react-navigation/native';
import { parseProductCode } from '@spineout/logic';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components';
import { DEFAULT_PRODUCT_SEARCH, type ProductSearch } from '@/features/products/product-search';
import { useAccount } from '@/features/session/AccountContext';
import { NoProductsState } from './NoProductsState';

interface NoMatchesStateProps {
  search: ProductSearch;
  onChange: (search: ProductSearch) => void;
}

export function NoMatchesState({ search, onChange }: NoMatchesStateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isReadOnly } = useAccount();
  const { text, sort } = search;

  if (search.filter !== 'all' || search.locationKey !== null) {
    return (
      <EmptyState icon={SearchX} title={t('common.noMatches')} message={t('stock.noFilterMatches')}>
        <Button
          variant="secondary"
          label={t('stock.clearFilters')}
          onPress={() => onChange({ ...DEFAULT_PRODUCT_SEARCH, text, sort })}
        />
      </EmptyState>
    );
  }
  if (text === '') return <NoProductsState />;

  const parsedCode = parseProductCode(text);
  const code = parsedCode.isValid ? parsedCode.code : undefined;
  return (
    <EmptyState icon={SearchX} title={t('common.noMatches')} message={t('products.noMatchesHint')}>
      {!isReadOnly && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('products.create')}
          onPress={() => navigation.navigate('ProductCreate', { code })}
        />
      )}
    </EmptyState>
  );
}
