import { useNavigation } from '@react-navigation/native';
import type { Supplier } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PageScrollView } from '@/components';
import { useUnsavedChangesGuard } from '@/features/forms/useUnsavedChangesGuard';
import { SupplierFields } from './SupplierFields';
import { SupplierRemovalRow } from './SupplierRemovalRow';
import { useSupplierForm } from './useSupplierForm';

/** Edits `supplier`, or creates one if it is null. */
export function SupplierEditor({ supplier }: { supplier: Supplier | null }): ReactNode {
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
      <SupplierFields form={form} hasContactFields />
      {supplier && <SupplierRemovalRow supplier={supplier} onDeleted={closeEditor} />}
      {promptSheet}
    </PageScrollView>
  );
}
