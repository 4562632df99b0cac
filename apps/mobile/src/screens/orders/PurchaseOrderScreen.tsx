import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, TopBar } from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { MissingOrderState } from '@/features/orders/MissingOrderState';
import { formatOrderName } from '@/features/purchase-orders/purchase-order-display';
import {
  findPurchaseOrder,
  PURCHASE_ORDER_TABLES,
} from '@/features/purchase-orders/purchase-order-queries';
import { PurchaseOrderEditor } from '@/features/purchase-orders/PurchaseOrderEditor';
import { PurchaseOrderMenu } from '@/features/purchase-orders/PurchaseOrderMenu';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import type { ScreenProps } from '@/navigation/root-stack';

export function PurchaseOrderScreen({ route }: ScreenProps<'PurchaseOrder'>): ReactNode {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const query = useLocalQuery({
    queryKey: ['purchaseOrder', orderId],
    tables: PURCHASE_ORDER_TABLES,
    read: (executor) => findPurchaseOrder(executor, orderId),
  });
  return (
    <Page>
      <TopBar title={query.data ? formatOrderName(t, query.data.number) : undefined}>
        {query.data && <PurchaseOrderMenu order={query.data} />}
      </TopBar>
      <QueryContent query={query}>
        {(order) => (order ? <PurchaseOrderEditor order={order} /> : <MissingOrderState />)}
      </QueryContent>
    </Page>
  );
}
