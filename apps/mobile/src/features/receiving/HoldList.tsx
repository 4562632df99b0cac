import { useNavigation } from '@react-navigation/native';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile } from '@/components';
import { groupBy, type Group } from '@/features/orders/group-by';
import { GroupedLineList } from '@/features/orders/GroupedLineList';
import type { CustomerHold } from './customer-holds';

interface HoldListProps {
  holds: CustomerHold[];
  header: ReactElement;
}

/** Lists, for each customer order, the delivered copies to set aside. */
export function HoldList({ holds, header }: HoldListProps): ReactNode {
  const { t } = useTranslation();
  const orders = groupBy(holds, (hold) => hold.orderId).map((orderHolds) => {
    const [{ orderId, isOrderReady }] = orderHolds;
    return { id: orderId, isReady: isOrderReady, holds: orderHolds };
  });
  return (
    <GroupedLineList
      header={header}
      groups={[
        {
          title: t('orders.receiving.readyOrders'),
          lines: orders.filter(({ isReady }) => isReady),
        },
        {
          title: t('orders.receiving.incompleteOrders'),
          lines: orders.filter(({ isReady }) => !isReady),
        },
      ]}
      renderLine={(order) => <OrderHoldsRow holds={order.holds} />}
    />
  );
}

function OrderHoldsRow({ holds }: { holds: Group<CustomerHold> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ orderId, customerLabel, isOrderReady }] = holds;
  const copyTexts = holds.map(({ qty, title }) =>
    t('orders.customer.message.line', { qty, title }),
  );
  return (
    <GroupRow
      title={customerLabel}
      subtitle={copyTexts.join('\n')}
      leading={
        isOrderReady ? (
          <IconTile icon={UserCheck} color="success" />
        ) : (
          <IconTile icon={UserRound} color="warning" />
        )
      }
      onPress={() => navigation.navigate('CustomerOrder', { orderId })}
    />
  );
}
