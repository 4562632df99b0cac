import { useNavigation } from '@react-navigation/native';
import { buildFieldUpdate } from '@spineout/logic';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconButton, MenuSheet, useSheet } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useSession } from '@/features/session/SessionContext';
import type { CustomerOrderDetail } from './customer-order-queries';
import { useTellCustomer } from './useTellCustomer';

/** The top bar's button for the secondary actions on an active `order`. */
export function CustomerOrderMenu({ order }: { order: CustomerOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { executeMutations } = useSession();
  const { formatMoney } = useFormatters();
  const menu = useSheet();
  const cancelSheet = useSheet();
  const tellCustomer = useTellCustomer(order);
  const cancelOrder = useAction(() => {
    const payload = buildFieldUpdate(order, { status: 'cancelled' } as const);
    return executeMutations([{ table: 'customer_orders', op: 'update', payload }]);
  }, 'inline');

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={menu.open} />
      <MenuSheet
        {...menu.props}
        title={t('orders.customer.title')}
        actions={[
          {
            label: t('orders.customer.edit'),
            icon: Pencil,
            onPress: () => navigation.navigate('CustomerOrderEdit', { orderId: order.id }),
          },
          {
            label: t('orders.customer.tellCustomer'),
            icon: MessageSquareText,
            isHidden: order.lines.every((line) => line.reserved === 0),
            onPress: tellCustomer,
          },
          { label: t('orders.cancel'), icon: Ban, isDestructive: true, onPress: cancelSheet.open },
        ]}
      />
      <ConfirmSheet
        {...cancelSheet.props}
        title={t('orders.cancelTitle')}
        message={
          order.deposit > 0
            ? t('orders.customer.cancelWithDepositMessage', { amount: formatMoney(order.deposit) })
            : t('orders.customer.cancelMessage')
        }
        confirmLabel={t('orders.cancel')}
        cancelLabel={t('orders.keep')}
        isDestructive
        isBusy={cancelOrder.isBusy}
        errorMessage={cancelOrder.errorMessage}
        onConfirm={cancelOrder.run}
      />
    </>
  );
}
