import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  COVER_ASPECT_RATIO,
  COVER_WIDTHS,
  HStack,
  Skeleton,
  SkeletonBlock,
  SkeletonTexts,
} from '@/components';
import { spacing, useIsShortWindow } from '@/theme';

export function ProductDetailSkeleton(): ReactNode {
  const coverWidth = COVER_WIDTHS[useIsShortWindow() ? 'medium' : 'detail'];
  return (
    <Skeleton style={styles.container}>
      <HStack gap="lg" style={styles.hero}>
        <SkeletonBlock
          width={coverWidth}
          height={coverWidth * COVER_ASPECT_RATIO}
          radius="thumbnail"
        />
        <SkeletonTexts />
      </HStack>
      <SkeletonBlock height={115} radius="card" />
      <SkeletonBlock height={75} radius="group" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  hero: { alignItems: 'flex-end', marginVertical: spacing.xs },
});
