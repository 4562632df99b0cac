import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HStack, Page, PageScrollView, TextButton, useSheet, VStack, Wordmark } from '@/components';
import { SignOutSheet } from '@/features/auth/SignOutSheet';
import { RenewalActions } from '@/features/subscription/RenewalActions';
import { SubscriptionSummary } from '@/features/subscription/SubscriptionSummary';
import { spacing, useIsShortWindow } from '@/theme';

export function SubscriptionNoticeScreen({
  onViewSavedData,
}: {
  onViewSavedData: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const signOutSheet = useSheet();
  return (
    <Page>
      <PageScrollView>
        <VStack style={styles.header}>{!isShortWindow && <Wordmark />}</VStack>
        <SubscriptionSummary />
        <VStack gap="md">
          <RenewalActions />
          <HStack style={styles.links}>
            <TextButton label={t('subscription.viewSavedData')} onPress={onViewSavedData} />
            <TextButton label={t('auth.signOut')} onPress={signOutSheet.open} />
          </HStack>
        </VStack>
      </PageScrollView>
      <SignOutSheet {...signOutSheet.props} />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md },
  links: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
