import { useTranslation } from 'react-i18next';
import { selectOne } from '@/database/sql';
import { CLOSED_CUSTOMER_STATUSES } from '@/features/customer-orders/customer-order-queries';
import { CLOSED_PURCHASE_STATUSES } from '@/features/purchase-orders/purchase-order-queries';
import { useAccount } from '@/features/session/AccountContext';
import { useLocalQuery } from '@/features/session/useLocalQuery';

/** Tells an administrator how many orders wait for approval, and otherwise counts open orders. */
export function useOrdersCaption(): string {
  const { t } = useTranslation();
  const { isAdmin } = useAccount();
  const { data: counts } = useLocalQuery({
    queryKey: ['orderCounts'],
    tables: ['purchase_orders', 'customer_orders'],
    read: (executor) =>
      selectOne<{ submittedCount: number; openCount: number }>(
        executor,
        `SELECT (SELECT count(*) FROM purchase_orders WHERE status = 'submitted') AS submittedCount,
           (SELECT count(*) FROM purchase_orders WHERE status NOT IN ${CLOSED_PURCHASE_STATUSES}) +
           (SELECT count(*) FROM customer_orders WHERE status NOT IN ${CLOSED_CUSTOMER_STATUSES})
           AS openCount`,
      ),
  });
  if (!counts) return t('common.loading');
  if (isAdmin && counts.submittedCount > 0) {
    return t('orders.toApproveCount', { count: counts.submittedCount });
  }
  return t('orders.openCount', { count: counts.openCount });
}
