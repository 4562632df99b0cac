import { useNavigation } from '@react-navigation/native';
import { calculateAvailableQty, type Product } from '@spineout/logic';
import Package from 'lucide-react-native/icons/package';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow, GroupRow, IconTile, RowGroup } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { formatOrderStatus } from '@/features/purchase-orders/purchase-order-display';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import { listProductOrders } from './product-orders';
import { sumBy } from './quantities';

/** The reserved, available and on-order figures of a product with open orders, and those orders. */
export function ProductOrderSection({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const { data } = useLocalQuery({
    queryKey: ['productOrders', product.id],
    tables: [
      'purchase_orders',
      'purchase_lines',
      'suppliers',
      'customer_orders',
      'customer_order_lines',
    ],
    read: (executor) => listProductOrders(executor, product.id),
  });
  const { purchaseOrders = [], customerOrders = [] } = data ?? {};
  if (purchaseOrders.length + customerOrders.length === 0) return null;

  const availableQty = calculateAvailableQty(product);
  return (
    <>
      <FigureRow
        figures={[
          { label: t('orders.product.reserved'), value: formatCount(product.reserved) },
          {
            label: t('orders.product.available'),
            value: formatCount(availableQty),
            color: availableQty < 0 ? 'error' : undefined,
          },
          {
            label: t('orders.product.onOrder'),
            value: formatCount(sumBy(purchaseOrders, (order) => order.outstandingQty)),
          },
        ]}
      />
      <RowGroup>
        {customerOrders.map(({ id, customerLabel, qty, reserved }) => (
          <GroupRow
            key={id}
            title={customerLabel}
            subtitle={joinDetails(
              t('common.copyCount', { count: qty }),
              t('orders.customer.reservedCount', { count: reserved }),
            )}
            leading={<IconTile icon={UserRound} />}
            onPress={() => navigation.navigate('CustomerOrder', { orderId: id })}
          />
        ))}
        {purchaseOrders.map(({ id, number, status, supplierName, outstandingQty }) => (
          <GroupRow
            key={id}
            title={supplierName}
            subtitle={joinDetails(
              formatOrderStatus(t, { number, status }),
              t('orders.receiving.toComeCount', { count: outstandingQty }),
            )}
            leading={<IconTile icon={Package} />}
            onPress={() => navigation.navigate('PurchaseOrder', { orderId: id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
