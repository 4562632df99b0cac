import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, RowGroup, SectionHeader, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import { listDeliveries } from './purchase-order-queries';

export function DeliveryRows({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const { data: deliveries = [] } = useLocalQuery({
    queryKey: ['deliveries', orderId],
    tables: ['receipts', 'receipt_lines'],
    read: (executor) => listDeliveries(executor, orderId),
  });
  if (deliveries.length === 0) return null;

  return (
    <VStack>
      <SectionHeader title={t('orders.purchase.deliveries')} />
      <RowGroup>
        {deliveries.map(({ id, qty, occurredAt, invoiceNumber }) => (
          <GroupRow
            key={id}
            title={t('common.copyCount', { count: qty })}
            subtitle={joinDetails(
              formatRecentTime(occurredAt),
              invoiceNumber && t('orders.purchase.invoice', { invoiceNumber }),
            )}
            leading={<IconTile icon={PackageCheck} />}
          />
        ))}
      </RowGroup>
    </VStack>
  );
}
