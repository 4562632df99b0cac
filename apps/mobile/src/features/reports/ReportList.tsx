import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RowGroupCell, useListContentStyle, VStack, VirtualList } from '@/components';
import { spacing } from '@/theme';

interface ReportListProps<Row> extends PropsWithChildren {
  rows: readonly Row[];
  getRowKey: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
  emptyState?: ReactElement;
}

/** The virtualized rows of a report. `children` scroll above them. */
export function ReportList<Row>({
  rows,
  getRowKey,
  renderRow,
  emptyState,
  children,
}: ReportListProps<Row>): ReactNode {
  const contentStyle = useListContentStyle();
  return (
    <VirtualList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={({ item, index }) => (
        <RowGroupCell index={index} rowCount={rows.length}>
          {renderRow(item)}
        </RowGroupCell>
      )}
      ListHeaderComponent={
        <VStack gap="lg" style={styles.header}>
          {children}
        </VStack>
      }
      ListEmptyComponent={emptyState}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.xs, paddingBottom: spacing.md } });
