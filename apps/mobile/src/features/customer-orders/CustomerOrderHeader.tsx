import { StackActions, useNavigation } from '@react-navigation/native';
import { type CustomerOrderStatus, isCustomerOrderActive } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { countDaysUntil } from '@/features/orders/due-dates';
import { OrderHeading } from '@/features/orders/OrderHeading';
import { sumBy } from '@/features/orders/quantities';
import { AwaitedOrderRows } from './AwaitedOrderRows';
import type { CustomerOrderDetail } from './customer-order-queries';
import { LostReservationNotice } from './LostReservationNotice';
import { useTellCustomer } from './useTellCustomer';

const STEPS: CustomerOrderStatus[] = ['open', 'ordered', 'ready', 'collected'];

export function CustomerOrderHeader({ order }: { order: CustomerOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const tellCustomer = useTellCustomer(order);
  const { status, dueDate, deposit, remainderOrderId } = order;
  const isActive = isCustomerOrderActive(status);
  const reservedQty = sumBy(order.lines, (line) => line.reserved);
  const isOverdue = isActive && dueDate !== null && countDaysUntil(dueDate) < 0;

  function formatSubtitle(): string {
    if (!isActive) return t('orders.customer.placedOn', { date: formatDate(order.createdAt) });
    if (dueDate === null) return t('orders.customer.noDueDate');
    const relativeText = isOverdue
      ? t('orders.overdue')
      : t('orders.customer.dueIn', { count: countDaysUntil(dueDate) });
    return joinDetails(t('orders.customer.dueOn', { date: formatDate(dueDate) }), relativeText);
  }

  return (
    <>
      <OrderHeading
        title={order.customerLabel}
        subtitle={formatSubtitle()}
        subtitleColor={isOverdue ? 'error' : undefined}
        stepLabels={STEPS.map((step) => t(`orders.customer.statuses.${step}`))}
        stepIndex={STEPS.indexOf(status)}
      />
      {reservedQty > 0 && (
        <Notice
          tone={status === 'ready' ? 'success' : 'info'}
          message={
            status === 'ready'
              ? t('orders.customer.readyNotice')
              : t('orders.customer.partlyReadyNotice', { count: reservedQty })
          }
          action={{ label: t('orders.customer.tellCustomer'), onPress: tellCustomer }}
        />
      )}
      {status === 'cancelled' && (
        <Notice
          tone="info"
          message={
            deposit > 0
              ? t('orders.customer.refundNotice', { amount: formatMoney(deposit) })
              : t('orders.customer.cancelledNotice')
          }
        />
      )}
      {remainderOrderId !== null && (
        <Notice
          tone="info"
          message={t('orders.customer.remainderNotice')}
          action={{
            label: t('orders.customer.openRemainder'),
            onPress: () =>
              navigation.dispatch(
                StackActions.replace('CustomerOrder', { orderId: remainderOrderId }),
              ),
          }}
        />
      )}
      <AwaitedOrderRows order={order} />
      <LostReservationNotice order={order} />
    </>
  );
}
