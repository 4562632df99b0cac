import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useAccount } from '@/features/session/AccountContext';
import { spacing } from '@/theme';

/** Announces a pending store deletion, and a subscription that is not active. */
export function AccountBanners(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { store, subscriptionStatus, isAdmin, isReadOnly } = useAccount();
  if (subscriptionStatus === 'active' && store.purgeAt === null) return null;

  const deletionAction = {
    label: t('settings.deletion.bannerAction'),
    onPress: () => navigation.navigate('DeleteStore'),
  };
  const subscriptionAction = {
    label: t('subscription.banners.action'),
    onPress: () => navigation.navigate('Subscription'),
  };
  return (
    <VStack gap="sm" style={styles.banners}>
      {store.purgeAt !== null && (
        <Notice
          tone="error"
          message={t('settings.deletion.banner', { date: formatDate(store.purgeAt) })}
          action={isAdmin ? deletionAction : undefined}
        />
      )}
      {subscriptionStatus !== 'active' && (
        <Notice
          tone="warning"
          icon={isReadOnly ? Lock : undefined}
          message={t(`subscription.banners.${subscriptionStatus}`, {
            date: formatDate(store.graceEndsAt),
          })}
          action={subscriptionAction}
        />
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  banners: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
