import { PRODUCT_REFERENCE_TABLES, type Product } from '@spineout/logic';
import Archive from 'lucide-react-native/icons/archive';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  GroupRow,
  IconTile,
  RowGroup,
  SectionHeader,
  useSheet,
  VStack,
} from '@/components';
import { useAction } from '@/features/errors/useAction';
import { buildArchivedUpdate } from '@/features/products/product-mutations';
import { isProductReferenced } from '@/features/products/product-queries';
import { useSession } from '@/features/session/SessionContext';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import { useShowToast } from '@/state/AppStoresContext';

interface ProductRemovalRowsProps {
  product: Product;
  onArchived: () => void;
  onDeleted: () => void;
}

export function ProductRemovalRows({
  product,
  onArchived,
  onDeleted,
}: ProductRemovalRowsProps): ReactNode {
  const { t } = useTranslation();
  const { executeMutations } = useSession();
  const showToast = useShowToast();
  const deleteSheet = useSheet();
  const { data: isReferenced = true } = useLocalQuery({
    queryKey: ['isProductReferenced', product.id],
    tables: PRODUCT_REFERENCE_TABLES,
    read: (executor) => isProductReferenced(executor, product.id),
  });

  const restore = useAction(() => executeMutations([buildArchivedUpdate(product.id, false)]));
  const archive = useAction(async () => {
    await executeMutations([buildArchivedUpdate(product.id, true)]);
    showToast({
      message: t('products.archiveDone'),
      action: { label: t('common.undo'), onPress: restore.run },
    });
    onArchived();
  });
  const deleteProduct = useAction(async () => {
    await executeMutations([{ table: 'products', op: 'delete', payload: { id: product.id } }]);
    showToast({ message: t('products.deleteDone') });
    onDeleted();
  });

  if (product.archived && isReferenced) return null;
  return (
    <VStack>
      <SectionHeader title={t('products.form.removalSection')} />
      <RowGroup>
        {!product.archived && (
          <GroupRow
            title={t('products.archive')}
            subtitle={t('products.archiveHint')}
            leading={<IconTile icon={Archive} />}
            trailing={null}
            onPress={archive.run}
          />
        )}
        {!isReferenced && (
          <GroupRow
            title={t('products.delete')}
            titleColor="error"
            leading={<IconTile icon={Trash2} color="error" />}
            trailing={null}
            onPress={deleteSheet.open}
          />
        )}
      </RowGroup>
      <ConfirmSheet
        {...deleteSheet.props}
        title={t('products.deleteTitle')}
        message={t('products.deleteMessage', { title: product.title })}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deleteProduct.run}
      />
    </VStack>
  );
}
