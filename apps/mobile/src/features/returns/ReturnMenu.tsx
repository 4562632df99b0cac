import { nullableTextSchema } from '@spineout/logic';
import Ban from 'lucide-react-native/icons/ban';
import Hash from 'lucide-react-native/icons/hash';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, useSheet } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { ConfirmMutationSheet } from '@/features/orders/ConfirmMutationSheet';
import { MoreActionsButton } from '@/features/orders/MoreActionsButton';
import { OptionalTextForm } from '@/features/orders/OptionalTextForm';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { buildReturnUpdate } from './return-mutations';
import type { ReturnDetail } from './return-queries';
import { ShareReturnSheet } from './ShareReturnSheet';

export function ReturnMenu({ supplierReturn }: { supplierReturn: ReturnDetail }): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, isReadOnly } = useAccount();
  const { executeMutations } = useSession();
  const shareSheet = useSheet();
  const referenceSheet = useSheet();
  const cancelSheet = useSheet();
  const markUncredited = useAction(() =>
    executeMutations([buildReturnUpdate(supplierReturn, { status: 'confirmed' })]),
  );

  async function saveReference(
    reference: string | null,
    initialReference: string | null,
  ): Promise<void> {
    const initialReturn = { ...supplierReturn, reference: initialReference };
    await executeMutations([buildReturnUpdate(initialReturn, { reference })]);
    referenceSheet.close();
  }

  return (
    <>
      <MoreActionsButton
        title={t('returns.detailTitle')}
        actions={[
          { label: t('returns.share'), icon: Share, onPress: shareSheet.open },
          {
            label: t('returns.reference'),
            icon: Hash,
            isHidden: isReadOnly,
            onPress: referenceSheet.open,
          },
          {
            label: t('returns.markUncredited'),
            icon: Undo2,
            isHidden: isReadOnly || !isAdmin || supplierReturn.status !== 'credited',
            onPress: markUncredited.run,
          },
          {
            label: t('returns.cancel'),
            icon: Ban,
            isDestructive: true,
            isHidden: isReadOnly || supplierReturn.status !== 'draft',
            onPress: cancelSheet.open,
          },
        ]}
      />
      <ShareReturnSheet {...shareSheet.props} supplierReturn={supplierReturn} />
      <BottomSheet {...referenceSheet.props} title={t('returns.detailTitle')}>
        <OptionalTextForm
          label={t('returns.reference')}
          hint={t('returns.referenceHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          storedText={supplierReturn.reference}
          schema={nullableTextSchema}
          onSave={saveReference}
        />
      </BottomSheet>
      <ConfirmMutationSheet
        {...cancelSheet.props}
        title={t('returns.cancelTitle')}
        message={t('returns.cancelMessage')}
        confirmLabel={t('returns.cancel')}
        cancelLabel={t('returns.keep')}
        isDestructive
        buildMutation={() => buildReturnUpdate(supplierReturn, { status: 'cancelled' })}
      />
    </>
  );
}
