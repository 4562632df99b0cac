import type { Product, ValidProductCode } from '@spineout/logic';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { IconButton, useSheet, VStack } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { ArchivedProductSheet } from '@/features/products/ArchivedProductSheet';
import { findProductByCode } from '@/features/products/product-queries';
import { ProductSearchSheet } from '@/features/products/ProductSearchSheet';
import { QuickCreateSheet } from '@/features/products/QuickCreateSheet';
import { useSession } from '@/features/session/SessionContext';
import { CodeEntrySheet } from './CodeEntrySheet';
import { HardwareScannerInput } from './HardwareScannerInput';
import { ScanPanel } from './ScanPanel';
import { useScanInput } from './useScanInput';

interface ProductScanPanelProps {
  /**
   * Called once per scan, possibly before the previous call has settled. The success feedback plays
   * when it resolves. A rejection shows as an error toast.
   */
  onProduct: (product: Product) => Promise<void>;
  /** Pass true while another text field of the screen has the focus. */
  isTextFieldFocused?: boolean;
  /** The location of a product that is created from an unknown code. */
  newProductLocation?: string | null;
}

/** Yields products by camera, hardware scanner, typed code or search, and creates unknown ones. */
export function ProductScanPanel({
  onProduct,
  isTextFieldFocused,
  newProductLocation,
}: ProductScanPanelProps): ReactNode {
  const { t } = useTranslation();
  const { database } = useSession();
  const codeSheet = useSheet();
  const searchSheet = useSheet();
  const [unknownCodes, setUnknownCodes] = useState<ValidProductCode[]>([]);
  const [archivedProduct, setArchivedProduct] = useState<Product | null>(null);
  const selectProduct = useAction(onProduct);

  const scanInput = useScanInput(async (code) => {
    const product = await database.read((executor) =>
      findProductByCode(executor, code.lookupCodes),
    );
    if (!product) {
      setUnknownCodes((codes) => [...codes, code]);
      return 'error';
    }
    if (product.archived) {
      setArchivedProduct(product);
      return 'error';
    }
    await onProduct(product);
    AccessibilityInfo.announceForAccessibility(product.title);
    return 'success';
  });

  // A fast hardware scanner can deliver several unknown codes before the sheet opens.
  const [unknownCode] = unknownCodes;
  function finishUnknownCode(isCreated: boolean): void {
    const repeatedScans = unknownCodes.filter(({ code }) => code === unknownCode?.code);
    setUnknownCodes((codes) => codes.filter(({ code }) => code !== unknownCode?.code));
    if (isCreated) repeatedScans.forEach(scanInput.submitCode);
  }

  // A member with a hardware scanner may keep scanning without noticing that a scan opened a sheet.
  const isPromptOpen = unknownCode !== undefined || archivedProduct !== null;

  return (
    <VStack>
      <ScanPanel scanInput={scanInput}>
        <IconButton icon={KeyboardIcon} label={t('scanning.typeCode')} onPress={codeSheet.open} />
      </ScanPanel>
      {(scanInput.isListening || isPromptOpen) && !isTextFieldFocused && (
        <HardwareScannerInput
          onScan={scanInput.submitScannerText}
          shouldReclaimFocus={!isPromptOpen}
        />
      )}
      <CodeEntrySheet
        {...codeSheet.props}
        submitLabel={t('common.add')}
        onCode={scanInput.submitCode}
        onSearch={searchSheet.open}
      />
      <ProductSearchSheet {...searchSheet.props} onSelect={selectProduct.run} />
      <QuickCreateSheet
        code={unknownCode?.code ?? null}
        location={newProductLocation}
        onClose={() => finishUnknownCode(false)}
        onCreated={() => finishUnknownCode(true)}
      />
      <ArchivedProductSheet
        product={archivedProduct}
        onClose={() => setArchivedProduct(null)}
        onRestored={selectProduct.run}
      />
    </VStack>
  );
}
