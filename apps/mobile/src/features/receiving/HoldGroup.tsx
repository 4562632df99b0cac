import { useNavigation } from '@react-navigation/native';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, TitledRowGroup } from '@/components';
import { groupBy, type Group } from '@/features/orders/group-by';
import type { CustomerHold } from './customer-holds';

interface HoldGroupProps {
  title: string;
  holds: CustomerHold[];
}

/** Lists, for each customer order, the delivered copies to set aside. */
export function HoldGroup({ title, holds }: HoldGroupProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (holds.length === 0) return null;

  function renderOrder(orderHolds: Group<CustomerHold>): ReactNode {
    const [{ orderId, customerLabel, isOrderReady }] = orderHolds;
    const copyTexts = orderHolds.map((hold) =>
      t('orders.customer.message.line', { qty: hold.qty, title: hold.title }),
    );
    return (
      <GroupRow
        key={orderId}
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

  return (
    <TitledRowGroup title={title}>
      {groupBy(holds, (hold) => hold.orderId).map(renderOrder)}
    </TitledRowGroup>
  );
}
