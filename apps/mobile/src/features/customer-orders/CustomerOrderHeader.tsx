import { StackActions, useNavigation } from '@react-navigation/native';
import { type CustomerOrderStatus, isCustomerOrderActive } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { selectRows } from '@/database/row-reader';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { countDaysUntil } from '@/features/orders/due-dates';
import { OrderHeading } from '@/features/orders/OrderHeading';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import type { CustomerOrderDetail } from './customer-order-queries';
import { useTellCustomer } from './useTellCustomer';

const STEPS: CustomerOrderStatus[] = ['open', 'ordered', 'ready', 'collected'];

export function CustomerOrderHeader({ order }: { order: CustomerOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const tellCustomer = useTellCustomer(order);
  const { status, dueDate, deposit, remainderOrderId } = order;
  const isActive = isCustomerOrderActive(status);
  const isOverdue = isActive && dueDate !== null && countDaysUntil(dueDate) < 0;

  function formatDueDate(): string {
    if (dueDate === null) return t('orders.customer.noDueDate');
    const relativeText = isOverdue
      ? t('orders.overdue')
      : t('orders.customer.dueIn', { count: countDaysUntil(dueDate) });
    return joinDetails(
      t('orders.customer.dueOn', { date: formatDate(dueDate) }),
      isActive && relativeText,
    );
  }

  return (
    <>
      <OrderHeading
        title={order.customerLabel}
        subtitle={formatDueDate()}
        subtitleColor={isOverdue ? 'error' : undefined}
        stepLabels={STEPS.map((step) => t(`orders.customer.statuses.${step}`))}
        stepIndex={STEPS.indexOf(status)}
      />
      {status === 'ready' && (
        <Notice
          tone="success"
          message={t('orders.customer.readyNotice')}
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
      <LostReservationNotice order={order} />
    </>
  );
}

/** Explains an uncovered line that a phone showed as reserved before the server decided. */
function LostReservationNotice({ order }: { order: CustomerOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const { data: conflicts = [] } = useLocalQuery({
    queryKey: ['lostReservations'],
    tables: ['edit_conflicts'],
    read: (executor) => selectRows(executor, 'edit_conflicts', "WHERE kind = 'lost_reservation'"),
  });
  const line = order.lines.find(
    ({ id, uncoveredQty }) => uncoveredQty > 0 && conflicts.some(({ rowId }) => rowId === id),
  );
  if (!line) return null;
  return (
    <Notice tone="warning" message={joinDetails(line.title, t('orders.changes.lostReservation'))} />
  );
}
