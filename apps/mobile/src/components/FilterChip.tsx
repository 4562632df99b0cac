import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useServices } from '@/platform/ServicesContext';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface FilterChipProps {
  label: string;
  /** A formatted number, shown after the label. */
  count?: string;
  icon?: IconSource;
  /** `button` is for a chip that opens a sheet or enters text. */
  role?: 'checkbox' | 'button';
  isSelected?: boolean;
  onPress: () => void;
}

export function FilterChip({
  label,
  count,
  icon,
  role = 'checkbox',
  isSelected = false,
  onPress,
}: FilterChipProps): ReactNode {
  const styles = useStyles();
  const { platform } = useServices();
  const detailColor = isSelected ? 'onAccent' : 'textSecondary';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'checkbox' ? isSelected : undefined}
      onPress={onPress}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
    >
      <View style={[styles.chip, styles[platform], isSelected && styles.selected]}>
        {icon && <Icon source={icon} size={14} color={detailColor} />}
        <Text
          variant="label"
          color={isSelected ? 'onAccent' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="code" color={detailColor}>
            {count}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

/** Scrolls horizontally from edge to edge. Its parent has the page gutter. */
export function FilterChipRow({
  children,
  ref,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.7 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: 14,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  ios: { borderRadius: radii.round },
  android: { borderRadius: radii.tile },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { maxWidth: 200 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
