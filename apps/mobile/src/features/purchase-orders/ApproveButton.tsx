import { calculatePurchaseTotals } from '@spineout/logic';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useSession } from '@/features/session/SessionContext';
import type { PurchaseOrderDetail } from './purchase-order-queries';

/** Syncs first, so that the server can compare its total with the one on screen. */
export function ApproveButton({ order }: { order: PurchaseOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const { api, requireSync, syncScheduler } = useSession();
  const approve = useAction(async () => {
    const expectedTotal = calculatePurchaseTotals(order.lines).total;
    await requireSync();
    try {
      await api.POST('/purchase-orders/{id}/approve', {
        params: { path: { id: order.id } },
        body: { expectedTotal },
      });
    } finally {
      await syncScheduler.syncNow();
    }
  }, 'inline');

  return (
    <>
      {approve.errorMessage !== null && <Notice tone="error" message={approve.errorMessage} />}
      <Button
        icon={Check}
        label={t('orders.purchase.approve')}
        isDisabled={order.lines.length === 0}
        isBusy={approve.isBusy}
        onPress={approve.run}
      />
    </>
  );
}
