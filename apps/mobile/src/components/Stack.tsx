import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function VStack({ gap, isFlexible, style, ...viewProps }: StackProps): ReactNode {
  return (
    <View
      style={[gap && { gap: spacing[gap] }, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

export function HStack({ style, ...stackProps }: StackProps): ReactNode {
  return <VStack style={[styles.horizontal, style]} {...stackProps} />;
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
});
