import { isLowStock } from '@spineout/logic';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  HStack,
  Icon,
  pageRowStyle,
  Pill,
  ProductCover,
  Text,
  Touchable,
  VStack,
} from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useIsNarrowWindow } from '@/theme';
import { getOnHandColor, getProductByline } from './product-display';
import type { ProductSummary } from './product-search';

interface ProductRowProps {
  product: ProductSummary;
  onPress: (productId: string) => void;
}

export const ProductRow = memo(function ProductRow({
  product,
  onPress,
}: ProductRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const isNarrowWindow = useIsNarrowWindow();
  const byline = getProductByline(product);
  const onHandText = formatCount(product.onHand);
  const isLow = isLowStock(product);
  const spokenParts = [
    product.title,
    byline,
    t('stock.onHandCount', { qty: onHandText }),
    isLow && t('stock.filters.lowStock'),
    product.location,
  ];
  // In a narrow window, locationLabel goes below the code so that the code is not truncated.
  const locationLabel = product.location !== null && (
    <HStack gap="xs" style={styles.location}>
      <Icon source={MapPin} size={12} color="textSecondary" />
      <Text variant="secondary" color="textSecondary" numberOfLines={1} style={styles.locationText}>
        {product.location}
      </Text>
    </HStack>
  );

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => onPress(product.id)}
      style={pageRowStyle}
    >
      <ProductCover product={product} />
      <VStack isFlexible>
        <Text variant="rowTitle" numberOfLines={2}>
          {product.title}
        </Text>
        {byline !== null && (
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {byline}
          </Text>
        )}
        <Text variant="code" color="textSecondary" numberOfLines={1}>
          {product.code}
        </Text>
        {isNarrowWindow && locationLabel}
      </VStack>
      <VStack style={styles.stock}>
        <HStack gap="sm">
          {isLow && product.onHand >= 0 && <Pill tone="warning" label={t('stock.low')} />}
          <Text variant={isNarrowWindow ? 'smallFigure' : 'figure'} color={getOnHandColor(product)}>
            {onHandText}
          </Text>
        </HStack>
        {!isNarrowWindow && locationLabel}
      </VStack>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  stock: { alignItems: 'flex-end', maxWidth: '34%' },
  location: { maxWidth: '100%' },
  locationText: { flexShrink: 1 },
});
