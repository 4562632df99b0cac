import type { Count } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { RowGroupCell, SectionHeader, VStack, VirtualList } from '@/components';
import { useTabBarInset } from '@/features/home/useTabBarInset';
import { useSyncRefreshControl } from '@/features/sync-status/useSyncRefreshControl';
import { spacing } from '@/theme';
import { CountCard } from './CountCard';
import { FinishedCountRow } from './FinishedCountRow';

interface CountListProps {
  unfinished: Count[];
  finished: Count[];
  /** Shown while `unfinished` is empty. */
  emptyState: ReactNode;
}

export function CountList({ unfinished, finished, emptyState }: CountListProps): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useTabBarInset();
  const refreshControl = useSyncRefreshControl();

  if (unfinished.length === 0 && finished.length === 0) {
    return (
      <ScrollView
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
        refreshControl={refreshControl}
      >
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <VirtualList
      data={finished}
      keyExtractor={(count) => count.id}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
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
          {unfinished.length === 0 && emptyState}
          {finished.length > 0 && <SectionHeader title={t('counts.finished')} />}
        </VStack>
      }
    />
  );
}
