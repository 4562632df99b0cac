import { isToday } from 'date-fns/isToday';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  GroupRow,
  IconTile,
  RowGroup,
  SectionHeader,
  Text,
  TextButton,
  VStack,
} from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import type { OutboxGroup, OutboxGroupList } from './outbox-groups';

interface WaitingSectionProps {
  pending: OutboxGroupList;
  onDiscard: (group: OutboxGroup) => void;
}

export function WaitingSection({ pending, onDiscard }: WaitingSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndMonth, formatTime } = useFormatters();
  if (pending.groups.length === 0) return null;

  return (
    <VStack>
      <SectionHeader title={t('sync.sections.waiting')} />
      <RowGroup>
        {pending.groups.map((group) => (
          <GroupRow
            key={group.key}
            title={group.title}
            subtitle={joinDetails(group.isFlagged && t('sync.flaggedMark'), group.subject)}
            leading={<IconTile icon={group.icon} color={group.isFlagged ? 'error' : undefined} />}
            trailing={
              group.isFlagged ? (
                <TextButton label={t('sync.discard')} onPress={() => onDiscard(group)} />
              ) : (
                <Text variant="code" color="textSecondary">
                  {isToday(group.latestCreatedAt)
                    ? formatTime(group.latestCreatedAt)
                    : formatDayAndMonth(group.latestCreatedAt)}
                </Text>
              )
            }
          />
        ))}
        {pending.omittedItemCount > 0 && (
          <GroupRow
            title={t('sync.moreChanges', { count: pending.omittedItemCount })}
            titleColor="textSecondary"
          />
        )}
      </RowGroup>
    </VStack>
  );
}
