import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components';
import { useAccount } from '@/features/session/AccountContext';

// Wraps the English title after its dash.
const TITLE_MAX_WIDTH = 226;

export function NoProductsState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin, isReadOnly } = useAccount();
  if (isReadOnly) return <EmptyState icon={LibraryBig} title={t('stock.empty.readOnlyTitle')} />;

  return (
    <EmptyState
      icon={LibraryBig}
      title={t('stock.empty.title')}
      titleMaxWidth={TITLE_MAX_WIDTH}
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
