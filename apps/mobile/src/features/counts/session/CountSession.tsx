import type { Count } from '@spineout/logic';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice, SearchInput, VStack } from '@/components';
import { ProductScanPanel } from '@/features/scanning/ProductScanPanel';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { spacing } from '@/theme';
import { useCountSyncInterval } from '../count-hooks';
import { createEntryStore } from './entry-store';
import type { SessionLine, SessionSegment } from './session-queries';
import { SessionFooter } from './SessionFooter';
import { SessionLineList } from './SessionLineList';
import { SessionProgress } from './SessionProgress';
import { SessionSegments } from './SessionSegments';
import { SetQuantitySheet } from './SetQuantitySheet';
import { useKeepAwake } from './useKeepAwake';

interface CountSessionProps {
  count: Count;
  initialSegment?: SessionSegment;
  /** While not null, a search field replaces the camera, so that results fit above the keyboard. */
  searchText: string | null;
  onSearchTextChange: (text: string) => void;
}

export function CountSession({
  count,
  initialSegment = 'counted',
  searchText,
  onSearchTextChange,
}: CountSessionProps): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const session = useSession();
  // Only SessionFooter subscribes to the store, so a scan does not render this component.
  const entryStore = useMemo(() => createEntryStore(session, count.id), [session, count.id]);
  const { addEntry } = entryStore.getState();
  const [segment, setSegment] = useState(initialSegment);
  const [selectedLine, setSelectedLine] = useState<SessionLine | null>(null);
  const listName = searchText === null ? segment : 'search';
  useKeepAwake();
  useCountSyncInterval();

  return (
    <>
      <VStack gap="md" style={styles.header}>
        {count.status === 'review' && (
          <Notice tone="warning" message={t('counts.session.inReview')} />
        )}
        {searchText !== null && (
          <SearchInput
            autoFocus
            placeholder={t('stock.searchPlaceholder')}
            value={searchText}
            onChangeText={onSearchTextChange}
          />
        )}
        {searchText === null && (
          <>
            {!isReadOnly && (
              <ProductScanPanel
                newProductLocation={count.scopeLocation}
                onProduct={(product) => addEntry(product.id, 1, 'scan')}
              />
            )}
            <SessionProgress countId={count.id} />
            <SessionSegments countId={count.id} value={segment} onChange={setSegment} />
          </>
        )}
      </VStack>
      <VStack isFlexible style={styles.list}>
        <SessionLineList
          key={listName}
          count={count}
          listName={listName}
          searchText={searchText ?? ''}
          onLinePress={setSelectedLine}
        />
      </VStack>
      {!isReadOnly && (
        <SessionFooter
          count={count}
          entryStore={entryStore}
          isSearching={searchText !== null}
          onSetQuantity={setSelectedLine}
        />
      )}
      <SetQuantitySheet
        count={count}
        line={selectedLine}
        addEntry={addEntry}
        onClose={() => setSelectedLine(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  list: { overflow: 'hidden' },
});
