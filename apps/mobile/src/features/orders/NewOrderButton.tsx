import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, MenuSheet, useSheet } from '@/components';
import { NewPurchaseOrderSheet } from '@/features/purchase-orders/NewPurchaseOrderSheet';

/** The Orders tab's header button, with the sheets that start an order or a delivery. */
export function NewOrderButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menu = useSheet();
  const supplierSheet = useSheet();
  return (
    <>
      <IconButton icon={Plus} label={t('orders.create')} onPress={menu.open} />
      <MenuSheet
        {...menu.props}
        title={t('orders.create')}
        actions={[
          { label: t('orders.purchase.create'), icon: Package, onPress: supplierSheet.open },
          {
            label: t('orders.customer.create'),
            icon: UserRound,
            onPress: () => navigation.navigate('CustomerOrderCreate'),
          },
          {
            label: t('orders.receiving.withoutOrder'),
            icon: PackageCheck,
            onPress: () => navigation.navigate('Receiving', { orderId: null }),
          },
          {
            label: t('reorder.open'),
            icon: RefreshCw,
            onPress: () => navigation.navigate('Reorder'),
          },
        ]}
      />
      <NewPurchaseOrderSheet {...supplierSheet.props} />
    </>
  );
}
