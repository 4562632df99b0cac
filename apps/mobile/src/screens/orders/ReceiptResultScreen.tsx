import PackageCheck from 'lucide-react-native/icons/package-check';
import Tag from 'lucide-react-native/icons/tag';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  GroupRow,
  IconTile,
  Page,
  PageScrollView,
  RowGroup,
  SectionHeader,
  TopBar,
  VStack,
} from '@/components';
import { selectRows } from '@/database/row-reader';
import { IN_JSON_ARRAY } from '@/database/sql';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import type { ScreenProps } from '@/navigation/root-stack';

export function ReceiptResultScreen({
  route,
  navigation,
}: ScreenProps<'ReceiptResult'>): ReactNode {
  const { t } = useTranslation();
  const { receiptId, receivedQty, readyOrderIds } = route.params;
  const { data: readyOrders = [] } = useLocalQuery({
    queryKey: ['customerOrdersById', readyOrderIds],
    tables: ['customer_orders'],
    read: (executor) =>
      selectRows(executor, 'customer_orders', `WHERE id ${IN_JSON_ARRAY} ORDER BY createdAt`, [
        JSON.stringify(readyOrderIds),
      ]),
  });

  return (
    <Page>
      <TopBar dismissal="close" />
      <PageScrollView
        footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          icon={PackageCheck}
          iconColor="success"
          title={t('orders.receiving.done', { count: receivedQty })}
        >
          <Button
            variant="secondary"
            icon={Tag}
            label={t('labels.print')}
            onPress={() => navigation.navigate('Labels', { receiptId })}
          />
        </EmptyState>
        {readyOrders.length > 0 && (
          <VStack>
            <SectionHeader title={t('orders.receiving.readyOrders')} />
            <RowGroup>
              {readyOrders.map((order) => (
                <GroupRow
                  key={order.id}
                  title={order.customerLabel}
                  subtitle={order.contactNote}
                  leading={<IconTile icon={UserCheck} color="success" />}
                  onPress={() => navigation.navigate('CustomerOrder', { orderId: order.id })}
                />
              ))}
            </RowGroup>
          </VStack>
        )}
      </PageScrollView>
    </Page>
  );
}
