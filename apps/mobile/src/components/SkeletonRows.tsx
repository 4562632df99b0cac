import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '@/theme';
import { HStack, VStack } from './Stack';

const TITLE_WIDTHS = ['62%', '48%', '70%', '55%', '44%', '66%'] as const;

export function SkeletonRows(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      {TITLE_WIDTHS.map((width) => (
        <HStack key={width} gap="md">
          <View style={styles.thumbnail} />
          <VStack gap="sm" isFlexible>
            <View style={[styles.textLine, { width }]} />
            <View style={styles.textLine} />
          </VStack>
        </HStack>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, overflow: 'hidden', gap: spacing.gutter, padding: spacing.gutter },
  thumbnail: {
    width: 38,
    height: 56,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.track,
  },
  textLine: { width: '32%', height: 12, borderRadius: radii.round, backgroundColor: colors.track },
}));
