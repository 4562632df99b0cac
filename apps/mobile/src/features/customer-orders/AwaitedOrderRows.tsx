import { useNavigation } from '@react-navigation/native';
import { calculateOutstandingQty } from '@spineout/logic';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, RowGroup } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { countDaysUntil } from '@/features/orders/due-dates';
import { groupBy } from '@/features/orders/group-by';
import {
  formatOrderStatus,
  getExpectedDeliveryTime,
} from '@/features/purchase-orders/purchase-order-display';
import type { CustomerOrderDetail } from './customer-order-queries';

/** The linked purchase orders that `order` waits for, each with its expected delivery date. */
export function AwaitedOrderRows({ order }: { order: CustomerOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const awaitedLines = order.lines
    .filter((line) => line.onOrderQty > 0)
    .flatMap((line) => line.linkedLines)
    .filter((line) => calculateOutstandingQty(line) > 0);
  if (awaitedLines.length === 0) return null;

  return (
    <RowGroup>
      {groupBy(awaitedLines, (line) => line.poId).map(([line]) => {
        const expectedAt = getExpectedDeliveryTime(line, line.leadDays);
        const isOverdue = expectedAt !== null && countDaysUntil(expectedAt) < 0;
        return (
          <GroupRow
            key={line.poId}
            title={
              expectedAt
                ? t('orders.purchase.expectedOn', { date: formatDate(expectedAt) })
                : t('orders.customer.notSent')
            }
            titleColor={isOverdue ? 'error' : undefined}
            subtitle={joinDetails(isOverdue && t('orders.overdue'), formatOrderStatus(t, line))}
            leading={
              expectedAt ? (
                <IconTile icon={Truck} />
              ) : (
                <IconTile icon={TriangleAlert} color="warning" />
              )
            }
            onPress={() => navigation.navigate('PurchaseOrder', { orderId: line.poId })}
          />
        );
      })}
    </RowGroup>
  );
}
