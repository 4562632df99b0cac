import { useTranslation } from 'react-i18next';
import type { SqlExecutor } from '@/database/local-database';
import { selectOne } from '@/database/sql';
import { CLOSED_CUSTOMER_STATUSES } from '@/features/customer-orders/customer-order-queries';
import { CLOSED_PURCHASE_STATUSES } from '@/features/purchase-orders/purchase-order-queries';
import { useAccount } from '@/features/session/AccountContext';
import { useLocalQuery } from '@/features/session/useLocalQuery';

export type OrderSegment = 'purchase' | 'customer';

interface OrderCounts {
  submittedCount: number;
  readyCount: number;
  openPurchaseCount: number;
  openCustomerCount: number;
}

/** Counts the orders that wait for approval or collection, or else the open orders of `segment`. */
export function useOrdersCaption(segment: OrderSegment): string {
  const { t } = useTranslation();
  const { isAdmin } = useAccount();
  const { data: counts } = useLocalQuery({
    queryKey: ['orderCounts'],
    tables: ['purchase_orders', 'customer_orders'],
    read: countOrders,
  });
  if (!counts) return t('common.loading');

  const { submittedCount, readyCount, openPurchaseCount, openCustomerCount } = counts;
  if (isAdmin && submittedCount > 0) return t('orders.toApproveCount', { count: submittedCount });
  if (readyCount > 0) return t('orders.readyCount', { count: readyCount });
  const count = segment === 'purchase' ? openPurchaseCount : openCustomerCount;
  return t('orders.openCount', { count });
}

function countOrders(executor: SqlExecutor): Promise<OrderCounts> {
  return selectOne(
    executor,
    `SELECT
       (SELECT count(*) FROM purchase_orders WHERE status = 'submitted') AS submittedCount,
       (SELECT count(*) FROM customer_orders WHERE status = 'ready') AS readyCount,
       (SELECT count(*) FROM purchase_orders WHERE status NOT IN ${CLOSED_PURCHASE_STATUSES})
         AS openPurchaseCount,
       (SELECT count(*) FROM customer_orders WHERE status NOT IN ${CLOSED_CUSTOMER_STATUSES})
         AS openCustomerCount`,
  );
}
