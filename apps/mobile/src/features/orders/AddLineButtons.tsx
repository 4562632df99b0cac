import type { Product } from '@spineout/logic';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, useSheet } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { ProductSearchSheet } from '@/features/products/ProductSearchSheet';

interface AddLineButtonsProps {
  onScan: () => void;
  onProduct: (product: Product) => Promise<void>;
}

export function AddLineButtons({ onScan, onProduct }: AddLineButtonsProps): ReactNode {
  const { t } = useTranslation();
  const searchSheet = useSheet();
  const addProduct = useAction(onProduct);
  return (
    <ButtonRow>
      <Button variant="secondary" icon={ScanBarcode} label={t('common.scan')} onPress={onScan} />
      <Button
        variant="secondary"
        icon={Search}
        label={t('common.search')}
        onPress={searchSheet.open}
      />
      <ProductSearchSheet {...searchSheet.props} onSelect={addProduct.run} />
    </ButtonRow>
  );
}
