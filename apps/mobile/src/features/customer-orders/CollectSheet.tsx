import { calculateOrderTotals } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetProps } from '@/components';
import { ConfirmMutationSheet } from '@/features/orders/ConfirmMutationSheet';
import { sumBy } from '@/features/orders/quantities';
import { TotalsCard } from '@/features/orders/TotalsCard';
import { buildPickup, listCollectableLines } from './customer-order-mutations';
import type { CustomerOrderDetail } from './customer-order-queries';

/** Hands over the reserved copies of `order`. */
export function CollectSheet({
  order,
  ...sheetProps
}: SheetProps & { order: CustomerOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const lines = listCollectableLines(order);
  const totals = calculateOrderTotals(lines);
  const isComplete = order.status === 'ready';
  // The unused part of the deposit moves to the remainder order.
  const deposit = isComplete ? order.deposit : Math.min(order.deposit, totals.total);

  return (
    <ConfirmMutationSheet
      {...sheetProps}
      title={t('orders.customer.collectTitle', { count: sumBy(lines, (line) => line.qty) })}
      message={t(
        isComplete ? 'orders.customer.collectMessage' : 'orders.customer.collectPartMessage',
      )}
      confirmLabel={t('orders.customer.confirmCollection')}
      buildMutation={() => buildPickup(order)}
    >
      <TotalsCard totals={totals} deposit={deposit} balanceLabel={t('orders.customer.toPay')} />
    </ConfirmMutationSheet>
  );
}
