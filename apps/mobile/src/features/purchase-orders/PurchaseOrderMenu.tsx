import {
  canChangePurchaseStatus,
  isPurchaseOrderEditable,
  noteSchema,
  type PurchaseOrderStatus,
  type Supplier,
} from '@spineout/logic';
import Ban from 'lucide-react-native/icons/ban';
import PackageX from 'lucide-react-native/icons/package-x';
import Share from 'lucide-react-native/icons/share';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, useSheet } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { ConfirmMutationSheet } from '@/features/orders/ConfirmMutationSheet';
import { MoreActionsButton } from '@/features/orders/MoreActionsButton';
import { OptionalTextForm } from '@/features/orders/OptionalTextForm';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { SupplierPickerSheet } from '@/features/suppliers/SupplierPickerSheet';
import { CloseOrderSheet } from './CloseOrderSheet';
import { buildPurchaseOrderUpdate } from './purchase-order-mutations';
import type { PurchaseOrderDetail } from './purchase-order-queries';
import { ShareOrderSheet } from './ShareOrderSheet';

/** The top bar's button for the secondary actions on `order`. */
export function PurchaseOrderMenu({ order }: { order: PurchaseOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const { member, isReadOnly } = useAccount();
  const { executeMutations } = useSession();
  const shareSheet = useSheet();
  const noteSheet = useSheet();
  const supplierSheet = useSheet();
  const closeSheet = useSheet();
  const cancelSheet = useSheet();
  const changeSupplier = useAction(({ id }: Supplier) =>
    executeMutations([buildPurchaseOrderUpdate(order, { supplierId: id })]),
  );
  const returnToDraft = useAction(() =>
    executeMutations([buildPurchaseOrderUpdate(order, { status: 'draft' })]),
  );

  const isEditable = isPurchaseOrderEditable(order.status) && !isReadOnly;
  const canChangeTo = (status: PurchaseOrderStatus): boolean =>
    !isReadOnly && canChangePurchaseStatus(member.role, order.status, status);

  async function saveNote(note: string | null, initialNote: string | null): Promise<void> {
    await executeMutations([buildPurchaseOrderUpdate({ ...order, note: initialNote }, { note })]);
    noteSheet.close();
  }

  return (
    <>
      <MoreActionsButton
        title={order.supplier.name}
        actions={[
          { label: t('orders.purchase.share.title'), icon: Share, onPress: shareSheet.open },
          {
            label: t('orders.purchase.note'),
            icon: StickyNote,
            isHidden: !isEditable,
            onPress: noteSheet.open,
          },
          {
            label: t('orders.purchase.changeSupplier'),
            icon: Truck,
            isHidden: !isEditable,
            onPress: supplierSheet.open,
          },
          {
            label: t('orders.purchase.returnToDraft'),
            icon: Undo2,
            isHidden: !canChangeTo('draft'),
            onPress: returnToDraft.run,
          },
          {
            label: t('orders.purchase.close.action'),
            icon: PackageX,
            isHidden: !canChangeTo('closed'),
            onPress: closeSheet.open,
          },
          {
            label: t('orders.cancel'),
            icon: Ban,
            isDestructive: true,
            isHidden: !canChangeTo('cancelled'),
            onPress: cancelSheet.open,
          },
        ]}
      />
      <ShareOrderSheet {...shareSheet.props} order={order} />
      <BottomSheet {...noteSheet.props} title={t('orders.purchase.note')}>
        <OptionalTextForm
          label={t('common.optionalNote')}
          multiline
          storedText={order.note}
          schema={noteSchema}
          onSave={saveNote}
        />
      </BottomSheet>
      <SupplierPickerSheet
        {...supplierSheet.props}
        supplierId={order.supplierId}
        onSelect={changeSupplier.run}
      />
      <CloseOrderSheet {...closeSheet.props} order={order} />
      <ConfirmMutationSheet
        {...cancelSheet.props}
        title={t('orders.cancelTitle')}
        message={t('orders.purchase.cancelMessage')}
        confirmLabel={t('orders.cancel')}
        cancelLabel={t('orders.keep')}
        isDestructive
        buildMutation={() => buildPurchaseOrderUpdate(order, { status: 'cancelled' })}
      />
    </>
  );
}
