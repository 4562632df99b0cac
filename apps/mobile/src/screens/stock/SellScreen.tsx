import type { Product } from '@spineout/logic';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  ConfirmSheet,
  Page,
  PageFooter,
  SegmentedControl,
  TopBar,
  useSheet,
  VStack,
} from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useUnsavedChangesGuard } from '@/features/forms/useUnsavedChangesGuard';
import { LineList } from '@/features/orders/LineList';
import { addLineCopy, changeLineQty, sumBy } from '@/features/orders/quantities';
import { TotalsCard } from '@/features/orders/TotalsCard';
import {
  calculateSaleTotals,
  includesReservedCopy,
  mergeSaleLines,
  SALE_MODES,
  type SaleLine,
  type SaleMode,
} from '@/features/sales/sale-lines';
import { SaleLineRow } from '@/features/sales/SaleLineRow';
import { ProductScanPanel } from '@/features/scanning/ProductScanPanel';
import { useRecordMovements } from '@/features/stock/useRecordMovements';
import { useShowToast } from '@/state/AppStoresContext';
import { spacing } from '@/theme';

export function SellScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const recordMovements = useRecordMovements();
  const showToast = useShowToast();
  const reservedSheet = useSheet();
  const [mode, setMode] = useState<SaleMode>('sale');
  const [lines, setLines] = useState<SaleLine[]>([]);
  const { promptSheet } = useUnsavedChangesGuard(lines.length > 0);
  const itemCount = sumBy(lines, (line) => line.qty);
  const totals = calculateSaleTotals(lines);
  const total = formatMoney(totals.total);
  const reservedLine = mode === 'sale' ? lines.find(includesReservedCopy) : undefined;

  function addProduct(product: Product): Promise<void> {
    setLines((currentLines) => addLineCopy(currentLines, product));
    return Promise.resolve();
  }

  function changeQty(line: SaleLine, delta: number): void {
    setLines((currentLines) => changeLineQty(currentLines, line.id, delta));
  }

  function clearLines(): void {
    setLines([]);
    showToast({
      message: t('sales.cleared'),
      action: {
        label: t('common.undo'),
        onPress: () => setLines((newLines) => mergeSaleLines(newLines, lines)),
      },
    });
  }

  const recordLines = useAction(async () => {
    reservedSheet.close();
    await recordMovements(
      lines.map(({ id, qty }) => ({
        productId: id,
        delta: mode === 'sale' ? -qty : qty,
        reason: 'sale_adjust',
      })),
      t(`sales.${mode}.done`, { count: itemCount, total }),
    );
    // Subtracting keeps a copy that was scanned during the write.
    for (const line of lines) changeQty(line, -line.qty);
    setMode('sale');
  });

  return (
    <Page>
      <TopBar title={t('sales.title')} dismissal="close" />
      <VStack style={styles.scanner}>
        <ProductScanPanel onProduct={addProduct} />
      </VStack>
      <LineList
        lines={lines}
        renderLine={(line) => (
          <SaleLineRow line={line} mode={mode} onStep={(delta) => changeQty(line, delta)} />
        )}
        onRemove={(line) => changeQty(line, -line.qty)}
        header={
          <SegmentedControl
            segments={SALE_MODES.map((value) => ({ value, label: t(`sales.${value}.label`) }))}
            value={mode}
            onChange={setMode}
          />
        }
        sectionTitle={t('sales.itemCount', { count: itemCount })}
        sectionAction={itemCount > 0 ? { label: t('sales.clear'), onPress: clearLines } : undefined}
        emptyTitle={t('sales.empty')}
        emptyHint={t('sales.emptyHint')}
        footer={itemCount > 0 && <TotalsCard totals={totals} balanceLabel={t('sales.total')} />}
      />
      <PageFooter>
        <Button
          label={t(`sales.${mode}.submit`, { total })}
          isDisabled={itemCount === 0}
          isBusy={recordLines.isBusy}
          onPress={reservedLine ? reservedSheet.open : recordLines.run}
        />
      </PageFooter>
      <ConfirmSheet
        {...reservedSheet.props}
        title={t('orders.product.sellReservedTitle')}
        message={t('sales.reservedMessage', { title: reservedLine?.title })}
        confirmLabel={t('orders.product.sellReserved')}
        onConfirm={recordLines.run}
      />
      {promptSheet}
    </Page>
  );
}

const styles = StyleSheet.create({
  scanner: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
