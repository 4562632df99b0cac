import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

/** A bordered group that draws a separator between its children. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.cell, styles.firstCell, styles.lastCell]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface RowGroupCellProps extends PropsWithChildren {
  index: number;
  rowCount: number;
}

/** One row's slice of a `RowGroup`, for virtualized lists. */
export function RowGroupCell({ index, rowCount, children }: RowGroupCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        index === 0 && styles.firstCell,
        index === rowCount - 1 && styles.lastCell,
      ]}
    >
      {index > 0 && <View style={styles.separator} />}
      {children}
    </View>
  );
}

/** The separator of a list whose rows span the page. */
export function PageRowSeparator(): ReactNode {
  const styles = useStyles();
  return <View style={[styles.separator, styles.pageSeparator]} />;
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    overflow: 'hidden',
    borderLeftWidth: sizes.border,
    borderRightWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstCell: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.group,
    borderTopRightRadius: radii.group,
  },
  lastCell: {
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radii.group,
    borderBottomRightRadius: radii.group,
  },
  separator: { height: sizes.border, marginHorizontal: spacing.lg, backgroundColor: colors.border },
  pageSeparator: { marginHorizontal: spacing.gutter },
}));
