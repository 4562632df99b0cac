import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  RowGroupCell,
  SectionHeader,
  type TextAction,
  useListContentStyle,
  VStack,
  VirtualList,
} from '@/components';
import { spacing } from '@/theme';

export interface LineGroup<Line> {
  title: string;
  action?: TextAction;
  lines: readonly Line[];
}

interface GroupedLineListProps<Line> {
  groups: readonly LineGroup<Line>[];
  renderLine: (line: Line) => ReactNode;
  header: ReactElement;
}

/** Virtualized lines under one heading per group. */
export function GroupedLineList<Line extends { id: string }>({
  groups,
  renderLine,
  header,
}: GroupedLineListProps<Line>): ReactNode {
  const contentStyle = useListContentStyle();
  return (
    <VirtualList
      data={groups.flatMap((group) => group.lines.map((line, index) => ({ group, line, index })))}
      keyExtractor={({ line }) => line.id}
      getItemType={({ index }) => (index === 0 ? 'firstLine' : 'line')}
      renderItem={({ item: { group, line, index } }) => (
        <>
          {index === 0 && (
            <VStack style={styles.section}>
              <SectionHeader title={group.title} action={group.action} />
            </VStack>
          )}
          <RowGroupCell index={index} rowCount={group.lines.length}>
            {renderLine(line)}
          </RowGroupCell>
        </>
      )}
      ListHeaderComponent={header}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({ section: { paddingTop: spacing.sm } });
