import { useNavigation } from '@react-navigation/native';
import { calculatePurchaseTotals } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressTrack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { OrderCard } from '@/features/orders/OrderCard';
import { sumBy } from '@/features/orders/quantities';
import { useAccount } from '@/features/session/AccountContext';
import {
  countTitles,
  formatOrderName,
  getExpectedDeliveryTime,
  PURCHASE_STATUS_TONES,
} from './purchase-order-display';
import type { PurchaseOrderDetail } from './purchase-order-queries';

export function PurchaseOrderCard({ order }: { order: PurchaseOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useAccount();
  const { formatDate } = useFormatters();
  const { status, supplier, lines } = order;
  const expectedAt = getExpectedDeliveryTime(order, supplier.leadDays);
  const orderedQty = sumBy(lines, (line) => line.qtyOrdered);
  const receivedQty = sumBy(lines, (line) => line.qtyReceived);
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
      title={supplier.name}
      details={joinDetails(
        formatOrderName(t, order.number),
        isPartlyReceived ? progressText : t('common.titleCount', { count: countTitles(lines) }),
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
      lines={lines}
      total={calculatePurchaseTotals(lines).total}
      onPress={() => navigation.navigate('PurchaseOrder', { orderId: order.id })}
    >
      {isPartlyReceived && (
        <ProgressTrack fraction={receivedQty / orderedQty} label={progressText} color="infoFill" />
      )}
    </OrderCard>
  );
}
