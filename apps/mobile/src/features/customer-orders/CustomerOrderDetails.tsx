import { useNavigation } from '@react-navigation/native';
import { calculateOrderTotals } from '@spineout/logic';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, RowGroup } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { TotalsCard } from '@/features/orders/TotalsCard';
import { allowEmailBreaks } from '@/i18n/line-breaks';
import { useIsNarrowWindow } from '@/theme';
import type { CustomerOrderDetail } from './customer-order-queries';

interface CustomerOrderDetailsProps {
  order: CustomerOrderDetail;
  isEditable: boolean;
}

/** The contact note and the amounts of `order`. */
export function CustomerOrderDetails({ order, isEditable }: CustomerOrderDetailsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const isNarrowWindow = useIsNarrowWindow();
  const { id: orderId, status, deposit, lines } = order;
  const [contactTitle, ...contactDetails] =
    order.contactNote?.split('\n').map(allowEmailBreaks) ?? [];
  const openForm = isEditable
    ? () => navigation.navigate('CustomerOrderEdit', { orderId })
    : undefined;

  return (
    <>
      {contactTitle !== undefined && (
        <RowGroup>
          <GroupRow
            title={contactTitle}
            subtitle={contactDetails.join('\n')}
            leading={
              !isNarrowWindow && <IconTile icon={contactTitle.includes('@') ? Mail : Phone} />
            }
            onPress={openForm}
          />
        </RowGroup>
      )}
      {lines.length === 0 && deposit > 0 && (
        <RowGroup>
          <GroupRow
            title={t('orders.customer.fields.deposit')}
            value={formatMoney(deposit)}
            onPress={openForm}
          />
        </RowGroup>
      )}
      {lines.length > 0 && status !== 'cancelled' && (
        <TotalsCard
          totals={calculateOrderTotals(lines)}
          deposit={deposit}
          balanceLabel={t(
            status === 'collected' ? 'orders.customer.balance' : 'orders.customer.toPay',
          )}
        />
      )}
    </>
  );
}
