import { useNavigation } from '@react-navigation/native';
import type { Member } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, GroupRow, TitledRowGroup } from '@/components';
import { joinDetails } from '@/features/format/join-details';
import { useAccount } from '@/features/session/AccountContext';

export function MemberGroup({ title, members }: { title: string; members: Member[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  if (members.length === 0) return null;

  return (
    <TitledRowGroup title={title}>
      {members.map(({ id, displayName, role, active }) => (
        <GroupRow
          key={id}
          title={displayName}
          subtitle={joinDetails(
            t(`staff.roles.${role}`),
            id === account.member.id && t('staff.you'),
          )}
          leading={<Avatar name={displayName} isMuted={!active} />}
          onPress={
            account.isAdmin ? () => navigation.navigate('Member', { memberId: id }) : undefined
          }
        />
      ))}
    </TitledRowGroup>
  );
}
