import type { Count } from '@spineout/logic';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastAnchor, VStack } from '@/components';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import { createThemedStyles, radii, sizes, spacing, useIsShortWindow } from '@/theme';
import { LastEntrySummary } from './LastEntrySummary';
import { findSessionLine, type SessionLine } from './session-queries';
import type { LastAction } from './entry-store';

interface LastEntryPanelProps extends PropsWithChildren {
  count: Count;
  lastAction: LastAction;
  onSetQuantity: (line: SessionLine) => void;
}

/** Shows the product that this phone counted last, above `children`. */
export function LastEntryPanel({
  count,
  lastAction: { productId, kind },
  onSetQuantity,
  children,
}: LastEntryPanelProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const isShortWindow = useIsShortWindow();
  const [height, setHeight] = useState(0);
  useToastAnchor(height);
  const { data: line } = useLocalQuery({
    queryKey: ['sessionLine', count.id, productId],
    tables: ['count_lines', 'products'],
    read: (executor) => findSessionLine(executor, count.id, productId),
    keepsPreviousData: true,
  });
  if (!line) return null;

  return (
    <VStack
      gap={isShortWindow ? 'sm' : 'md'}
      style={[styles.panel, { paddingBottom }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <LastEntrySummary
        count={count}
        line={line}
        kind={kind}
        isShortWindow={isShortWindow}
        onSetQuantity={onSetQuantity}
      />
      {children}
    </VStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: sizes.border,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
