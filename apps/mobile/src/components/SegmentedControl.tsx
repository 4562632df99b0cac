import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '@/theme';
import { CountBadge } from './CountBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  /** `count` is the number of pending items. `label` describes them to a screen reader. */
  badge?: { count: number; label: string };
}

interface SegmentedControlProps<Value extends string> {
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <View key={segment.value} style={styles.cell}>
            <Touchable
              role="tab"
              aria-label={segment.badge && `${segment.label}, ${segment.badge.label}`}
              aria-selected={isSelected}
              onPress={() => onChange(segment.value)}
              style={styles.touchTarget}
            >
              <View style={[styles.segment, isSelected && styles.selected]}>
                <Text
                  variant="label"
                  align="center"
                  color={isSelected ? 'onAccent' : 'textSecondary'}
                  maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                >
                  {segment.label}
                </Text>
              </View>
            </Touchable>
            {segment.badge && (
              <View style={styles.badgeAnchor}>
                <CountBadge count={segment.badge.count} />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  cell: { flex: 1 },
  // Keeps the badge off the boundary with the next segment.
  badgeAnchor: { position: 'absolute', top: -spacing.xs, right: spacing.sm },
  touchTarget: { flexGrow: 1, minHeight: sizes.touchTarget, padding: 3, borderRadius: radii.field },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.tile },
  selected: { backgroundColor: colors.accent },
}));
