import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ConfirmSheet, PageFooter, SegmentedControl, useSheet, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { LineList } from '@/features/orders/LineList';
import { TotalsCard } from '@/features/orders/TotalsCard';
import { ProductScanPanel } from '@/features/scanning/ProductScanPanel';
import { spacing } from '@/theme';
import type { Basket } from './basket-hooks';
import {
  calculateSaleTotals,
  countSaleItems,
  includesReservedCopy,
  SALE_MODES,
} from './sale-lines';
import { SaleLineRow } from './SaleLineRow';
import { useBasketActions } from './useBasketActions';

export function BasketEditor({ mode, lines }: Basket): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { addProduct, changeQty, changeMode, clearBasket, recordBasket } = useBasketActions();
  const reservedSheet = useSheet();
  const itemCount = countSaleItems(lines);
  const totals = calculateSaleTotals(lines);
  const reservedLine = mode === 'sale' ? lines.find(includesReservedCopy) : undefined;
  const clearAction = { label: t('sales.clear'), onPress: () => clearBasket({ mode, lines }) };

  return (
    <>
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
            onChange={changeMode}
          />
        }
        sectionTitle={t('sales.itemCount', { count: itemCount })}
        sectionAction={itemCount > 0 ? clearAction : undefined}
        emptyTitle={t('sales.empty')}
        emptyHint={t('sales.emptyHint')}
        footer={itemCount > 0 && <TotalsCard totals={totals} balanceLabel={t('sales.total')} />}
      />
      <PageFooter>
        <Button
          label={t(`sales.${mode}.submit`, { total: formatMoney(totals.total) })}
          isDisabled={itemCount === 0}
          isBusy={recordBasket.isBusy}
          onPress={reservedLine ? reservedSheet.open : recordBasket.run}
        />
      </PageFooter>
      <ConfirmSheet
        {...reservedSheet.props}
        title={t('orders.product.sellReservedTitle')}
        message={t('sales.reservedMessage', { title: reservedLine?.title })}
        confirmLabel={t('orders.product.sellReserved')}
        onConfirm={() => {
          reservedSheet.close();
          recordBasket.run();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scanner: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
