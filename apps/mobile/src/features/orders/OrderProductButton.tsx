import { useNavigation } from '@react-navigation/native';
import type { Product } from '@spineout/logic';
import Package from 'lucide-react-native/icons/package';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MenuSheet, useSheet } from '@/components';
import { AddToOrderSheet } from '@/features/purchase-orders/AddToOrderSheet';

export function OrderProductButton({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menu = useSheet();
  const orderSheet = useSheet();
  const productId = product.id;
  return (
    <>
      <Button variant="secondary" label={t('orders.product.order')} onPress={menu.open} />
      <MenuSheet
        {...menu.props}
        title={t('orders.product.order')}
        actions={[
          {
            label: t('orders.product.forCustomer'),
            description: t('orders.product.forCustomerHint'),
            icon: UserRound,
            onPress: () => navigation.navigate('CustomerOrderCreate', { productId }),
          },
          {
            label: t('orders.product.forStore'),
            description: t('orders.product.forStoreHint'),
            icon: Package,
            onPress: orderSheet.open,
          },
        ]}
      />
      <AddToOrderSheet
        {...orderSheet.props}
        requests={[{ productId, qty: 1 }]}
        usualSupplierId={product.supplierId}
      />
    </>
  );
}
