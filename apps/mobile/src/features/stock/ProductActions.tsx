import { calculateAvailableQty, type Product } from '@spineout/logic';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, ConfirmSheet, Text, useSheet } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useErrorToast } from '@/features/errors/useErrorToast';
import { OrderProductButton } from '@/features/orders/OrderProductButton';
import { buildArchivedUpdate } from '@/features/products/product-mutations';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { AdjustStockSheet } from './AdjustStockSheet';
import { useRecordMovements } from './useRecordMovements';

/** The footer of Product detail. */
export function ProductActions({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, store } = useAccount();
  const canSell = store.salesSource === 'app';
  const { executeMutations } = useSession();
  const adjustSheet = useSheet();
  const recordMovements = useRecordMovements();
  const restore = useAction(() => executeMutations([buildArchivedUpdate(product.id, false)]));
  const showError = useErrorToast();
  const reservedSheet = useSheet();
  const isFullyReserved = product.reserved > 0 && calculateAvailableQty(product) <= 0;

  // Each press is a sale, even while a sync delays the previous write, so this avoids useAction.
  function sellOne(): void {
    reservedSheet.close();
    recordMovements(
      [{ productId: product.id, delta: -1, reason: 'sale_adjust' }],
      t('stock.soldOne', { title: product.title }),
    ).catch(showError);
  }

  if (product.archived && isAdmin) {
    return <Button icon={ArchiveRestore} label={t('products.restore')} onPress={restore.run} />;
  }
  if (product.archived) {
    return (
      <Text color="textSecondary" align="center">
        {t('products.archivedStaffHint')}
      </Text>
    );
  }
  return (
    <ButtonRow>
      {(isAdmin || canSell) && (
        <Button
          variant="secondary"
          label={t(isAdmin ? 'stock.adjust.action' : 'stock.adjust.refund.label')}
          onPress={adjustSheet.open}
        />
      )}
      <OrderProductButton product={product} />
      {canSell && (
        <Button
          label={t(`stock.sellOne.${product.kind}`)}
          onPress={isFullyReserved ? reservedSheet.open : sellOne}
        />
      )}
      <ConfirmSheet
        {...reservedSheet.props}
        title={t('orders.product.sellReservedTitle')}
        message={t('orders.product.sellReservedMessage')}
        confirmLabel={t('orders.product.sellReserved')}
        onConfirm={sellOne}
      />
      <AdjustStockSheet {...adjustSheet.props} product={product} />
    </ButtonRow>
  );
}
