import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  GroupRow,
  RowGroup,
  RowGroupCell,
  SectionHeader,
  Text,
  useListContentStyle,
  useSheet,
  VStack,
  VirtualList,
} from '@/components';

const INLINE_ROW_COUNT = 3;

interface RowListSectionProps<Row> extends PropsWithChildren {
  title: string;
  rows: Row[];
  describeRow: (row: Row) => { title: string; subtitle: string };
  onRowPress?: (row: Row) => void;
}

/** Lists the first of a file's `rows`, and all of them in a sheet. `children` follow the rows. */
export function RowListSection<Row extends { rowNumber: number }>({
  title,
  rows,
  describeRow,
  onRowPress,
  children,
}: RowListSectionProps<Row>): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  const contentStyle = useListContentStyle();
  if (rows.length === 0) return null;

  function renderRow(row: Row): ReactElement {
    function handlePress(): void {
      sheet.close();
      onRowPress?.(row);
    }
    return (
      <GroupRow
        key={row.rowNumber}
        {...describeRow(row)}
        trailing={
          <Text variant="code" color="textSecondary">
            {t('imports.rowNumber', { rowNumber: row.rowNumber })}
          </Text>
        }
        onPress={onRowPress && handlePress}
      />
    );
  }

  const hasMoreRows = rows.length > INLINE_ROW_COUNT;
  return (
    <VStack>
      <SectionHeader
        title={title}
        action={hasMoreRows ? { label: t('common.seeAll'), onPress: sheet.open } : undefined}
      />
      <RowGroup>
        {rows.slice(0, INLINE_ROW_COUNT).map(renderRow)}
        {children}
      </RowGroup>
      <BottomSheet {...sheet.props} title={title} layout="list">
        <VirtualList
          data={rows}
          keyExtractor={(row) => String(row.rowNumber)}
          contentContainerStyle={contentStyle}
          renderItem={({ item, index }) => (
            <RowGroupCell index={index} rowCount={rows.length}>
              {renderRow(item)}
            </RowGroupCell>
          )}
        />
      </BottomSheet>
    </VStack>
  );
}
