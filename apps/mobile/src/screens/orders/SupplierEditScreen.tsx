import type { Supplier } from '@spineout/logic';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Page, TopBar } from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { useAccount } from '@/features/session/AccountContext';
import { useSuppliers } from '@/features/suppliers/supplier-hooks';
import { SupplierDetails } from '@/features/suppliers/SupplierDetails';
import { SupplierEditor } from '@/features/suppliers/SupplierEditor';
import type { ScreenProps } from '@/navigation/root-stack';

export function SupplierEditScreen({ route }: ScreenProps<'SupplierEdit'>): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, isReadOnly } = useAccount();
  const query = useSuppliers();
  const supplierId = route.params?.supplierId;

  function renderContent(suppliers: Supplier[]): ReactNode {
    if (supplierId === undefined) return <SupplierEditor supplier={null} />;
    const supplier = suppliers.find(({ id }) => id === supplierId);
    if (!supplier) return <EmptyState icon={Truck} title={t('orders.suppliers.missing')} />;
    return isAdmin && !isReadOnly ? (
      <SupplierEditor supplier={supplier} />
    ) : (
      <SupplierDetails supplier={supplier} />
    );
  }

  return (
    <Page>
      <TopBar
        title={t(supplierId ? 'orders.suppliers.supplier' : 'orders.suppliers.add')}
        dismissal="close"
      />
      <QueryContent query={query}>{renderContent}</QueryContent>
    </Page>
  );
}
