import { isLowStock, type Product } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HStack, Pill, ProductCover, Text, VStack } from '@/components';
import { joinDetails } from '@/features/format/join-details';
import { spacing, useIsShortWindow, type TextVariant } from '@/theme';

const LONG_TITLE_LENGTH = 40;
const VERY_LONG_TITLE_LENGTH = 80;

export function ProductHero({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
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
        <Text role="heading" selectable variant={getTitleVariant(product.title)}>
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

/** A long title is smaller, so that the stock stays on screen. */
function getTitleVariant(title: string): TextVariant {
  if (title.length > VERY_LONG_TITLE_LENGTH) return 'rowTitle';
  return title.length > LONG_TITLE_LENGTH ? 'smallFigure' : 'detailTitle';
}

const styles = StyleSheet.create({
  hero: { alignItems: 'flex-start', marginBottom: spacing.xs },
  details: { alignSelf: 'flex-end' },
  pills: { flexWrap: 'wrap', marginBottom: spacing.sm },
  code: { marginTop: spacing.sm },
});
