import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { ConfirmMutationSheet } from '@/features/orders/ConfirmMutationSheet';
import { MoreActionsButton } from '@/features/orders/MoreActionsButton';
import { buildCustomerOrderUpdate } from './customer-order-mutations';
import type { CustomerOrderDetail } from './customer-order-queries';

/** The top bar's button for the secondary actions on an active `order`. */
export function CustomerOrderMenu({ order }: { order: CustomerOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const cancelSheet = useSheet();

  return (
    <>
      <MoreActionsButton
        title={t('orders.customer.title')}
        actions={[
          {
            label: t('orders.customer.edit'),
            icon: Pencil,
            onPress: () => navigation.navigate('CustomerOrderEdit', { orderId: order.id }),
          },
          { label: t('orders.cancel'), icon: Ban, isDestructive: true, onPress: cancelSheet.open },
        ]}
      />
      <ConfirmMutationSheet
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
        buildMutation={() => buildCustomerOrderUpdate(order, { status: 'cancelled' })}
      />
    </>
  );
}
