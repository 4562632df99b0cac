import type { Product } from '@spineout/logic';
import Search from 'lucide-react-native/icons/search';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, useSheet } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { MoreActionsButton } from '@/features/orders/MoreActionsButton';
import { ProductSearchSheet } from '@/features/products/ProductSearchSheet';
import { useSession } from '@/features/session/SessionContext';
import type { ReceiptDraft } from './receipt-draft';
import { createScanAction, deleteDraftScans, recordDraftAction } from './receipt-scans';

export function ReceivingMenu({ draft }: { draft: ReceiptDraft }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const searchSheet = useSheet();
  const discardSheet = useSheet();
  const addProduct = useAction((product: Product) =>
    recordDraftAction(session, draft.orderId, createScanAction(product.id)),
  );
  const discardScans = useAction(() => {
    discardSheet.close();
    return deleteDraftScans(session.database, draft.orderId);
  });

  return (
    <>
      <MoreActionsButton
        title={t('orders.receiving.title')}
        actions={[
          { label: t('orders.receiving.addBySearch'), icon: Search, onPress: searchSheet.open },
          {
            label: t('orders.receiving.discard'),
            icon: Trash2,
            isDestructive: true,
            isHidden: draft.firstScan === null,
            onPress: discardSheet.open,
          },
        ]}
      />
      <ProductSearchSheet {...searchSheet.props} onSelect={addProduct.run} />
      <ConfirmSheet
        {...discardSheet.props}
        title={t('orders.receiving.discardTitle')}
        message={t('orders.receiving.discardMessage')}
        confirmLabel={t('orders.receiving.discard')}
        isDestructive
        onConfirm={discardScans.run}
      />
    </>
  );
}
