import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, type ColorName } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextAction {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends TextAction {
  color?: ColorName;
}

export function TextButton({ label, onPress, color = 'accentText' }: TextButtonProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    // The negative margin aligns the label with the surrounding text.
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
  },
});
