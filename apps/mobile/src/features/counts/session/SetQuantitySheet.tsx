import { isInCountLocation, type Count } from '@spineout/logic';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { getProductByline } from '@/features/products/product-display';
import { ProductHeading } from '@/features/products/ProductHeading';
import { useSession } from '@/features/session/SessionContext';
import { formatMisplacement } from '../count-display';
import { buildMoveToScope } from '../count-mutations';
import { CountQuantityForm } from '../CountQuantityForm';
import type { SessionLine } from './session-queries';
import type { CountEntries } from './entry-store';

interface SetQuantitySheetProps {
  count: Count;
  /** The sheet is open while this is not null. */
  line: SessionLine | null;
  addEntry: CountEntries['addEntry'];
  onClose: () => void;
}

export function SetQuantitySheet({ line, ...contentProps }: SetQuantitySheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isOpen={line !== null}
      onClose={contentProps.onClose}
      title={t('counts.session.setQuantity')}
    >
      {line && <SetQuantityContent line={line} {...contentProps} />}
    </BottomSheet>
  );
}

function SetQuantityContent({
  count,
  line,
  addEntry,
  onClose,
}: SetQuantitySheetProps & { line: SessionLine }): ReactNode {
  const { t } = useTranslation();
  const { executeMutations } = useSession();
  const isMisplaced = !isInCountLocation(count, line);
  const moveProduct = useAction(async () => {
    await executeMutations([buildMoveToScope(count, line.productId, line.location)]);
    onClose();
  });

  return (
    <>
      <ProductHeading
        product={line}
        details={isMisplaced ? formatMisplacement(t, line.location) : getProductByline(line)}
      />
      <CountQuantityForm
        label={t('counts.session.qtyLabel')}
        submitLabel={t('counts.session.saveQuantity')}
        initialQty={line.lastScannedAt === null ? 1 : line.counted}
        minQty={0}
        onSubmit={async (qty) => {
          await addEntry(line.productId, qty - line.counted, 'quantity');
          onClose();
        }}
      />
      {isMisplaced && (
        <Button
          variant="secondary"
          icon={MapPin}
          label={t('counts.moveHere', { location: count.scopeLocation })}
          onPress={moveProduct.run}
        />
      )}
    </>
  );
}
