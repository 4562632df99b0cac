import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusSteps, Text, VStack } from '@/components';
import type { ColorName } from '@/theme';

interface OrderHeadingProps {
  title: string;
  subtitle: string;
  subtitleColor?: ColorName;
  stepLabels: string[];
  /** −1 for a status outside the normal sequence, which hides the steps. */
  stepIndex: number;
}

export function OrderHeading({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  stepLabels,
  stepIndex,
}: OrderHeadingProps): ReactNode {
  const { t } = useTranslation();
  const status = stepLabels[stepIndex];
  return (
    <VStack gap="lg">
      <VStack gap="xs">
        <Text role="heading" variant="detailTitle" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="secondary" color={subtitleColor}>
          {subtitle}
        </Text>
      </VStack>
      {status !== undefined && (
        <StatusSteps
          labels={stepLabels}
          currentIndex={stepIndex}
          accessibilityLabel={t('orders.progress', {
            step: stepIndex + 1,
            stepCount: stepLabels.length,
            status,
          })}
        />
      )}
    </VStack>
  );
}
