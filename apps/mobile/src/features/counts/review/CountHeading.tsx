import type { ReactNode } from 'react';
import { Text, VStack } from '@/components';

export function CountHeading({ name, details }: { name: string; details: string }): ReactNode {
  return (
    <VStack gap="xs">
      <Text role="heading" variant="detailTitle" numberOfLines={3}>
        {name}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {details}
      </Text>
    </VStack>
  );
}
