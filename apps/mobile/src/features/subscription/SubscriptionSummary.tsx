import type { SubscriptionStatus } from '@spineout/logic';
import { isFuture } from 'date-fns/isFuture';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  GroupRow,
  IconTile,
  Notice,
  Pill,
  RowGroup,
  Text,
  VStack,
  type IconSource,
} from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useAccount } from '@/features/session/AccountContext';
import { useSyncState } from '@/features/sync-status/useSyncState';
import { useIsShortWindow, type StatusTone } from '@/theme';

const STATUS_STYLES: Record<SubscriptionStatus, { icon: IconSource; tone: StatusTone }> = {
  active: { icon: BadgeCheck, tone: 'success' },
  grace: { icon: Hourglass, tone: 'warning' },
  inactive: { icon: Lock, tone: 'error' },
};

/** The subscription's status and dates, explained for the member's role. */
export function SubscriptionSummary(): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { member, store, subscriptionStatus: status, isReadOnly } = useAccount();
  const { pendingCount } = useSyncState();
  const isShortWindow = useIsShortWindow();
  const { icon, tone } = STATUS_STYLES[status];
  const isSuspended = status === 'inactive' && isFuture(store.subscriptionEndsAt);

  return (
    <VStack gap={isShortWindow ? 'md' : 'gutter'} style={styles.summary}>
      <VStack gap="gutter" style={styles.introduction}>
        {!isShortWindow && <IconTile icon={icon} size="large" color="accentText" />}
        <VStack gap="sm">
          <Text role="heading" variant="figure" align="center">
            {t(`subscription.headings.${isSuspended ? 'suspended' : status}`)}
          </Text>
          <Text color="textSecondary" align="center">
            {t(`subscription.messages.${member.role}.${status}`)}
          </Text>
        </VStack>
      </VStack>
      <RowGroup>
        <GroupRow title={t('subscription.store')} value={store.name} />
        <GroupRow
          title={t('subscription.status')}
          trailing={<Pill label={t(`subscription.statuses.${status}`)} tone={tone} />}
        />
        <GroupRow
          title={t('subscription.endDate')}
          value={formatFullDate(store.subscriptionEndsAt)}
        />
        {status === 'grace' && (
          <GroupRow
            title={t('subscription.graceEndDate')}
            value={formatFullDate(store.graceEndsAt)}
          />
        )}
      </RowGroup>
      {isReadOnly && pendingCount > 0 && (
        <Notice tone="info" message={t('subscription.unsentChanges', { count: pendingCount })} />
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center' },
  introduction: { alignItems: 'center' },
});
