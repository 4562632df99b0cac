import type { Product, Supplier } from '@spineout/logic';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, RowGroup, useSheet } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { buildProductUpdates } from '@/features/products/product-mutations';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { useSuppliers } from './supplier-hooks';
import { SupplierPickerSheet } from './SupplierPickerSheet';

export function UsualSupplierRow({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, isReadOnly } = useAccount();
  const { executeMutations } = useSession();
  const sheet = useSheet();
  const supplier = useSuppliers().data?.find(({ id }) => id === product.supplierId);
  const changeSupplier = useAction(({ id }: Supplier) =>
    executeMutations(buildProductUpdates(product, { supplierId: id })),
  );
  const canEdit = isAdmin && !isReadOnly;
  if (!supplier && !canEdit) return null;

  return (
    <>
      <RowGroup>
        <GroupRow
          title={t('orders.product.usualSupplier')}
          subtitle={supplier?.name ?? t('common.none')}
          leading={<IconTile icon={Truck} />}
          onPress={canEdit ? sheet.open : undefined}
        />
      </RowGroup>
      <SupplierPickerSheet
        {...sheet.props}
        supplierId={product.supplierId}
        onSelect={changeSupplier.run}
      />
    </>
  );
}
