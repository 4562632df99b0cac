import { StackActions, useNavigation } from '@react-navigation/native';
import { calculateOutstandingQty, type Supplier } from '@spineout/logic';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v7 as uuidV7 } from 'uuid';
import { CheckboxRow, ConfirmSheet, RowGroup, type SheetProps, useSheet } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { sumBy } from '@/features/orders/quantities';
import { useSession } from '@/features/session/SessionContext';
import { SupplierPickerSheet } from '@/features/suppliers/SupplierPickerSheet';
import {
  buildDraftInsert,
  buildPurchaseOrderUpdate,
  buildRemainderLines,
} from './purchase-order-mutations';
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
  const closure = buildPurchaseOrderUpdate(order, { status: 'closed' });
  const closeOrder = useAction(() => executeMutations([closure]));
  const closeAndReorder = useAction(async (supplier: Supplier) => {
    const orderId = uuidV7();
    await executeMutations([
      closure,
      buildDraftInsert(orderId, supplier.id),
      ...buildRemainderLines(order, orderId),
    ]);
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
