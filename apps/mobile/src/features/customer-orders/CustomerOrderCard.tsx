import { useNavigation } from '@react-navigation/native';
import {
  calculateOrderTotals,
  isCustomerOrderActive,
  type CustomerOrderStatus,
} from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PillTone } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { OrderCard } from '@/features/orders/OrderCard';
import { sumBy } from '@/features/orders/quantities';
import type { CustomerOrderSummary } from './customer-order-queries';

const STATUS_TONES: Record<CustomerOrderStatus, PillTone> = {
  open: 'warning',
  ordered: 'info',
  ready: 'success',
  collected: 'neutral',
  cancelled: 'neutral',
};

export function CustomerOrderCard({ order }: { order: CustomerOrderSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { status, dueDate, lines } = order;
  const reservedQty = sumBy(lines, (line) => line.reserved);
  const isActive = isCustomerOrderActive(status);
  return (
    <OrderCard
      title={order.customerLabel}
      details={joinDetails(
        t('orders.customer.itemCount', { count: sumBy(lines, (line) => line.qty) }),
        reservedQty > 0 && t('orders.customer.reservedCount', { count: reservedQty }),
        !isActive && formatDate(order.createdAt),
      )}
      status={{ label: t(`orders.customer.statuses.${status}`), tone: STATUS_TONES[status] }}
      deadline={
        dueDate !== null && isActive
          ? { isoText: dueDate, label: t('orders.customer.dueOn', { date: formatDate(dueDate) }) }
          : null
      }
      lines={lines}
      total={calculateOrderTotals(lines).total}
      onPress={() => navigation.navigate('CustomerOrder', { orderId: order.id })}
    />
  );
}
