import type { Member } from '@spineout/logic';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, GroupRow, IconTile, useSheet } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useShowToast } from '@/state/AppStoresContext';
import { useUpdateMember } from './useUpdateMember';

export function DeactivationRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const updateMember = useUpdateMember(member.id);
  const confirmSheet = useSheet();
  const deactivateMember = useAction(async () => {
    await updateMember({ active: false });
    confirmSheet.close();
    showToast({ message: t('staff.deactivation.done', { name: member.displayName }) });
  }, 'inline');

  return (
    <>
      <GroupRow
        title={t('staff.deactivation.action')}
        titleColor="error"
        leading={<IconTile icon={UserX} color="error" />}
        trailing={null}
        onPress={confirmSheet.open}
      />
      <ConfirmSheet
        {...confirmSheet.props}
        title={t('staff.deactivation.title', { name: member.displayName })}
        message={t('staff.deactivation.message')}
        confirmLabel={t('staff.deactivation.action')}
        isDestructive
        isBusy={deactivateMember.isBusy}
        errorMessage={deactivateMember.errorMessage}
        onConfirm={deactivateMember.run}
      />
    </>
  );
}
