import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v7 as uuidV7 } from 'uuid';
import { Page, TopBar } from '@/components';
import { buildCustomerAddition } from '@/features/customer-orders/customer-order-mutations';
import {
  CustomerOrderForm,
  type CustomerOrderValues,
} from '@/features/customer-orders/CustomerOrderForm';
import { getProductByline } from '@/features/products/product-display';
import { useProduct } from '@/features/products/product-hooks';
import { ProductHeading } from '@/features/products/ProductHeading';
import { executeDerivedMutations } from '@/features/session/derived-mutations';
import { useSession } from '@/features/session/SessionContext';
import type { ScreenProps } from '@/navigation/root-stack';

const EMPTY_VALUES = { customerLabel: '', contactNote: null, deposit: 0, dueDate: null };

export function CustomerOrderCreateScreen({
  route,
  navigation,
}: ScreenProps<'CustomerOrderCreate'>): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const [orderId] = useState(() => uuidV7());
  const productId = route.params?.productId;

  function createOrder(values: CustomerOrderValues): Promise<void> {
    return executeDerivedMutations(session, async (executor) => [
      { table: 'customer_orders', op: 'insert', payload: { id: orderId, ...values } },
      ...(productId ? await buildCustomerAddition(executor, orderId, productId) : []),
    ]);
  }

  return (
    <Page>
      <TopBar title={t('orders.customer.create')} dismissal="close" />
      <CustomerOrderForm
        initialValues={EMPTY_VALUES}
        submitLabel={t('orders.customer.save')}
        saveValues={createOrder}
        onSaved={() => navigation.replace('CustomerOrder', { orderId })}
      >
        {productId !== undefined && <OrderedProduct productId={productId} />}
      </CustomerOrderForm>
    </Page>
  );
}

function OrderedProduct({ productId }: { productId: string }): ReactNode {
  const { data: product } = useProduct(productId);
  return product && <ProductHeading product={product} details={getProductByline(product)} />;
}
