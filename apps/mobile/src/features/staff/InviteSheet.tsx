import type { Role } from '@spineout/logic';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getResponseData } from '@/api/api-client';
import type { components } from '@/api/generated';
import { BottomSheet, type SheetProps } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { SubmitButton } from '@/features/forms/SubmitButton';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { RoleOptions } from './RoleOptions';
import { SingleUseCodePanel } from './SingleUseCodePanel';
import { INVITES_QUERY_KEY } from './staff-queries';

type CreatedInvite = components['schemas']['CreatedInvite'];

export function InviteSheet(sheetProps: SheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheetProps} title={t('staff.invite.action')}>
      <InviteForm />
    </BottomSheet>
  );
}

function InviteForm(): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const { store } = useAccount();
  const queryClient = useQueryClient();
  const [role, setRole] = useState<Role>('staff');
  const [invite, setInvite] = useState<CreatedInvite | null>(null);
  const createInvite = useAction(async () => {
    setInvite(await getResponseData(api.POST('/invites', { body: { role } })));
    void queryClient.invalidateQueries({ queryKey: INVITES_QUERY_KEY });
  }, 'inline');

  if (invite) {
    return (
      <SingleUseCodePanel
        code={invite.inviteCode}
        expiresAt={invite.expiresAt}
        instructions={t('staff.invite.instructions')}
        shareText={t('staff.invite.shareText', { storeName: store.name, code: invite.inviteCode })}
      />
    );
  }
  return (
    <>
      <RoleOptions value={role} onChange={setRole} />
      <SubmitButton label={t('staff.invite.create')} action={createInvite} />
    </>
  );
}
