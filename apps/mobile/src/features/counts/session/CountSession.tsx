import type { Count } from '@spineout/logic';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice, SearchInput, VStack } from '@/components';
import { ProductScanPanel } from '@/features/scanning/ProductScanPanel';
import { useAccount } from '@/features/session/AccountContext';
import { spacing } from '@/theme';
import { useCountSyncInterval } from '../count-hooks';
import { CloseCountFooter } from './CloseCountFooter';
import { LastEntryButtons } from './LastEntryButtons';
import { LastEntryPanel } from './LastEntryPanel';
import type { SessionLine, SessionSegment } from './session-queries';
import { SessionLineList } from './SessionLineList';
import { SessionProgress } from './SessionProgress';
import { SessionSegments } from './SessionSegments';
import { SetQuantitySheet } from './SetQuantitySheet';
import { useCountEntries } from './useCountEntries';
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
  const { isAdmin, isReadOnly } = useAccount();
  const entries = useCountEntries(count.id);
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
                onProduct={(product) => entries.addEntry(product.id, 1, 'scan')}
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
      {entries.lastAction && !isReadOnly && (
        <LastEntryPanel
          count={count}
          lastAction={entries.lastAction}
          onSetQuantity={setSelectedLine}
        >
          <LastEntryButtons productId={entries.lastAction.productId} entries={entries} />
        </LastEntryPanel>
      )}
      {!entries.lastAction && isAdmin && !isReadOnly && searchText === null && (
        <CloseCountFooter count={count} />
      )}
      <SetQuantitySheet
        count={count}
        line={selectedLine}
        addEntry={entries.addEntry}
        onClose={() => setSelectedLine(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  list: { overflow: 'hidden' },
});
