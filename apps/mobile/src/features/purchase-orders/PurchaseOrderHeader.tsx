import type { PurchaseOrderStatus } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { countDaysUntil } from '@/features/orders/due-dates';
import { OrderHeading } from '@/features/orders/OrderHeading';
import { sumBy } from '@/features/orders/quantities';
import { getExpectedDeliveryTime } from './purchase-order-display';
import type { PurchaseOrderDetail } from './purchase-order-queries';

const STEPS: PurchaseOrderStatus[] = ['draft', 'submitted', 'approved', 'sent', 'received'];

export function PurchaseOrderHeader({ order }: { order: PurchaseOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { status, sentAt, supplier, lines } = order;
  const expectedAt = getExpectedDeliveryTime(order, supplier.leadDays);
  const isOverdue = expectedAt !== null && countDaysUntil(expectedAt) < 0;

  function formatSubtitle(): string {
    if (sentAt === null) return t('orders.suppliers.leadTime', { count: supplier.leadDays });
    if (expectedAt === null) return t('orders.purchase.sentOn', { date: formatDate(sentAt) });
    return joinDetails(
      isOverdue && t('orders.overdue'),
      t('orders.purchase.expectedOn', { date: formatDate(expectedAt) }),
    );
  }

  return (
    <>
      <OrderHeading
        title={supplier.name}
        subtitle={formatSubtitle()}
        subtitleColor={isOverdue ? 'error' : undefined}
        stepLabels={STEPS.map((step) => t(`orders.purchase.statuses.${step}`))}
        stepIndex={STEPS.indexOf(status === 'partly_received' ? 'sent' : status)}
      />
      {status === 'partly_received' && (
        <Notice
          tone="info"
          message={t('orders.purchase.partlyReceivedNotice', {
            received: sumBy(lines, (line) => line.qtyReceived),
            ordered: sumBy(lines, (line) => line.qtyOrdered),
          })}
        />
      )}
      {status === 'closed' && <Notice tone="info" message={t('orders.purchase.closedNotice')} />}
      {status === 'cancelled' && (
        <Notice tone="info" message={t('orders.purchase.cancelledNotice')} />
      )}
    </>
  );
}
