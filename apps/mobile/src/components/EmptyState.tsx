import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsShortWindow, type ColorName } from '@/theme';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { VStack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconSource;
  iconColor?: ColorName;
  title: string;
  message?: string;
}

/** Explains why there is nothing to show. `children` are the buttons for the next action. */
export function EmptyState({
  icon,
  iconColor = 'accentText',
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.container, isShortWindow && styles.compact]}>
      <IconTile icon={icon} size={isShortWindow ? 'medium' : 'large'} color={iconColor} />
      <VStack gap="sm" style={styles.column}>
        <Text role="heading" variant="figure" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </VStack>
      {!!children && (
        <VStack gap="md" style={styles.column}>
          {children}
        </VStack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    padding: spacing.gutter,
  },
  compact: { gap: spacing.md, paddingVertical: spacing.sm },
  column: { width: '100%', maxWidth: 290 },
});
