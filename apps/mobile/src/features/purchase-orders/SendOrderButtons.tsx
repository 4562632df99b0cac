import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, GroupRow, IconTile, RowGroup, useSheet } from '@/components';
import { ShareButton } from '@/features/documents/ShareButton';
import { ConfirmMutationSheet } from '@/features/orders/ConfirmMutationSheet';
import { buildPurchaseOrderUpdate } from './purchase-order-mutations';
import type { PurchaseOrderDetail } from './purchase-order-queries';
import { ShareOrderSheet } from './ShareOrderSheet';

/** Shares an approved order and marks it as sent. */
export function SendOrderButtons({ order }: { order: PurchaseOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const shareSheet = useSheet();
  const confirmSheet = useSheet();

  function switchToShareSheet(): void {
    confirmSheet.close();
    shareSheet.open();
  }

  return (
    <ButtonRow>
      <ShareButton onPress={shareSheet.open} />
      <Button label={t('orders.purchase.markSent')} onPress={confirmSheet.open} />
      <ShareOrderSheet {...shareSheet.props} order={order} />
      <ConfirmMutationSheet
        {...confirmSheet.props}
        title={t('orders.purchase.markSentTitle')}
        message={t('orders.purchase.markSentMessage', { supplier: order.supplier.name })}
        confirmLabel={t('orders.purchase.confirmSent')}
        buildMutation={() => buildPurchaseOrderUpdate(order, { status: 'sent' })}
      >
        <RowGroup>
          <GroupRow
            title={t('orders.purchase.share.title')}
            leading={<IconTile icon={Share} />}
            onPress={switchToShareSheet}
          />
        </RowGroup>
      </ConfirmMutationSheet>
    </ButtonRow>
  );
}
