import { useNavigation } from '@react-navigation/native';
import { calculatePurchaseTotals } from '@spineout/logic';
import Package from 'lucide-react-native/icons/package';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ProgressTrack, useSheet } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import type { OrderSearch } from '@/features/orders/order-search';
import { OrderCard } from '@/features/orders/OrderCard';
import { OrderList } from '@/features/orders/OrderList';
import { sumBy } from '@/features/orders/quantities';
import { ReorderBanner } from '@/features/reorder/ReorderBanner';
import { useAccount } from '@/features/session/AccountContext';
import { usePagedLocalQuery } from '@/features/session/usePagedLocalQuery';
import { SupplierLinks } from '@/features/suppliers/SupplierLinks';
import { NewPurchaseOrderSheet } from './NewPurchaseOrderSheet';
import {
  countTitles,
  formatOrderName,
  getExpectedDeliveryTime,
  PURCHASE_STATUS_TONES,
} from './purchase-order-display';
import {
  PURCHASE_ORDER_TABLES,
  type PurchaseOrderDetail,
  searchPurchaseOrders,
} from './purchase-order-queries';

export function PurchaseOrderList(): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const supplierSheet = useSheet();
  const [search, setSearch] = useState<OrderSearch>({ text: '', isClosed: false });
  const orders = usePagedLocalQuery({
    queryKey: ['purchaseOrders', search],
    tables: PURCHASE_ORDER_TABLES,
    // The totals need every line, which is too slow to reread behind each scan in the editor.
    read: (executor, limit) => searchPurchaseOrders(executor, search, limit),
  });

  return (
    <>
      <OrderList
        orders={orders}
        renderOrder={(order) => <PurchaseOrderCard order={order} />}
        search={search}
        searchPlaceholder={t('orders.purchase.searchPlaceholder')}
        onSearchChange={setSearch}
        banner={!isReadOnly && <ReorderBanner />}
        footer={<SupplierLinks />}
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

function PurchaseOrderCard({ order }: { order: PurchaseOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useAccount();
  const { formatDate } = useFormatters();
  const { status, supplier, lines } = order;
  const expectedAt = getExpectedDeliveryTime(order, supplier);
  const orderedQty = sumBy(lines, (line) => line.qtyOrdered);
  const receivedQty = sumBy(lines, (line) => line.qtyReceived);
  const progressText = t('orders.purchase.receivedProgress', {
    received: receivedQty,
    count: orderedQty,
  });
  const isPartlyReceived = status === 'partly_received';
  const statusLabel =
    status === 'submitted' && isAdmin
      ? t('orders.purchase.needsApproval')
      : t(`orders.purchase.statuses.${status}`);

  return (
    <OrderCard
      title={supplier.name}
      details={joinDetails(
        formatOrderName(t, order.number),
        isPartlyReceived ? progressText : t('common.titleCount', { count: countTitles(lines) }),
      )}
      status={{ label: statusLabel, tone: PURCHASE_STATUS_TONES[status] }}
      deadline={
        expectedAt === null
          ? null
          : {
              isoText: expectedAt,
              label: t('orders.purchase.expectedOn', { date: formatDate(expectedAt) }),
            }
      }
      lines={lines}
      total={calculatePurchaseTotals(lines).total}
      onPress={() => navigation.navigate('PurchaseOrder', { orderId: order.id })}
    >
      {isPartlyReceived && (
        <ProgressTrack fraction={receivedQty / orderedQty} label={progressText} color="infoFill" />
      )}
    </OrderCard>
  );
}
