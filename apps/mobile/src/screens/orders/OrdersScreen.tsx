import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SegmentedControl, VStack } from '@/components';
import { CustomerOrderList } from '@/features/customer-orders/CustomerOrderList';
import { TabPage } from '@/features/home/TabPage';
import { NewOrderButton } from '@/features/orders/NewOrderButton';
import { useSegmentSummaries, type OrderSegment } from '@/features/orders/useSegmentSummaries';
import { PurchaseOrderList } from '@/features/purchase-orders/PurchaseOrderList';
import { UnconfirmedScansNotice } from '@/features/receiving/UnconfirmedScansNotice';
import { useAccount } from '@/features/session/AccountContext';
import { spacing } from '@/theme';

export function OrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const [segment, setSegment] = useState<OrderSegment>('purchase');
  const summaries = useSegmentSummaries();
  return (
    <TabPage
      title={t('common.tabs.Orders')}
      caption={summaries?.[segment].caption ?? t('common.loading')}
      actions={!isReadOnly && <NewOrderButton />}
    >
      <VStack gap="md" style={styles.segments}>
        <SegmentedControl
          segments={[
            {
              value: 'purchase',
              label: t('orders.purchase.segment'),
              badge: summaries?.purchase.badge,
            },
            {
              value: 'customer',
              label: t('orders.customer.segment'),
              badge: summaries?.customer.badge,
            },
          ]}
          value={segment}
          onChange={setSegment}
        />
        {!isReadOnly && <UnconfirmedScansNotice />}
      </VStack>
      {segment === 'purchase' ? <PurchaseOrderList /> : <CustomerOrderList />}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
