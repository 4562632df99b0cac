import { FlashList } from '@shopify/flash-list';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  IconButton,
  RowGroupCell,
  SectionHeader,
  useSheet,
  VStack,
} from '@/components';
import { useCounts } from '@/features/counts/count-hooks';
import { CountCard } from '@/features/counts/list/CountCard';
import { FinishedCountRow } from '@/features/counts/list/FinishedCountRow';
import { StartCountSheet } from '@/features/counts/list/StartCountSheet';
import { QueryContent } from '@/features/errors/QueryContent';
import { TabPage } from '@/features/home/TabPage';
import { useTabBarInset } from '@/features/home/useTabBarInset';
import { useAccount } from '@/features/session/AccountContext';
import { useSyncRefreshControl } from '@/features/sync-status/useSyncRefreshControl';
import { spacing } from '@/theme';

export function CountsScreen(): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, isReadOnly } = useAccount();
  const query = useCounts();
  const startSheet = useSheet();
  const paddingBottom = useTabBarInset();
  const refreshControl = useSyncRefreshControl();
  const canStart = isAdmin && !isReadOnly;
  const unfinishedCount = query.data?.unfinished.length ?? 0;

  return (
    <TabPage
      title={t('common.tabs.Counts')}
      caption={
        unfinishedCount === 0
          ? t('counts.noneInProgress')
          : t('counts.inProgress', { count: unfinishedCount })
      }
      actions={
        canStart && (
          <IconButton icon={Plus} label={t('counts.newCount')} onPress={startSheet.open} />
        )
      }
    >
      <QueryContent query={query}>
        {({ unfinished, finished }) => (
          <FlashList
            data={finished}
            keyExtractor={(count) => count.id}
            contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            renderItem={({ item, index }) => (
              <RowGroupCell index={index} rowCount={finished.length}>
                <FinishedCountRow count={item} />
              </RowGroupCell>
            )}
            ListHeaderComponent={
              <VStack gap="md">
                {unfinished.map((count) => (
                  <CountCard key={count.id} count={count} />
                ))}
                {unfinished.length === 0 && (
                  <EmptyState
                    icon={ClipboardCheck}
                    title={t('counts.empty.title')}
                    message={t(isAdmin ? 'counts.empty.admin' : 'counts.empty.staff')}
                  >
                    {canStart && (
                      <Button
                        icon={Plus}
                        label={t('counts.start.title')}
                        onPress={startSheet.open}
                      />
                    )}
                  </EmptyState>
                )}
                {finished.length > 0 && <SectionHeader title={t('counts.finished')} />}
              </VStack>
            }
          />
        )}
      </QueryContent>
      <StartCountSheet {...startSheet.props} />
    </TabPage>
  );
}
