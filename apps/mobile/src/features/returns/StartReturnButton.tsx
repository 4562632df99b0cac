import { useNavigation } from '@react-navigation/native';
import { calculateAvailableQty, type Product, type Supplier } from '@spineout/logic';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MenuSheet, useSheet } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { joinDetails } from '@/features/format/join-details';
import { groupBy } from '@/features/orders/group-by';
import { sumBy } from '@/features/orders/quantities';
import { useSession } from '@/features/session/SessionContext';
import { useSuppliers } from '@/features/suppliers/supplier-hooks';
import { SupplierPickerSheet } from '@/features/suppliers/SupplierPickerSheet';
import { buildBulkReturn, type ReturnableProduct } from './return-mutations';

type SuppliedProduct = ReturnableProduct & Pick<Product, 'supplierId'>;

/** Drafts a return of one supplier's share of `products`. */
export function StartReturnButton({ products }: { products: SuppliedProduct[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database, executeMutations } = useSession();
  const { data: suppliers = [] } = useSuppliers();
  const menu = useSheet();
  const supplierSheet = useSheet();
  const availableProducts = products.filter((product) => calculateAvailableQty(product) > 0);

  const startReturn = useAction(async (supplier: Supplier, usualSupplierId: string | null) => {
    const group = availableProducts.filter((product) => product.supplierId === usualSupplierId);
    const { returnId, mutations } = await database.read((executor) =>
      buildBulkReturn(executor, supplier, group),
    );
    if (mutations.length > 0) await executeMutations(mutations);
    navigation.navigate('SupplierReturn', { returnId });
  });

  const actions = groupBy(availableProducts, (product) => product.supplierId).map((group) => {
    const supplier = suppliers.find(({ id }) => id === group[0].supplierId);
    return {
      label: supplier?.name ?? t('reorder.noSupplier'),
      description: joinDetails(
        t('common.titleCount', { count: group.length }),
        t('common.copyCount', { count: sumBy(group, calculateAvailableQty) }),
      ),
      icon: Truck,
      onPress: supplier ? () => startReturn.run(supplier, supplier.id) : supplierSheet.open,
    };
  });

  return (
    <>
      <Button
        label={t('reports.unsold.startReturn')}
        isDisabled={actions.length === 0}
        isBusy={startReturn.isBusy}
        onPress={menu.open}
      />
      <MenuSheet {...menu.props} title={t('reports.unsold.chooseGroup')} actions={actions} />
      <SupplierPickerSheet
        {...supplierSheet.props}
        onSelect={(supplier) => startReturn.run(supplier, null)}
      />
    </>
  );
}
