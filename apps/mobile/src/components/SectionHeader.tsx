import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/theme';
import { HStack } from './Stack';
import { Text } from './Text';
import { TextButton, type TextAction } from './TextButton';

interface SectionHeaderProps {
  title: string;
  action?: TextAction;
}

/** Includes its own vertical space: put it directly above its content, with no gap. */
export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <HStack gap="lg" style={styles.header}>
      <Text
        role="heading"
        variant="caption"
        color="textSecondary"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, marginTop: -4, marginBottom: -4 },
  title: { flex: 1, marginVertical: spacing.md },
});
