import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components';
import type { OrderSearch } from '@/features/orders/order-search';
import { OrderList } from '@/features/orders/OrderList';
import { useAccount } from '@/features/session/AccountContext';
import { usePagedLocalQuery } from '@/features/session/usePagedLocalQuery';
import { CUSTOMER_ORDER_TABLES, searchCustomerOrders } from './customer-order-queries';
import { CustomerOrderCard } from './CustomerOrderCard';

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
