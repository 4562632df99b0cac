import { isCustomerOrderActive } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, TopBar } from '@/components';
import { CustomerOrderEditor } from '@/features/customer-orders/CustomerOrderEditor';
import { CustomerOrderMenu } from '@/features/customer-orders/CustomerOrderMenu';
import { useCustomerOrder } from '@/features/customer-orders/useCustomerOrder';
import { QueryContent } from '@/features/errors/QueryContent';
import { MissingOrderState } from '@/features/orders/MissingOrderState';
import { useAccount } from '@/features/session/AccountContext';
import type { ScreenProps } from '@/navigation/root-stack';

export function CustomerOrderScreen({ route }: ScreenProps<'CustomerOrder'>): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const query = useCustomerOrder(route.params.orderId);
  return (
    <Page>
      <TopBar title={t('orders.customer.title')}>
        {query.data && isCustomerOrderActive(query.data.status) && !isReadOnly && (
          <CustomerOrderMenu order={query.data} />
        )}
      </TopBar>
      <QueryContent query={query}>
        {(order) => (order ? <CustomerOrderEditor order={order} /> : <MissingOrderState />)}
      </QueryContent>
    </Page>
  );
}
