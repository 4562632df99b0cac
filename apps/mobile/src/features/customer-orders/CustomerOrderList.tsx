import { useNavigation } from '@react-navigation/native';
import {
  calculateOrderTotals,
  type CustomerOrderStatus,
  isCustomerOrderActive,
} from '@spineout/logic';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, type PillTone } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import type { OrderSearch } from '@/features/orders/order-search';
import { OrderCard } from '@/features/orders/OrderCard';
import { OrderList } from '@/features/orders/OrderList';
import { sumBy } from '@/features/orders/quantities';
import { useAccount } from '@/features/session/AccountContext';
import { usePagedLocalQuery } from '@/features/session/usePagedLocalQuery';
import {
  CUSTOMER_ORDER_TABLES,
  type CustomerOrderSummary,
  searchCustomerOrders,
} from './customer-order-queries';

const STATUS_TONES: Record<CustomerOrderStatus, PillTone> = {
  open: 'warning',
  ordered: 'info',
  ready: 'success',
  collected: 'neutral',
  cancelled: 'neutral',
};

export function CustomerOrderList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isReadOnly } = useAccount();
  const [search, setSearch] = useState<OrderSearch>({ text: '', isClosed: false });
  const orders = usePagedLocalQuery({
    queryKey: ['customerOrders', search],
    tables: CUSTOMER_ORDER_TABLES,
    read: (executor, limit) => searchCustomerOrders(executor, search, limit),
  });

  return (
    <OrderList
      orders={orders}
      renderOrder={(order) => <CustomerOrderCard order={order} />}
      search={search}
      searchPlaceholder={t('orders.customer.searchPlaceholder')}
      onSearchChange={setSearch}
      emptyState={
        <EmptyState
          icon={UserRound}
          title={t('orders.customer.empty')}
          message={isReadOnly ? undefined : t('orders.customer.emptyHint')}
        >
          {!isReadOnly && (
            <Button
              label={t('orders.customer.create')}
              onPress={() => navigation.navigate('CustomerOrderCreate')}
            />
          )}
        </EmptyState>
      }
    />
  );
}

function CustomerOrderCard({ order }: { order: CustomerOrderSummary }): ReactNode {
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
