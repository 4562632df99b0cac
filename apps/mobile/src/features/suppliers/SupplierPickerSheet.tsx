import type { Supplier } from '@spineout/logic';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, PickerSheet, type SheetProps, Text, useSheet } from '@/components';
import { useAccount } from '@/features/session/AccountContext';
import { useSuppliers } from './supplier-hooks';
import { SupplierFields } from './SupplierFields';
import { useSupplierForm } from './useSupplierForm';

interface SupplierPickerSheetProps extends SheetProps {
  supplierId?: string | null;
  onSelect: (supplier: Supplier) => void;
}

export function SupplierPickerSheet({
  supplierId,
  onSelect,
  ...sheetProps
}: SupplierPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useAccount();
  const createSheet = useSheet();
  const suppliers = (useSuppliers().data ?? []).filter((supplier) => !supplier.archived);

  function selectSupplier(id: string): void {
    const supplier = suppliers.find((candidate) => candidate.id === id);
    if (supplier) onSelect(supplier);
  }

  function openCreateSheet(): void {
    sheetProps.onClose();
    createSheet.open();
  }

  function selectNewSupplier(supplier: Supplier): void {
    createSheet.close();
    onSelect(supplier);
  }

  return (
    <>
      <PickerSheet
        {...sheetProps}
        title={t('orders.suppliers.choose')}
        options={suppliers.map(({ id, name, leadDays }) => ({
          value: id,
          label: name,
          description: t('orders.suppliers.leadTime', { count: leadDays }),
        }))}
        value={supplierId ?? undefined}
        onChange={selectSupplier}
      >
        {suppliers.length === 0 && (
          <Text color="textSecondary">
            {t(isAdmin ? 'orders.suppliers.emptyHint' : 'orders.suppliers.emptyStaffHint')}
          </Text>
        )}
        {isAdmin && (
          <Button
            variant="secondary"
            icon={Plus}
            label={t('orders.suppliers.add')}
            onPress={openCreateSheet}
          />
        )}
      </PickerSheet>
      <BottomSheet {...createSheet.props} title={t('orders.suppliers.add')}>
        <NewSupplierForm onSaved={selectNewSupplier} />
      </BottomSheet>
    </>
  );
}

function NewSupplierForm({ onSaved }: { onSaved: (supplier: Supplier) => void }): ReactNode {
  const { t } = useTranslation();
  const { form, save } = useSupplierForm(null, onSaved);
  return (
    <>
      <SupplierFields form={form} />
      <Button label={t('orders.suppliers.save')} isBusy={save.isBusy} onPress={save.run} />
    </>
  );
}
