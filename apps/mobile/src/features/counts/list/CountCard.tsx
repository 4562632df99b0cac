import { useNavigation } from '@react-navigation/native';
import type { Count } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, HStack, Pill, Text, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { formatCountDetails } from '../count-display';
import { CountProgressSummary } from '../CountProgressSummary';

/** A count that is open or in review. */
export function CountCard({ count }: { count: Count }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const isOpen = count.status === 'open';
  return (
    <Card
      onPress={() =>
        navigation.navigate(isOpen ? 'CountSession' : 'CountReview', { countId: count.id })
      }
    >
      <VStack>
        <HStack gap="md">
          <VStack isFlexible>
            <Text variant="rowTitle" numberOfLines={2}>
              {count.name}
            </Text>
          </VStack>
          <Pill
            label={t(`counts.statuses.${count.status}`)}
            tone={isOpen ? 'success' : 'warning'}
          />
        </HStack>
        <Text variant="secondary" color="textSecondary" numberOfLines={2}>
          {formatCountDetails(t, formatters, count)}
        </Text>
      </VStack>
      <CountProgressSummary countId={count.id} />
    </Card>
  );
}
