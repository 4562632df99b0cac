import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  GroupRow,
  IconTile,
  RowGroup,
  RowGroupCell,
  SectionHeader,
  SwipeToRemove,
  useListContentStyle,
  VStack,
  type TextAction,
  VirtualList,
} from '@/components';
import { spacing } from '@/theme';

export const MAX_SHORT_LIST_LENGTH = 5;

interface LineListProps<Line> {
  lines: readonly Line[];
  renderLine: (line: Line) => ReactNode;
  header: ReactNode;
  sectionTitle: string;
  sectionAction?: TextAction;
  emptyTitle: string;
  emptyHint?: string;
  /** Follows a short list. It precedes a long one, whose end is several screens away. */
  controls?: ReactNode;
  footer?: ReactNode;
  /** Enables swipe to remove. */
  onRemove?: (line: Line) => void;
}

/** The scrolling body of an order or a delivery, with virtualized lines. */
export function LineList<Line extends { id: string }>({
  lines,
  renderLine,
  header,
  sectionTitle,
  sectionAction,
  emptyTitle,
  emptyHint,
  controls,
  footer,
  onRemove,
}: LineListProps<Line>): ReactNode {
  const contentStyle = useListContentStyle();
  const isLongList = lines.length > MAX_SHORT_LIST_LENGTH;
  return (
    <VirtualList
      data={lines}
      keyExtractor={(line) => line.id}
      renderItem={({ item, index }) => (
        <RowGroupCell index={index} rowCount={lines.length}>
          {onRemove ? (
            <SwipeToRemove rowId={item.id} onRemove={() => onRemove(item)}>
              {renderLine(item)}
            </SwipeToRemove>
          ) : (
            renderLine(item)
          )}
        </RowGroupCell>
      )}
      ListHeaderComponent={
        <VStack gap="xs">
          <VStack gap="md">
            {header}
            {isLongList && controls}
          </VStack>
          <SectionHeader title={sectionTitle} action={sectionAction} />
        </VStack>
      }
      ListEmptyComponent={
        <RowGroup>
          <GroupRow
            title={emptyTitle}
            subtitle={emptyHint}
            leading={<IconTile icon={ScanBarcode} />}
          />
        </RowGroup>
      }
      ListFooterComponent={
        <VStack gap="md" style={styles.footer}>
          {!isLongList && controls}
          {footer}
        </VStack>
      }
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
