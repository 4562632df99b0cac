import { calculateOrderTotals } from '@spineout/logic';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, PageFooter, type SheetProps, Text, useSheet } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { sumBy } from '@/features/orders/quantities';
import { TotalsCard } from '@/features/orders/TotalsCard';
import { AddToOrderSheet } from '@/features/purchase-orders/AddToOrderSheet';
import { useSession } from '@/features/session/SessionContext';
import { buildPickup, buildReservations, listCollectableLines } from './customer-order-mutations';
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
    return (
      <Text variant="secondary" color="textSecondary" align="center">
        {t('orders.customer.waiting')}
      </Text>
    );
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

function CollectSheet({
  order,
  ...sheetProps
}: SheetProps & { order: CustomerOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const { executeMutations } = useSession();
  const collect = useAction(() => executeMutations([buildPickup(order)]), 'inline');
  const lines = listCollectableLines(order);
  const totals = calculateOrderTotals(lines);
  const isComplete = order.status === 'ready';
  // The unused part of the deposit moves to the remainder order.
  const deposit = isComplete ? order.deposit : Math.min(order.deposit, totals.total);

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('orders.customer.collectTitle', { count: sumBy(lines, (line) => line.qty) })}
      message={t(
        isComplete ? 'orders.customer.collectMessage' : 'orders.customer.collectPartMessage',
      )}
      confirmLabel={t('orders.customer.confirmCollection')}
      isBusy={collect.isBusy}
      errorMessage={collect.errorMessage}
      onConfirm={collect.run}
    >
      <TotalsCard totals={totals} deposit={deposit} balanceLabel={t('orders.customer.toPay')} />
    </ConfirmSheet>
  );
}
