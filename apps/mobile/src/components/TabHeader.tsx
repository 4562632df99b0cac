import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, spacing } from '@/theme';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

interface TabHeaderProps extends PropsWithChildren {
  caption: string;
  title: string;
}

/** The large header of a tab's root screen. `children` are its icon buttons. */
export function TabHeader({ caption, title, children }: TabHeaderProps): ReactNode {
  return (
    <HStack gap="sm" style={styles.header}>
      <VStack isFlexible style={styles.texts}>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {caption}
        </Text>
        <Text
          role="heading"
          variant="screenTitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {title}
        </Text>
      </VStack>
      {children}
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  texts: { gap: spacing.xs / 2 },
});
