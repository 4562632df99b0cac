import { useIsFocused } from '@react-navigation/native';
import type { Product } from '@spineout/logic';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StatusBar } from 'react-native';
import { Button, useSheet } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { ArchivedProductSheet } from '@/features/products/ArchivedProductSheet';
import { findProductByCode } from '@/features/products/product-queries';
import { ProductSearchSheet } from '@/features/products/ProductSearchSheet';
import { SellModeButton } from '@/features/sales/SellModeButton';
import { CodeEntrySheet } from '@/features/scanning/CodeEntrySheet';
import { FullScreenViewfinder } from '@/features/scanning/FullScreenViewfinder';
import { ManualEntryPage } from '@/features/scanning/ManualEntryPage';
import { UnknownCodeCard } from '@/features/scanning/UnknownCodeCard';
import { useScanInput } from '@/features/scanning/useScanInput';
import { useSession } from '@/features/session/SessionContext';
import type { ScreenProps } from '@/navigation/root-stack';
import { ColorSchemeContext } from '@/theme';

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>): ReactNode {
  const { t } = useTranslation();
  const { database } = useSession();
  const { formatCount } = useFormatters();
  const isFocused = useIsFocused();
  const codeSheet = useSheet();
  const searchSheet = useSheet();
  const [unknownCode, setUnknownCode] = useState<string | null>(null);
  const [archivedProduct, setArchivedProduct] = useState<Product | null>(null);

  const scanInput = useScanInput(async ({ code, lookupCodes }) => {
    const product = await database.read((executor) => findProductByCode(executor, lookupCodes));
    setUnknownCode(product ? null : code);
    if (product?.archived) setArchivedProduct(product);
    else if (product) openProduct(product);
    return 'success';
  });
  const cameraState = scanInput.camera.state;

  function openProduct(product: Product): void {
    const onHandText = t('stock.onHandCount', { qty: formatCount(product.onHand) });
    AccessibilityInfo.announceForAccessibility(
      joinDetails(product.title, onHandText, product.location),
    );
    setUnknownCode(null);
    navigation.navigate('ProductDetail', { productId: product.id });
  }

  function createProduct(code: string | undefined): void {
    setUnknownCode(null);
    setArchivedProduct(null);
    navigation.navigate('ProductCreate', { code });
  }

  return (
    <>
      {cameraState === 'ready' || cameraState === 'loading' ? (
        <ColorSchemeContext value="dark">
          {isFocused && <StatusBar barStyle="light-content" />}
          <FullScreenViewfinder
            scanInput={scanInput}
            onTypeCode={codeSheet.open}
            onSearch={searchSheet.open}
            extraAction={<SellModeButton />}
          >
            {unknownCode !== null && (
              <UnknownCodeCard
                code={unknownCode}
                onCreate={() => createProduct(unknownCode)}
                onTypeCode={codeSheet.open}
                onDismiss={() => setUnknownCode(null)}
              />
            )}
          </FullScreenViewfinder>
        </ColorSchemeContext>
      ) : (
        <ManualEntryPage
          scanInput={scanInput}
          problem={cameraState}
          extraAction={<SellModeButton variant="secondary" />}
          onSearch={searchSheet.open}
        >
          {unknownCode !== null && (
            <UnknownCodeCard
              code={unknownCode}
              onCreate={() => createProduct(unknownCode)}
              onDismiss={() => setUnknownCode(null)}
            />
          )}
        </ManualEntryPage>
      )}
      <CodeEntrySheet
        {...codeSheet.props}
        submitLabel={t('scanning.lookUp')}
        onCode={scanInput.submitCode}
        onSearch={searchSheet.open}
      />
      <ProductSearchSheet {...searchSheet.props} onSelect={openProduct} />
      <ArchivedProductSheet
        product={archivedProduct}
        onClose={() => setArchivedProduct(null)}
        onRestored={openProduct}
      >
        <Button
          variant="secondary"
          label={t('products.createInstead')}
          onPress={() => createProduct(archivedProduct?.code)}
        />
      </ArchivedProductSheet>
    </>
  );
}
