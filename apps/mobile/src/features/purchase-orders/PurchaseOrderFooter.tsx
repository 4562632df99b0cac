import { useNavigation } from '@react-navigation/native';
import { calculatePurchaseTotals, type PurchaseOrderStatus } from '@spineout/logic';
import Check from 'lucide-react-native/icons/check';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, ConfirmSheet, Notice, PageFooter, Text, useSheet } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { buildPurchaseOrderUpdate } from './purchase-order-mutations';
import type { PurchaseOrderDetail } from './purchase-order-queries';
import { ShareOrderSheet } from './ShareOrderSheet';

/** The action that advances `order`, if it has one. */
export function PurchaseOrderFooter({ order }: { order: PurchaseOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin, isReadOnly } = useAccount();
  const { executeMutations } = useSession();
  const shareSheet = useSheet();
  const changeStatus = useAction((status: PurchaseOrderStatus) =>
    executeMutations([buildPurchaseOrderUpdate(order, { status })]),
  );
  if (isReadOnly) return null;

  switch (order.status) {
    case 'draft':
      return (
        <PageFooter>
          <Button
            label={t('orders.purchase.submit')}
            isDisabled={order.lines.length === 0}
            onPress={() => changeStatus.run('submitted')}
          />
        </PageFooter>
      );
    case 'submitted':
      return (
        <PageFooter>
          {isAdmin ? (
            <ApproveButton order={order} />
          ) : (
            <Text color="textSecondary" align="center">
              {t('orders.purchase.awaitingApproval')}
            </Text>
          )}
        </PageFooter>
      );
    case 'approved':
      return (
        <PageFooter>
          <ButtonRow>
            <Button
              variant="secondary"
              icon={Share}
              label={t('orders.purchase.share.action')}
              onPress={shareSheet.open}
            />
            <MarkSentButton order={order} />
          </ButtonRow>
          <ShareOrderSheet {...shareSheet.props} order={order} />
        </PageFooter>
      );
    case 'sent':
    case 'partly_received':
      return (
        <PageFooter>
          <Button
            icon={PackageCheck}
            label={t('orders.purchase.receive')}
            onPress={() => navigation.navigate('Receiving', { orderId: order.id })}
          />
        </PageFooter>
      );
    case 'received':
    case 'closed':
    case 'cancelled':
      return null;
  }
}

function ApproveButton({ order }: { order: PurchaseOrderDetail }): ReactNode {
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

function MarkSentButton({ order }: { order: PurchaseOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const { executeMutations } = useSession();
  const sheet = useSheet();
  const markSent = useAction(
    () => executeMutations([buildPurchaseOrderUpdate(order, { status: 'sent' })]),
    'inline',
  );
  return (
    <>
      <Button label={t('orders.purchase.markSent')} onPress={sheet.open} />
      <ConfirmSheet
        {...sheet.props}
        title={t('orders.purchase.markSentTitle')}
        message={t('orders.purchase.markSentMessage', { supplier: order.supplier.name })}
        confirmLabel={t('orders.purchase.confirmSent')}
        isBusy={markSent.isBusy}
        errorMessage={markSent.errorMessage}
        onConfirm={markSent.run}
      />
    </>
  );
}
