import Package from 'lucide-react-native/icons/package';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, SkeletonRows, useSheet } from '@/components';
import { BuyingLinks } from '@/features/orders/BuyingLinks';
import type { OrderSearch } from '@/features/orders/order-search';
import { OrderList } from '@/features/orders/OrderList';
import { useSuggestionGroups } from '@/features/reorder/reorder-hooks';
import { ReorderBanner } from '@/features/reorder/ReorderBanner';
import { useAccount } from '@/features/session/AccountContext';
import { usePagedLocalQuery } from '@/features/session/usePagedLocalQuery';
import { NewPurchaseOrderSheet } from './NewPurchaseOrderSheet';
import { PURCHASE_ORDER_TABLES } from './purchase-order-queries';
import { searchPurchaseOrders } from './purchase-order-search';
import { PurchaseOrderCard } from './PurchaseOrderCard';

export function PurchaseOrderList(): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const supplierSheet = useSheet();
  const [search, setSearch] = useState<OrderSearch>({ text: '', isClosed: false });
  const orders = usePagedLocalQuery({
    queryKey: ['purchaseOrders', search],
    tables: PURCHASE_ORDER_TABLES,
    read: (executor, limit) => searchPurchaseOrders(executor, search, limit),
  });
  const suggestions = useSuggestionGroups(null);
  // A banner that appeared after the list would move the orders under the user's thumb.
  if (suggestions.isPending) return <SkeletonRows />;

  return (
    <>
      <OrderList
        orders={orders}
        renderOrder={(order) => <PurchaseOrderCard order={order} />}
        search={search}
        searchPlaceholder={t('orders.purchase.searchPlaceholder')}
        onSearchChange={setSearch}
        banner={!isReadOnly && <ReorderBanner groups={suggestions.data ?? []} />}
        footer={<BuyingLinks />}
        emptyState={
          <EmptyState
            icon={Package}
            title={t('orders.purchase.empty')}
            message={isReadOnly ? undefined : t('orders.purchase.emptyHint')}
          >
            {!isReadOnly && (
              <Button label={t('orders.purchase.create')} onPress={supplierSheet.open} />
            )}
          </EmptyState>
        }
      />
      <NewPurchaseOrderSheet {...supplierSheet.props} />
    </>
  );
}
