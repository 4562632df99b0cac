import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  segments: { value: Value; label: string }[];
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
          <Touchable
            key={segment.value}
            role="tab"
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
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: 3, borderRadius: radii.field },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.tile },
  selected: { backgroundColor: colors.accent },
}));
