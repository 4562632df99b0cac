import type { Product } from '@spineout/logic';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Text } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { getProductByline } from './product-display';
import { buildArchivedUpdate } from './product-mutations';
import { ProductHeading } from './ProductHeading';

interface ArchivedProductSheetProps extends PropsWithChildren {
  /** The sheet is open while this is not null. */
  product: Product | null;
  onClose: () => void;
  onRestored: (product: Product) => void;
}

/** The result of scanning an archived product. `children` are further buttons. */
export function ArchivedProductSheet({
  product,
  onClose,
  onRestored,
  children,
}: ArchivedProductSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useAccount();
  const { executeMutations } = useSession();
  const restore = useAction(async (archivedProduct: Product) => {
    await executeMutations([buildArchivedUpdate(archivedProduct.id, false)]);
    onClose();
    onRestored({ ...archivedProduct, archived: false });
  });

  return (
    <BottomSheet isOpen={product !== null} onClose={onClose} title={t('products.archivedTitle')}>
      {product && <ProductHeading product={product} details={getProductByline(product)} />}
      <Text color="textSecondary">
        {t(isAdmin ? 'products.archivedAdminHint' : 'products.archivedStaffHint')}
      </Text>
      {product && isAdmin && (
        <Button
          icon={ArchiveRestore}
          label={t('products.restore')}
          onPress={() => restore.run(product)}
        />
      )}
      {children}
    </BottomSheet>
  );
}
