import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  GroupRow,
  IconTile,
  RowGroup,
  SectionHeader,
  TextButton,
  useSheet,
  VStack,
} from '@/components';
import { InlineQueryContent } from '@/features/errors/InlineQueryContent';
import { useAction } from '@/features/errors/useAction';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useSession } from '@/features/session/SessionContext';
import { useShowToast } from '@/state/AppStoresContext';
import { useInvites, type Invite } from './staff-queries';

export function InviteList(): ReactNode {
  const { t } = useTranslation();
  const query = useInvites();
  return (
    <VStack>
      <SectionHeader title={t('staff.sections.invites')} />
      <InlineQueryContent query={query}>
        {(invites) => (
          <RowGroup>
            {invites.map((invite) => (
              <InviteRow key={invite.id} invite={invite} onRevoked={() => void query.refetch()} />
            ))}
            {invites.length === 0 && (
              <GroupRow
                title={t('staff.invite.empty')}
                subtitle={t('staff.invite.emptyHint')}
                leading={<IconTile icon={Ticket} />}
              />
            )}
          </RowGroup>
        )}
      </InlineQueryContent>
    </VStack>
  );
}

function InviteRow({ invite, onRevoked }: { invite: Invite; onRevoked: () => void }): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const showToast = useShowToast();
  const { formatDate, formatRecentTime } = useFormatters();
  const revokeSheet = useSheet();
  const revokeInvite = useAction(async () => {
    await api.DELETE('/invites/{id}', { params: { path: { id: invite.id } } });
    revokeSheet.close();
    showToast({ message: t('staff.invite.revoked') });
    onRevoked();
  }, 'inline');

  return (
    <>
      <GroupRow
        title={t(`staff.invite.rowTitles.${invite.role}`)}
        subtitle={t('staff.invite.dates', {
          createdAt: formatRecentTime(invite.createdAt),
          expiresAt: formatDate(invite.expiresAt),
        })}
        leading={<IconTile icon={Ticket} color="accentText" />}
        trailing={
          <TextButton label={t('staff.invite.revoke')} color="error" onPress={revokeSheet.open} />
        }
      />
      <ConfirmSheet
        {...revokeSheet.props}
        title={t('staff.invite.revokeTitle')}
        message={t('staff.invite.revokeMessage')}
        confirmLabel={t('staff.invite.revokeConfirm')}
        isDestructive
        isBusy={revokeInvite.isBusy}
        errorMessage={revokeInvite.errorMessage}
        onConfirm={revokeInvite.run}
      />
    </>
  );
}
