import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressTrack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { OrderCard } from '@/features/orders/OrderCard';
import { useAccount } from '@/features/session/AccountContext';
import {
  formatOrderName,
  getExpectedDeliveryTime,
  PURCHASE_STATUS_TONES,
} from './purchase-order-display';
import type { PurchaseOrderSummary } from './purchase-order-search';

export const PurchaseOrderCard = memo(function PurchaseOrderCard({
  order,
}: {
  order: PurchaseOrderSummary;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useAccount();
  const { formatDate } = useFormatters();
  const { status, orderedQty, receivedQty } = order;
  const expectedAt = getExpectedDeliveryTime(order, order.leadDays);
  const progressText = t('orders.purchase.receivedProgress', {
    received: receivedQty,
    count: orderedQty,
  });
  const isPartlyReceived = status === 'partly_received';
  const statusLabel =
    status === 'submitted' && isAdmin
      ? t('orders.purchase.needsApproval')
      : t(`orders.purchase.statuses.${status}`);

  return (
    <OrderCard
      title={order.supplierName}
      details={joinDetails(
        formatOrderName(t, order.number),
        isPartlyReceived ? progressText : t('common.titleCount', { count: order.titleCount }),
      )}
      status={{ label: statusLabel, tone: PURCHASE_STATUS_TONES[status] }}
      deadline={
        expectedAt === null
          ? null
          : {
              isoText: expectedAt,
              label: t('orders.purchase.expectedOn', { date: formatDate(expectedAt) }),
            }
      }
      lines={order.firstLines}
      total={order.total}
      onPress={() => navigation.navigate('PurchaseOrder', { orderId: order.id })}
    >
      {isPartlyReceived && (
        <ProgressTrack fraction={receivedQty / orderedQty} label={progressText} color="infoFill" />
      )}
    </OrderCard>
  );
});
