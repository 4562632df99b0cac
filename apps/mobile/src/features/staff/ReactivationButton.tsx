import type { Member } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/features/errors/useAction';
import { SubmitButton } from '@/features/forms/SubmitButton';
import { useShowToast } from '@/state/AppStoresContext';
import { useUpdateMember } from './useUpdateMember';

export function ReactivationButton({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const updateMember = useUpdateMember(member.id);
  const reactivateMember = useAction(async () => {
    await updateMember({ active: true });
    showToast({ message: t('staff.reactivation.done', { name: member.displayName }) });
  }, 'inline');
  return <SubmitButton label={t('staff.reactivation.action')} action={reactivateMember} />;
}
