import { isLowStock, type Product } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { HStack, Pill, ProductCover, Text, VStack } from '@/components';
import { joinDetails } from '@/features/format/join-details';
import { SHORT_WINDOW_HEIGHT, spacing } from '@/theme';

const LONG_TITLE_LENGTH = 40;

export function ProductHero({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const imprint = joinDetails(product.publisher, product.category);
  return (
    <HStack gap="lg" style={styles.hero}>
      <ProductCover product={product} size={isShortWindow ? 'medium' : 'detail'} />
      <VStack isFlexible style={styles.details}>
        <HStack gap="xs" style={styles.pills}>
          <Pill tone="info" label={t(`products.kinds.${product.kind}`)} />
          {isLowStock(product) && !product.archived && (
            <Pill tone="warning" label={t('stock.filters.lowStock')} />
          )}
          {product.archived && <Pill label={t('stock.filters.archived')} />}
        </HStack>
        <Text
          role="heading"
          selectable
          variant={product.title.length > LONG_TITLE_LENGTH ? 'smallFigure' : 'detailTitle'}
        >
          {product.title}
        </Text>
        {product.author !== null && <Text>{product.author}</Text>}
        {imprint !== '' && (
          <Text variant="secondary" color="textSecondary">
            {imprint}
          </Text>
        )}
        <Text selectable variant="code" color="textSecondary" style={styles.code}>
          {product.code}
        </Text>
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'flex-start', marginBottom: spacing.xs },
  details: { alignSelf: 'flex-end' },
  pills: { flexWrap: 'wrap', marginBottom: spacing.sm },
  code: { marginTop: spacing.sm },
});
