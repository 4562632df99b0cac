import type { Member } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, HStack, Pill, Text, VStack } from '@/components';
import { allowEmailBreaks } from '@/i18n/line-breaks';

export function ProfileCard({ member, email }: { member: Member; email?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <HStack gap="lg">
        <Avatar name={member.displayName} size="large" isMuted={!member.active} />
        <VStack gap="sm" isFlexible>
          <VStack>
            <Text variant="smallFigure" numberOfLines={2}>
              {member.displayName}
            </Text>
            {email !== undefined && (
              <Text variant="secondary" color="textSecondary">
                {allowEmailBreaks(email)}
              </Text>
            )}
          </VStack>
          <HStack>
            {member.active ? (
              <Pill
                label={t(`staff.roles.${member.role}`)}
                tone={member.role === 'admin' ? 'info' : 'neutral'}
              />
            ) : (
              <Pill label={t('staff.deactivation.status')} tone="warning" />
            )}
          </HStack>
        </VStack>
      </HStack>
    </Card>
  );
}
