import type { Count } from '@spineout/logic';
import { memo, useCallback, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PageRowSeparator, VirtualList } from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { usePagedLocalQuery } from '@/features/session/usePagedLocalQuery';
import { EmptyLineList } from './EmptyLineList';
import { searchSessionLines, type SessionLine, type SessionListName } from './session-queries';
import { SessionLineRow } from './SessionLineRow';

// Each scan moves every mounted row, so fewer rows than FlashList's default stay mounted.
const DRAW_DISTANCE = 100;

interface SessionLineListProps {
  count: Count;
  listName: SessionListName;
  searchText: string;
  onLinePress: (line: SessionLine) => void;
}

export const SessionLineList = memo(function SessionLineList({
  count,
  listName,
  searchText,
  onLinePress,
}: SessionLineListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const search = { countId: count.id, listName, text: searchText };
  const { query, loadMore } = usePagedLocalQuery({
    queryKey: ['sessionLines', search],
    tables: ['count_lines', 'products'],
    read: (executor, limit) => searchSessionLines(executor, search, limit),
  });
  const renderItem = useCallback(
    ({ item }: { item: SessionLine }) => (
      <SessionLineRow {...item} count={count} onPress={onLinePress} />
    ),
    [count, onLinePress],
  );

  return (
    <QueryContent query={query}>
      {(lines) => (
        <VirtualList
          data={lines}
          keyExtractor={(line) => line.productId}
          renderItem={renderItem}
          ItemSeparatorComponent={PageRowSeparator}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
          drawDistance={DRAW_DISTANCE}
          onEndReached={loadMore}
          onEndReachedThreshold={2}
          keyboardDismissMode="on-drag"
          ListEmptyComponent={<EmptyLineList count={count} listName={listName} />}
        />
      )}
    </QueryContent>
  );
});
