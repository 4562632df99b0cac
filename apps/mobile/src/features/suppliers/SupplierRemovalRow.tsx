import { buildFieldUpdate, type Supplier } from '@spineout/logic';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, GroupRow, IconTile, RowGroup, useSheet } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useSession } from '@/features/session/SessionContext';
import { useShowToast } from '@/state/AppStoresContext';
import { useIsSupplierReferenced } from './supplier-hooks';

interface SupplierRemovalRowProps {
  supplier: Supplier;
  onDeleted: () => void;
}

/** Deletes a supplier that has no orders, and otherwise archives or restores it. */
export function SupplierRemovalRow({ supplier, onDeleted }: SupplierRemovalRowProps): ReactNode {
  const { t } = useTranslation();
  const { executeMutations } = useSession();
  const isReferenced = useIsSupplierReferenced(supplier.id);
  const showToast = useShowToast();
  const deleteSheet = useSheet();
  const { id, name, archived } = supplier;
  const toggleArchived = useAction(async () => {
    const payload = buildFieldUpdate(supplier, { archived: !archived });
    await executeMutations([{ table: 'suppliers', op: 'update', payload }]);
    showToast({
      message: t(archived ? 'orders.suppliers.restoredToast' : 'orders.suppliers.archivedToast', {
        name,
      }),
    });
  });
  const deleteSupplier = useAction(async () => {
    await executeMutations([{ table: 'suppliers', op: 'delete', payload: { id } }]);
    onDeleted();
  }, 'inline');

  if (isReferenced === undefined) return null;
  if (isReferenced || archived) {
    return (
      <RowGroup>
        <GroupRow
          title={t(archived ? 'orders.suppliers.restore' : 'orders.suppliers.archive')}
          subtitle={archived ? null : t('orders.suppliers.archiveHint')}
          leading={<IconTile icon={archived ? ArchiveRestore : Archive} />}
          trailing={null}
          onPress={toggleArchived.run}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup>
        <GroupRow
          title={t('orders.suppliers.delete')}
          titleColor="error"
          leading={<IconTile icon={Trash2} color="error" />}
          trailing={null}
          onPress={deleteSheet.open}
        />
      </RowGroup>
      <ConfirmSheet
        {...deleteSheet.props}
        title={t('orders.suppliers.deleteTitle')}
        message={t('orders.suppliers.deleteMessage', { name })}
        confirmLabel={t('common.delete')}
        isDestructive
        isBusy={deleteSupplier.isBusy}
        errorMessage={deleteSupplier.errorMessage}
        onConfirm={deleteSupplier.run}
      />
    </>
  );
}
