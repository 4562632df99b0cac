import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type ViewProps } from 'react-native';
import { radii, spacing, useColors } from '@/theme';
import { HStack, VStack } from './Stack';

const TITLE_WIDTHS = ['62%', '48%', '70%', '55%', '44%', '66%'] as const;

/** A motionless placeholder made of `SkeletonBlock`s, which a screen reader reads as one element. */
export function Skeleton(viewProps: ViewProps): ReactNode {
  const { t } = useTranslation();
  return <View accessible role="progressbar" aria-label={t('common.loading')} {...viewProps} />;
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof radii;
}

/** By default, a line of text. */
export function SkeletonBlock({
  width,
  height = 12,
  radius = 'round',
}: SkeletonBlockProps): ReactNode {
  const colors = useColors();
  return (
    <View style={{ width, height, borderRadius: radii[radius], backgroundColor: colors.track }} />
  );
}

/** A title above a shorter line, in the remaining width of a row. */
export function SkeletonTexts({ titleWidth = '62%' }: { titleWidth?: DimensionValue }): ReactNode {
  return (
    <VStack gap="sm" isFlexible>
      <SkeletonBlock width={titleWidth} />
      <SkeletonBlock width="32%" />
    </VStack>
  );
}

export function SkeletonRows(): ReactNode {
  return (
    <Skeleton style={styles.rows}>
      {TITLE_WIDTHS.map((titleWidth) => (
        <HStack key={titleWidth} gap="md">
          <SkeletonBlock width={38} height={56} radius="thumbnail" />
          <SkeletonTexts titleWidth={titleWidth} />
        </HStack>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  rows: { flex: 1, overflow: 'hidden', gap: spacing.gutter, padding: spacing.gutter },
});
