import { StackActions, useNavigation } from '@react-navigation/native';
import { calculateOutstandingQty, deriveRemainderOrderId, type Supplier } from '@spineout/logic';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxRow, ConfirmSheet, RowGroup, type SheetProps, useSheet } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { sumBy } from '@/features/orders/quantities';
import { useSession } from '@/features/session/SessionContext';
import { SupplierPickerSheet } from '@/features/suppliers/SupplierPickerSheet';
import { buildOrderClosure } from './purchase-order-mutations';
import type { PurchaseOrderDetail } from './purchase-order-queries';

/** Closes a short delivery, and optionally moves its outstanding copies to a new draft. */
export function CloseOrderSheet({
  order,
  ...sheetProps
}: SheetProps & { order: PurchaseOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { executeMutations } = useSession();
  const supplierSheet = useSheet();
  const [isReordering, setIsReordering] = useState(true);
  const closeOrder = useAction(() => executeMutations([buildOrderClosure(order)]));
  const closeAndReorder = useAction(async (supplier: Supplier) => {
    await executeMutations([buildOrderClosure(order, supplier.id)]);
    const orderId = deriveRemainderOrderId(order.id);
    navigation.dispatch(StackActions.replace('PurchaseOrder', { orderId }));
  });

  function confirmClosure(): void {
    sheetProps.onClose();
    if (isReordering) supplierSheet.open();
    else closeOrder.run();
  }

  return (
    <>
      <ConfirmSheet
        {...sheetProps}
        title={t('orders.purchase.close.title')}
        message={t('orders.purchase.close.message', {
          count: sumBy(order.lines, calculateOutstandingQty),
        })}
        confirmLabel={t('orders.purchase.close.confirm')}
        onConfirm={confirmClosure}
      >
        <RowGroup>
          <CheckboxRow
            title={t('orders.purchase.close.reorder')}
            subtitle={t('orders.purchase.close.reorderHint')}
            isChecked={isReordering}
            onPress={() => setIsReordering(!isReordering)}
          />
        </RowGroup>
      </ConfirmSheet>
      <SupplierPickerSheet {...supplierSheet.props} onSelect={closeAndReorder.run} />
    </>
  );
}
