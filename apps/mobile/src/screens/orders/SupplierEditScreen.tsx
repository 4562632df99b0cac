import { useNavigation } from '@react-navigation/native';
import type { Supplier } from '@spineout/logic';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  GroupRow,
  Page,
  PageScrollView,
  RowGroup,
  Text,
  TopBar,
} from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useUnsavedChangesGuard } from '@/features/forms/useUnsavedChangesGuard';
import { useAccount } from '@/features/session/AccountContext';
import { useSuppliers } from '@/features/suppliers/supplier-hooks';
import { SupplierFields } from '@/features/suppliers/SupplierFields';
import { SupplierRemovalRow } from '@/features/suppliers/SupplierRemovalRow';
import { useSupplierForm } from '@/features/suppliers/useSupplierForm';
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

function SupplierEditor({ supplier }: { supplier: Supplier | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, save } = useSupplierForm(supplier, closeEditor);
  const { allowNavigation, promptSheet } = useUnsavedChangesGuard(form.formState.isDirty);

  function closeEditor(): void {
    allowNavigation();
    navigation.goBack();
  }

  return (
    <PageScrollView
      footer={<Button label={t('orders.suppliers.save')} isBusy={save.isBusy} onPress={save.run} />}
    >
      <SupplierFields form={form} />
      {supplier && <SupplierRemovalRow supplier={supplier} onDone={closeEditor} />}
      {promptSheet}
    </PageScrollView>
  );
}

function SupplierDetails({ supplier }: { supplier: Supplier }): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatRate } = useFormatters();
  return (
    <PageScrollView>
      <Text role="heading" variant="detailTitle">
        {supplier.name}
      </Text>
      <RowGroup>
        <GroupRow
          title={t('orders.suppliers.fields.leadDays')}
          value={formatCount(supplier.leadDays)}
        />
        <GroupRow
          title={t('orders.suppliers.fields.accountNumber')}
          value={supplier.accountNumber ?? t('common.none')}
        />
        <GroupRow
          title={t('orders.suppliers.fields.discountRate')}
          value={formatRate(supplier.discountRate)}
        />
        <GroupRow
          title={t('orders.suppliers.fields.contactNote')}
          subtitle={supplier.contactNote ?? t('common.none')}
        />
      </RowGroup>
    </PageScrollView>
  );
}
