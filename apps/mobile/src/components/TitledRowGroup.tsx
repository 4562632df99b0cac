import type { PropsWithChildren, ReactNode } from 'react';
import { RowGroup } from './RowGroup';
import { SectionHeader } from './SectionHeader';
import { VStack } from './Stack';

export function TitledRowGroup({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <VStack>
      <SectionHeader title={title} />
      <RowGroup>{children}</RowGroup>
    </VStack>
  );
}
