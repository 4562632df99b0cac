import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '@/theme';
import { Text } from './Text';

const MAX_COUNT = 99;

/** Marks the top right corner of its parent, whose accessible name must state `count`. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="pill" color="onStatusFill" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.warningFill,
    pointerEvents: 'none',
  },
}));
