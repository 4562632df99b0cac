import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import {
  Button,
  HStack,
  Notice,
  Page,
  PageScrollView,
  ProgressTrack,
  ShelfIllustration,
  Text,
  TextButton,
  VStack,
  Wordmark,
} from '@/components';
import { getErrorMessage } from '@/features/errors/error-message';
import { useSession } from '@/features/session/SessionContext';
import { useAppStores } from '@/state/AppStoresContext';
import { spacing } from '@/theme';

const MIN_VISIBLE_PROGRESS = 0.08;

export function FirstSyncScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { sessionManager } = useAppStores();
  const { isOnline, isSyncing, lastError, firstSyncProgress } = useStore(session.syncEngine.status);

  return (
    <Page>
      <PageScrollView>
        <HStack style={styles.header}>
          <Wordmark />
          <TextButton
            label={t('auth.signOut')}
            onPress={() => void sessionManager.signOut(session)}
          />
        </HStack>
        <VStack gap="xl" style={styles.content}>
          <ShelfIllustration />
          <VStack gap="sm">
            <Text role="heading" variant="detailTitle">
              {t('sync.firstSync.title')}
            </Text>
            <Text color="textSecondary">{t('sync.firstSync.message')}</Text>
          </VStack>
          <ProgressTrack
            fraction={Math.max(MIN_VISIBLE_PROGRESS, firstSyncProgress)}
            label={t('sync.firstSync.title')}
          />
        </VStack>
        {(lastError !== null || !isOnline) && (
          <VStack gap="md">
            <Notice
              tone="warning"
              message={isOnline ? getErrorMessage(t, lastError) : t('errors.unreachable')}
            />
            <Button
              label={t('common.retry')}
              isBusy={isSyncing}
              onPress={() => void session.syncScheduler.syncNow()}
            />
          </VStack>
        )}
      </PageScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', paddingTop: spacing.sm },
  content: { flexGrow: 1, justifyContent: 'center' },
});
