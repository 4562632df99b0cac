import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, radii, spacing } from '@/theme';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

/** Below this width per step, only the current step has a label. */
const MIN_LABELED_STEP_WIDTH = 68;

interface StatusStepsProps {
  labels: string[];
  currentIndex: number;
  accessibilityLabel: string;
}

export function StatusSteps({
  labels,
  currentIndex,
  accessibilityLabel,
}: StatusStepsProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const stepWidth = (width - 2 * spacing.gutter) / labels.length;
  const hasAllLabels = stepWidth >= MIN_LABELED_STEP_WIDTH * fontScale;
  return (
    <VStack accessible aria-label={accessibilityLabel} gap="xs">
      <HStack gap="xs">
        {labels.map((label, index) => (
          <VStack key={label} gap="xs" isFlexible>
            <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
            {hasAllLabels && (
              <Text
                variant="secondary"
                color={index === currentIndex ? 'text' : 'textSecondary'}
                numberOfLines={1}
              >
                {label}
              </Text>
            )}
          </VStack>
        ))}
      </HStack>
      {!hasAllLabels && <Text variant="secondary">{labels[currentIndex]}</Text>}
    </VStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { height: spacing.xs, borderRadius: radii.round, backgroundColor: colors.track },
  reachedBar: { backgroundColor: colors.accent },
}));
