import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface GroupRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  /** Secondary text at the end of the row. */
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row has by default. Pass null for none. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function GroupRow({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  onPress,
  trailing = onPress && <Icon source={ChevronRight} size={16} color="textSecondary" />,
}: GroupRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={subtitle ? styles.titleWithSubtitle : styles.title}>
          <Text variant="rowTitle" color={titleColor}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="secondary" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text color="textSecondary" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    // A screen reader reads a title and its value together.
    return (
      <View accessible={value !== undefined && !trailing} style={groupRowStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={groupRowStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  // A value that does not fit beside the title wraps below it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  titleWithSubtitle: { flexGrow: 1, flexBasis: '50%' },
  value: { flexShrink: 1 },
});

/** The layout of a row in a `RowGroup`, for rows with custom content. */
export const groupRowStyle = styles.row;

/** The layout of a row that spans the page. */
export const pageRowStyle = { ...styles.row, paddingHorizontal: spacing.gutter };
