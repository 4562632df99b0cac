import type { Member } from '@spineout/logic';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  GroupRow,
  Page,
  PageScrollView,
  RowGroup,
  Text,
  TitledRowGroup,
  TopBar,
} from '@/components';
import { InlineQueryContent } from '@/features/errors/InlineQueryContent';
import { QueryContent } from '@/features/errors/QueryContent';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useAccount } from '@/features/session/AccountContext';
import { DeactivationRow } from '@/features/staff/DeactivationRow';
import { MemberRoleSection } from '@/features/staff/MemberRoleSection';
import { ProfileCard } from '@/features/staff/ProfileCard';
import { ReactivationButton } from '@/features/staff/ReactivationButton';
import { SignInCodeRow } from '@/features/staff/SignInCodeRow';
import { useMemberDetails, useMembers } from '@/features/staff/staff-queries';
import type { ScreenProps } from '@/navigation/root-stack';

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useAccount();
  const query = useMembers();
  return (
    <Page>
      <TopBar title={t('staff.memberTitle')} />
      {isAdmin ? (
        <QueryContent query={query}>
          {(members) => {
            const member = members.find(({ id }) => id === route.params.memberId);
            return member && <MemberContent member={member} />;
          }}
        </QueryContent>
      ) : (
        <EmptyState icon={Lock} title={t('staff.adminOnlyHint')} />
      )}
    </Page>
  );
}

function MemberContent({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const { member: signedInMember, isReadOnly } = useAccount();
  const detailsQuery = useMemberDetails(member.id);
  const isOwnAccount = member.id === signedInMember.id;

  return (
    <PageScrollView
      footer={!member.active && !isReadOnly && <ReactivationButton member={member} />}
    >
      <ProfileCard member={member} email={detailsQuery.data?.email} />
      <InlineQueryContent query={detailsQuery}>
        {(details) => (
          <RowGroup>
            <GroupRow
              title={t('staff.lastSynced')}
              value={
                details?.lastSyncedAt
                  ? formatRecentTime(details.lastSyncedAt)
                  : t('staff.neverSynced')
              }
            />
          </RowGroup>
        )}
      </InlineQueryContent>
      {isOwnAccount && (
        <Text variant="secondary" color="textSecondary">
          {t('staff.ownAccountHint')}
        </Text>
      )}
      {!isOwnAccount && member.active && (
        <>
          {!isReadOnly && <MemberRoleSection member={member} />}
          <TitledRowGroup title={t('staff.sections.access')}>
            <SignInCodeRow member={member} />
            <DeactivationRow member={member} />
          </TitledRowGroup>
        </>
      )}
    </PageScrollView>
  );
}
