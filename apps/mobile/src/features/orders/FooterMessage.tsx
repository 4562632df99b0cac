import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HStack, Icon, Text } from '@/components';

/** Replaces a footer's main action while the next step is not the user's. */
export function FooterMessage({ message }: { message: string }): ReactNode {
  return (
    <HStack gap="sm" style={styles.row}>
      <Icon source={Clock} size={16} color="textSecondary" />
      <Text variant="secondary" color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  message: { flexShrink: 1 },
});
