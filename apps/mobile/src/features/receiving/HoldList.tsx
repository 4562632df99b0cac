import { useNavigation } from '@react-navigation/native';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, PageScrollView, TitledRowGroup, VStack } from '@/components';
import { groupBy, type Group } from '@/features/orders/group-by';
import type { CustomerHold } from './customer-holds';

interface HoldListProps {
  holds: CustomerHold[];
  header: ReactElement;
}

/** Lists, for each customer order, the delivered copies to set aside. */
export function HoldList({ holds, header }: HoldListProps): ReactNode {
  const { t } = useTranslation();

  function renderOrders(title: string, isOrderReady: boolean): ReactNode {
    const matchingHolds = holds.filter((hold) => hold.isOrderReady === isOrderReady);
    if (matchingHolds.length === 0) return null;
    return (
      <TitledRowGroup title={title}>
        {groupBy(matchingHolds, (hold) => hold.orderId).map((orderHolds) => (
          <OrderHoldsRow key={orderHolds[0].orderId} holds={orderHolds} />
        ))}
      </TitledRowGroup>
    );
  }

  return (
    <PageScrollView>
      <VStack>{header}</VStack>
      {renderOrders(t('orders.receiving.readyOrders'), true)}
      {renderOrders(t('orders.receiving.incompleteOrders'), false)}
    </PageScrollView>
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
