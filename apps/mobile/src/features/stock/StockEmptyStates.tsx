import { useNavigation } from '@react-navigation/native';
import { parseProductCode } from '@spineout/logic';
import FileUp from 'lucide-react-native/icons/file-up';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components';
import { DEFAULT_PRODUCT_SEARCH, type ProductSearch } from '@/features/products/product-search';
import { useAccount } from '@/features/session/AccountContext';

export function NoProductsState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin, isReadOnly } = useAccount();
  if (isReadOnly) return <EmptyState icon={LibraryBig} title={t('stock.empty.readOnlyTitle')} />;

  return (
    <EmptyState
      icon={LibraryBig}
      title={t('stock.empty.title')}
      message={t(isAdmin ? 'stock.empty.importMessage' : 'stock.empty.message')}
    >
      <Button
        icon={ScanBarcode}
        label={t('stock.empty.scan')}
        onPress={() => navigation.navigate('Scanner')}
      />
      {isAdmin ? (
        <Button
          variant="secondary"
          icon={FileUp}
          label={t('stock.empty.importFile')}
          onPress={() => navigation.navigate('ProductImport')}
        />
      ) : (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('stock.empty.addByHand')}
          onPress={() => navigation.navigate('ProductCreate')}
        />
      )}
    </EmptyState>
  );
}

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
