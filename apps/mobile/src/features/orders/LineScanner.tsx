import type { Product } from '@spineout/logic';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { VStack } from '@/components';
import { ProductScanPanel } from '@/features/scanning/ProductScanPanel';
import { spacing } from '@/theme';
import { ScanResultRow, type ScanResult } from './ScanResultRow';

interface LineScannerProps {
  onProduct: (product: Product) => Promise<void>;
  /** Returns the current state of the product that was scanned last, if it still has a line. */
  describeProduct: (productId: string) => ScanResult | null;
}

/** A scan panel that stays above a `LineList`, with the result of the last scan. */
export function LineScanner({ onProduct, describeProduct }: LineScannerProps): ReactNode {
  const [lastProductId, setLastProductId] = useState<string | null>(null);
  const result = lastProductId === null ? null : describeProduct(lastProductId);

  async function handleProduct(product: Product): Promise<void> {
    await onProduct(product);
    setLastProductId(product.id);
  }

  return (
    <VStack gap="sm" style={styles.container}>
      <ProductScanPanel onProduct={handleProduct} />
      <ScanResultRow result={result} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
