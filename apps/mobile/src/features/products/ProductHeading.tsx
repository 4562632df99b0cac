import type { ReactNode } from 'react';
import { HStack, ProductCover, Text, VStack, type CoverProduct } from '@/components';

interface ProductHeadingProps {
  product: CoverProduct;
  details: string | null;
}

/** Identifies a product at the top of a sheet or a scan result. */
export function ProductHeading({ product, details }: ProductHeadingProps): ReactNode {
  return (
    <HStack gap="lg">
      <ProductCover product={product} size="medium" />
      <VStack gap="xs" isFlexible>
        <Text variant="smallFigure" numberOfLines={2}>
          {product.title}
        </Text>
        {!!details && (
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {details}
          </Text>
        )}
        <Text variant="code" color="textSecondary">
          {product.code}
        </Text>
      </VStack>
    </HStack>
  );
}
