import { useNavigation } from '@react-navigation/native';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconButton, IconTile, TitledRowGroup } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { useAccount } from '@/features/session/AccountContext';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import { listDeliveries } from './purchase-order-queries';

export function DeliveryRows({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isReadOnly } = useAccount();
  const { formatRecentTime } = useFormatters();
  const { data: deliveries = [] } = useLocalQuery({
    queryKey: ['deliveries', orderId],
    tables: ['receipts', 'receipt_lines'],
    read: (executor) => listDeliveries(executor, orderId),
  });
  if (deliveries.length === 0) return null;

  return (
    <TitledRowGroup title={t('orders.purchase.deliveries')}>
      {deliveries.map(({ id, qty, occurredAt, invoiceNumber }) => (
        <GroupRow
          key={id}
          title={t('common.copyCount', { count: qty })}
          subtitle={joinDetails(
            formatRecentTime(occurredAt),
            invoiceNumber && t('orders.purchase.invoice', { invoiceNumber }),
          )}
          leading={<IconTile icon={PackageCheck} />}
          trailing={
            !isReadOnly && (
              <IconButton
                icon={Tag}
                label={t('labels.print')}
                onPress={() => navigation.navigate('Labels', { receiptId: id })}
              />
            )
          }
        />
      ))}
    </TitledRowGroup>
  );
}
