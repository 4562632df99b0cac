import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import {
  CUSTOMER_ORDER_TABLES,
  type CustomerOrderDetail,
  findCustomerOrder,
} from './customer-order-queries';

export function useCustomerOrder(orderId: string): UseQueryResult<CustomerOrderDetail | null> {
  return useLocalQuery({
    queryKey: ['customerOrder', orderId],
    tables: [...CUSTOMER_ORDER_TABLES, 'purchase_orders', 'purchase_lines', 'suppliers'],
    read: (executor) => findCustomerOrder(executor, orderId),
  });
}
