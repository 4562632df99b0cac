import { calculateOrderTotals } from '@spineout/logic';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/features/errors/useAction';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useAccount } from '@/features/session/AccountContext';
import { useServices } from '@/platform/ServicesContext';
import { listCollectableLines } from './customer-order-mutations';
import type { CustomerOrderDetail } from './customer-order-queries';

/** Returns a function that opens the share sheet with a message about the reserved copies. */
export function useTellCustomer(order: CustomerOrderDetail): () => void {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { shareSheet } = useServices();
  const { formatMoney } = useFormatters();

  return useAction(() => {
    const lines = listCollectableLines(order);
    const balance = calculateOrderTotals(lines).total - order.deposit;
    const messageLines: string[] = [
      t(
        order.status === 'ready'
          ? 'orders.customer.message.ready'
          : 'orders.customer.message.partlyReady',
        { store: store.name },
      ),
      ...lines.map(({ qty, title }) => t('orders.customer.message.line', { qty, title })),
    ];
    if (balance > 0) {
      messageLines.push(t('orders.customer.message.balance', { amount: formatMoney(balance) }));
    }
    return shareSheet.shareText(messageLines.join('\n'));
  }).run;
}
