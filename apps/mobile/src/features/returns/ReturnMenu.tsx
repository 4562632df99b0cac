import {
  supplierReturnSchema,
  type SupplierReturn,
  type SupplierReturnStatus,
} from '@spineout/logic';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hash from 'lucide-react-native/icons/hash';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  ConfirmSheet,
  FormInput,
  IconButton,
  MenuSheet,
  useSheet,
} from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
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
        <ReferenceForm supplierReturn={supplierReturn} onSaved={referenceSheet.close} />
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

function ReferenceForm({
  supplierReturn,
  onSaved,
}: {
  supplierReturn: SupplierReturn;
  onSaved: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { executeMutations } = useSession();
  const [initialReturn] = useState(supplierReturn);
  const form = useSchemaForm(supplierReturnSchema.pick({ reference: true }), {
    reference: initialReturn.reference ?? '',
  });
  const save = useAction(
    form.handleSubmit(async (values) => {
      await executeMutations([buildReturnUpdate(initialReturn, values)]);
      onSaved();
    }),
  );
  return (
    <>
      <FormInput
        form={form}
        name="reference"
        label={t('returns.reference')}
        hint={t('returns.referenceHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
      />
      <Button label={t('common.saveChanges')} isBusy={save.isBusy} onPress={save.run} />
    </>
  );
}
