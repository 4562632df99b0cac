import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Page, PageScrollView, Text, TopBar, useSheet } from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { useAccount } from '@/features/session/AccountContext';
import { InviteList } from '@/features/staff/InviteList';
import { InviteSheet } from '@/features/staff/InviteSheet';
import { MemberGroup } from '@/features/staff/MemberGroup';
import { useMembers } from '@/features/staff/staff-queries';

export function StaffScreen(): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, isReadOnly } = useAccount();
  const query = useMembers();
  const inviteSheet = useSheet();
  const canInvite = isAdmin && !isReadOnly;
  return (
    <Page>
      <TopBar title={t('staff.title')} />
      <QueryContent query={query}>
        {(members) => (
          <PageScrollView
            footer={
              canInvite && (
                <Button
                  label={t('staff.invite.action')}
                  icon={UserPlus}
                  onPress={inviteSheet.open}
                />
              )
            }
          >
            <MemberGroup
              title={t('staff.sections.active')}
              members={members.filter((member) => member.active)}
            />
            {isAdmin && <InviteList />}
            <MemberGroup
              title={t('staff.sections.deactivated')}
              members={members.filter((member) => !member.active)}
            />
            {!isAdmin && (
              <Text variant="secondary" color="textSecondary">
                {t('staff.adminOnlyHint')}
              </Text>
            )}
          </PageScrollView>
        )}
      </QueryContent>
      <InviteSheet {...inviteSheet.props} />
    </Page>
  );
}
