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

interface SegmentSummary {
  caption: string;
  badge?: { count: number; label: string };
}

/** Counts each segment's orders that wait for approval or collection, or else its open orders. */
export function useSegmentSummaries(): Record<OrderSegment, SegmentSummary> | undefined {
  const { t } = useTranslation();
  const { isAdmin } = useAccount();
  const { data: counts } = useLocalQuery({
    queryKey: ['orderCounts'],
    tables: ['purchase_orders', 'customer_orders'],
    read: countOrders,
  });
  if (!counts) return undefined;

  function buildSummary(
    labelKey: 'orders.toApproveCount' | 'orders.readyCount',
    pendingCount: number,
    openCount: number,
  ): SegmentSummary {
    if (pendingCount === 0) return { caption: t('orders.openCount', { count: openCount }) };
    const label = t(labelKey, { count: pendingCount });
    return { caption: label, badge: { count: pendingCount, label } };
  }

  const toApproveCount = isAdmin ? counts.submittedCount : 0;
  return {
    purchase: buildSummary('orders.toApproveCount', toApproveCount, counts.openPurchaseCount),
    customer: buildSummary('orders.readyCount', counts.readyCount, counts.openCustomerCount),
  };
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
