import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing, useColors, type ColorName } from '@/theme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconSource;
  isBusy?: boolean;
  isDisabled?: boolean;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  destructive: 'onStatusFill',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = isDisabled ? 'placeholder' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && <Icon source={icon} size={18} color={labelColor} />}
      <Text variant="button" color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays buttons out side by side, and wraps them when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    padding: spacing.sm,
    borderRadius: radii.button,
  },
  primary: { flexGrow: 3, backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.raised,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  destructive: { backgroundColor: colors.errorFill },
  disabled: { backgroundColor: colors.track },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, columnGap: 10 },
}));
