import { nullableTextSchema, type SupplierReturnStatus } from '@spineout/logic';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hash from 'lucide-react-native/icons/hash';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, ConfirmSheet, IconButton, MenuSheet, useSheet } from '@/components';
import { useAction } from '@/features/errors/useAction';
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
  const menu = useSheet();
  const shareSheet = useSheet();
  const referenceSheet = useSheet();
  const cancelSheet = useSheet();
  const changeStatus = useAction((status: SupplierReturnStatus) => {
    cancelSheet.close();
    return executeMutations([buildReturnUpdate(supplierReturn, { status })]);
  });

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
      <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={menu.open} />
      <MenuSheet
        {...menu.props}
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
            onPress: () => changeStatus.run('confirmed'),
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
      <ConfirmSheet
        {...cancelSheet.props}
        title={t('returns.cancelTitle')}
        message={t('returns.cancelMessage')}
        confirmLabel={t('returns.cancel')}
        cancelLabel={t('returns.keep')}
        isDestructive
        onConfirm={() => changeStatus.run('cancelled')}
      />
    </>
  );
}
