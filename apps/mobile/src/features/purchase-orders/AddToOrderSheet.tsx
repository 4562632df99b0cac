import { useNavigation } from '@react-navigation/native';
import type { Supplier } from '@spineout/logic';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v7 as uuidV7 } from 'uuid';
import { MenuSheet, useSheet, type MenuAction, type SheetProps } from '@/components';
import { selectRows } from '@/database/row-reader';
import { useAction } from '@/features/errors/useAction';
import { executeDerivedMutations } from '@/features/session/derived-mutations';
import { useSession } from '@/features/session/SessionContext';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import { useSuppliers } from '@/features/suppliers/supplier-hooks';
import { SupplierPickerSheet } from '@/features/suppliers/SupplierPickerSheet';
import { useShowToast } from '@/state/AppStoresContext';
import { formatOrderStatus } from './purchase-order-display';
import {
  buildDraftInsert,
  buildPurchaseAdditions,
  type PurchaseRequest,
} from './purchase-order-mutations';

interface AddToOrderSheetProps extends SheetProps {
  requests: PurchaseRequest[];
  usualSupplierId: string | null;
}

/** Adds `requests` to a draft, a submitted order or a new order. */
export function AddToOrderSheet({
  requests,
  usualSupplierId,
  ...sheetProps
}: AddToOrderSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const showToast = useShowToast();
  const supplierSheet = useSheet();
  const suppliers = useSuppliers().data ?? [];
  const { data: orders = [] } = useLocalQuery({
    queryKey: ['editablePurchaseOrders', usualSupplierId],
    tables: ['purchase_orders'],
    read: (executor) =>
      selectRows(
        executor,
        'purchase_orders',
        "WHERE status IN ('draft', 'submitted') ORDER BY supplierId IS ? DESC, createdAt DESC",
        [usualSupplierId],
      ),
  });

  const addRequests = useAction(async (supplier: Supplier, existingOrderId?: string) => {
    const orderId = existingOrderId ?? uuidV7();
    await executeDerivedMutations(session, async (executor) => [
      ...(existingOrderId ? [] : [buildDraftInsert(orderId, supplier.id)]),
      ...(await buildPurchaseAdditions(executor, { id: orderId, supplier }, requests)),
    ]);
    showToast({
      message: t('orders.purchase.destination.added'),
      action: {
        label: t('orders.purchase.destination.open'),
        onPress: () => navigation.navigate('PurchaseOrder', { orderId }),
      },
    });
  });

  const actions = orders.flatMap((order): MenuAction[] => {
    const supplier = suppliers.find(({ id }) => id === order.supplierId);
    if (!supplier) return [];
    return [
      {
        label: supplier.name,
        description: formatOrderStatus(t, order),
        icon: Package,
        onPress: () => addRequests.run(supplier, order.id),
      },
    ];
  });
  const usualSupplier = suppliers.find(({ id, archived }) => id === usualSupplierId && !archived);
  if (usualSupplier) {
    actions.push({
      label: t('orders.purchase.create'),
      description: usualSupplier.name,
      icon: Plus,
      onPress: () => addRequests.run(usualSupplier),
    });
  }
  actions.push({
    label: t(
      usualSupplier ? 'orders.purchase.destination.otherSupplier' : 'orders.purchase.create',
    ),
    icon: Truck,
    onPress: supplierSheet.open,
  });

  return (
    <>
      <MenuSheet {...sheetProps} title={t('orders.purchase.destination.title')} actions={actions} />
      <SupplierPickerSheet {...supplierSheet.props} onSelect={addRequests.run} />
    </>
  );
}
