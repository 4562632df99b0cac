import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PageFooter, useSheet } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { FooterMessage } from '@/features/orders/FooterMessage';
import { sumBy } from '@/features/orders/quantities';
import { AddToOrderSheet } from '@/features/purchase-orders/AddToOrderSheet';
import { useSession } from '@/features/session/SessionContext';
import { CollectSheet } from './CollectSheet';
import { buildReservations } from './customer-order-mutations';
import type { CustomerOrderDetail } from './customer-order-queries';

/** The actions that advance an active `order`. */
export function CustomerOrderFooter({ order }: { order: CustomerOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const { executeMutations } = useSession();
  const orderSheet = useSheet();
  const collectSheet = useSheet();
  const reservations = buildReservations(order);
  const reserve = useAction(() => executeMutations(reservations));
  const uncoveredLines = order.lines.filter((line) => line.uncoveredQty > 0);
  const isReady = order.status === 'ready';
  const isPartlyReady = !isReady && order.lines.some((line) => line.reserved > 0);

  function renderMainAction(): ReactNode {
    if (isReady) {
      return (
        <Button icon={Check} label={t('orders.customer.collect')} onPress={collectSheet.open} />
      );
    }
    if (reservations.length > 0) {
      return <Button label={t('orders.customer.reserve')} onPress={reserve.run} />;
    }
    if (uncoveredLines.length > 0) {
      const count = sumBy(uncoveredLines, (line) => line.uncoveredQty);
      return <Button label={t('orders.customer.order', { count })} onPress={orderSheet.open} />;
    }
    return <FooterMessage message={t('orders.customer.waiting')} />;
  }

  return (
    <PageFooter>
      {isPartlyReady && (
        <Button
          variant="secondary"
          label={t('orders.customer.collectPart')}
          onPress={collectSheet.open}
        />
      )}
      {renderMainAction()}
      <AddToOrderSheet
        {...orderSheet.props}
        requests={uncoveredLines.map((line) => ({
          productId: line.productId,
          qty: line.uncoveredQty,
          customerOrderLineId: line.id,
        }))}
        usualSupplierId={uncoveredLines[0]?.supplierId ?? null}
      />
      <CollectSheet {...collectSheet.props} order={order} />
    </PageFooter>
  );
}
