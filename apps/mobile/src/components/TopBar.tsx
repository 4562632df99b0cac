import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '@/platform/ServicesContext';
import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from '@/theme';
import { IconButton } from './IconButton';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

const BACK_ICONS = { ios: ChevronLeft, android: ArrowLeft };

interface TopBarProps extends PropsWithChildren {
  title?: string;
  /** `close` is for a task that the user leaves, such as a form or the scanner. */
  dismissal?: 'back' | 'close';
}

/** The header of a pushed screen. `children` are its trailing icon buttons. */
export function TopBar({ title, dismissal = 'back', children }: TopBarProps): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices();
  const navigation = useNavigation();
  return (
    <HStack gap="xs" style={styles.bar}>
      <IconButton
        icon={dismissal === 'close' ? X : BACK_ICONS[platform]}
        label={t(`common.${dismissal}`)}
        onPress={() => navigation.goBack()}
      />
      <VStack isFlexible>
        {title !== undefined && (
          <Text
            role="heading"
            variant="barTitle"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </VStack>
      <HStack gap="sm" style={styles.actions}>
        {children}
      </HStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  actions: { minWidth: sizes.touchTarget },
});
