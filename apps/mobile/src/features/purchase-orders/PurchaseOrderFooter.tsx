import { useNavigation } from '@react-navigation/native';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PageFooter } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { FooterMessage } from '@/features/orders/FooterMessage';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { ApproveButton } from './ApproveButton';
import { buildPurchaseOrderUpdate } from './purchase-order-mutations';
import type { PurchaseOrderDetail } from './purchase-order-queries';
import { SendOrderButtons } from './SendOrderButtons';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** The action that advances `order`, if it has one. */
export function PurchaseOrderFooter({ order }: { order: PurchaseOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin, isReadOnly } = useAccount();
  const { executeMutations } = useSession();
  const submit = useAction(async () => {
    await executeMutations([buildPurchaseOrderUpdate(order, { status: 'submitted' })]);
    // Approve replaces Submit, and must not receive the second press of a double tap.
    await new Promise<void>((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
  });

  function renderAction(): ReactNode {
    switch (submit.isBusy ? 'draft' : order.status) {
      case 'draft':
        return (
          <Button label={t('orders.purchase.submit')} isBusy={submit.isBusy} onPress={submit.run} />
        );
      case 'submitted':
        if (isAdmin) return <ApproveButton order={order} />;
        return <FooterMessage message={t('orders.purchase.awaitingApproval')} />;
      case 'approved':
        return <SendOrderButtons order={order} />;
      case 'sent':
      case 'partly_received':
        return (
          <Button
            icon={PackageCheck}
            label={t('orders.purchase.receive')}
            onPress={() => navigation.navigate('Receiving', { orderId: order.id })}
          />
        );
      case 'received':
      case 'closed':
      case 'cancelled':
        return null;
    }
  }

  const action = isReadOnly ? null : renderAction();
  return action && <PageFooter>{action}</PageFooter>;
}
