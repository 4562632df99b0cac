import { useNavigation } from '@react-navigation/native';
import type { Supplier } from '@spineout/logic';
import type { ReactNode } from 'react';
import { v7 as uuidV7 } from 'uuid';
import type { SheetProps } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useSession } from '@/features/session/SessionContext';
import { SupplierPickerSheet } from '@/features/suppliers/SupplierPickerSheet';
import { buildDraftInsert } from './purchase-order-mutations';

/** Asks for a supplier, then creates a draft and opens it. */
export function NewPurchaseOrderSheet(sheetProps: SheetProps): ReactNode {
  const navigation = useNavigation();
  const { executeMutations } = useSession();
  const createDraft = useAction(async (supplier: Supplier) => {
    const orderId = uuidV7();
    await executeMutations([buildDraftInsert(orderId, supplier.id)]);
    navigation.navigate('PurchaseOrder', { orderId });
  });
  return <SupplierPickerSheet {...sheetProps} onSelect={createDraft.run} />;
}
