import { useNavigation } from '@react-navigation/native';
import type { CustomerOrder } from '@spineout/logic';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, TopBar } from '@/components';
import { buildCustomerOrderUpdate } from '@/features/customer-orders/customer-order-mutations';
import { CustomerOrderForm } from '@/features/customer-orders/CustomerOrderForm';
import { useCustomerOrder } from '@/features/customer-orders/useCustomerOrder';
import { QueryContent } from '@/features/errors/QueryContent';
import { MissingOrderState } from '@/features/orders/MissingOrderState';
import { useSession } from '@/features/session/SessionContext';
import type { ScreenProps } from '@/navigation/root-stack';

export function CustomerOrderEditScreen({ route }: ScreenProps<'CustomerOrderEdit'>): ReactNode {
  const { t } = useTranslation();
  const query = useCustomerOrder(route.params.orderId);
  return (
    <Page>
      <TopBar title={t('orders.customer.edit')} dismissal="close" />
      <QueryContent query={query}>
        {(order) => (order ? <DetailsForm order={order} /> : <MissingOrderState />)}
      </QueryContent>
    </Page>
  );
}

function DetailsForm({ order }: { order: CustomerOrder }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { executeMutations } = useSession();
  // Only fields that differ from the opened row are sent, so another phone's edits survive.
  const [initialOrder] = useState(order);
  return (
    <CustomerOrderForm
      initialValues={initialOrder}
      submitLabel={t('common.saveChanges')}
      saveValues={(values) => executeMutations([buildCustomerOrderUpdate(initialOrder, values)])}
      onSaved={() => navigation.goBack()}
    />
  );
}
