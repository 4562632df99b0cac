import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, useIsShortWindow, type ColorName } from '@/theme';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { VStack } from './Stack';
import { Text } from './Text';

const COLUMN_WIDTH = 290;

interface EmptyStateProps extends PropsWithChildren {
  icon: IconSource;
  iconColor?: ColorName;
  title: string;
  /** Chooses where a two-line title wraps, at the default text size. */
  titleMaxWidth?: number;
  message?: string;
}

/** Explains why there is nothing to show. `children` are the buttons for the next action. */
export function EmptyState({
  icon,
  iconColor = 'accentText',
  title,
  titleMaxWidth = COLUMN_WIDTH,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  const { width, fontScale } = useWindowDimensions();
  const columnStyle = [
    styles.column,
    { maxWidth: Math.min(COLUMN_WIDTH, width - 2 * spacing.gutter) },
  ];
  return (
    <View style={[styles.container, isShortWindow && styles.compact]}>
      <IconTile icon={icon} size={isShortWindow ? 'medium' : 'large'} color={iconColor} />
      <VStack gap="sm" style={columnStyle}>
        <Text
          role="heading"
          variant="figure"
          align="center"
          style={[styles.title, { maxWidth: titleMaxWidth * fontScale }]}
        >
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </VStack>
      {!!children && (
        <VStack gap="md" style={columnStyle}>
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
    paddingVertical: spacing.gutter,
  },
  compact: { gap: spacing.md, paddingVertical: spacing.sm },
  column: { width: '100%' },
  title: { width: '100%', alignSelf: 'center' },
});
