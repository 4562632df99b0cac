import type { Member } from '@spineout/logic';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, SectionHeader, useSheet, VStack } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useShowToast } from '@/state/AppStoresContext';
import { RoleOptions } from './RoleOptions';
import { useUpdateMember } from './useUpdateMember';

export function MemberRoleSection({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const updateMember = useUpdateMember(member.id);
  const confirmSheet = useSheet();
  const [newRole, setNewRole] = useState(member.role);
  const changeRole = useAction(async () => {
    await updateMember({ role: newRole });
    confirmSheet.close();
    showToast({ message: t('staff.roleChange.done') });
  }, 'inline');

  return (
    <VStack>
      <SectionHeader title={t('staff.sections.role')} />
      <RoleOptions
        value={member.role}
        onChange={(role) => {
          setNewRole(role);
          confirmSheet.open();
        }}
      />
      <ConfirmSheet
        {...confirmSheet.props}
        title={t(`staff.roleChange.${newRole}.title`, { name: member.displayName })}
        message={t(`staff.roleChange.${newRole}.message`)}
        confirmLabel={t('staff.roleChange.confirm')}
        isBusy={changeRole.isBusy}
        errorMessage={changeRole.errorMessage}
        onConfirm={changeRole.run}
      />
    </VStack>
  );
}
