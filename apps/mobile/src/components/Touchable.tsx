import type { PropsWithChildren, ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useColors } from '@/theme';

interface TouchableProps extends PropsWithChildren, AccessibilityProps {
  onPress: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A button surface that shows a ripple on Android and a highlight on iOS. */
export function Touchable({
  children,
  onPress,
  isDisabled,
  ...rippleProps
}: TouchableProps): ReactNode {
  const colors = useColors();
  return (
    <TouchableRipple
      role="button"
      borderless
      disabled={isDisabled}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={() => onPress()}
      {...rippleProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
