import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, type ColorName } from '@/theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconSource;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `plain` has no surface, for use inside a field or a row. */
  variant?: 'raised' | 'plain' | 'selected';
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color = variant === 'selected' ? 'onAccent' : 'text',
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <Touchable
        aria-label={label}
        isDisabled={isDisabled}
        onPress={onPress}
        style={[styles.button, styles[variant], isDisabled && styles.disabled]}
      >
        <Icon source={icon} color={color} />
      </Touchable>
      <CountBadge count={badgeCount} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  raised: { backgroundColor: colors.raised, borderWidth: sizes.border, borderColor: colors.border },
  plain: {},
  disabled: { opacity: 0.32 },
  selected: { backgroundColor: colors.accent },
}));
