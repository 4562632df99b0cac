import type { Product } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card, Text, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { getOnHandColor } from '@/features/products/product-display';
import { preventRangeBreaks } from '@/i18n/line-breaks';
import { createThemedStyles, sizes, spacing, textStyles } from '@/theme';

const MAX_MAIN_FIGURE_LENGTH = 4;
/** The longest word that fits half of a 320-point window in the `figure` style. */
const MAX_FIGURE_WORD_LENGTH = 8;
/** The longest location that fits that half on two lines in the `rowTitle` style. */
const MAX_HALF_WIDTH_LOCATION_LENGTH = 22;

export function StockCard({ product }: { product: Product }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatCount, formatDate } = useFormatters();
  const { location, lastCountedAt, reorderLevel } = product;
  const { fontScale } = useWindowDimensions();
  const onHandText = formatCount(product.onHand);
  const locationWords = location?.split(' ') ?? [];
  const hasLongLocation =
    locationWords.length > 2 ||
    locationWords.some((word) => word.length * fontScale > MAX_FIGURE_WORD_LENGTH);
  const isStacked = (location?.length ?? 0) * fontScale > MAX_HALF_WIDTH_LOCATION_LENGTH;

  return (
    <Card style={[styles.card, !isStacked && styles.columns]}>
      <VStack accessible isFlexible={!isStacked}>
        <Text variant="caption" color="textSecondary">
          {t('products.fields.onHand')}
        </Text>
        <View style={styles.value}>
          <Text
            testID="on-hand"
            variant={
              onHandText.length * fontScale > MAX_MAIN_FIGURE_LENGTH ? 'figure' : 'mainFigure'
            }
            color={getOnHandColor(product)}
          >
            {onHandText}
          </Text>
        </View>
        <Text variant="secondary" color="textSecondary">
          {lastCountedAt === null
            ? t('stock.neverCounted')
            : t('stock.countedOn', { date: formatDate(lastCountedAt) })}
        </Text>
      </VStack>
      <View style={styles.divider} />
      <VStack accessible isFlexible={!isStacked}>
        <Text variant="caption" color="textSecondary">
          {t('products.fields.location')}
        </Text>
        <View style={styles.value}>
          <Text
            variant={hasLongLocation ? 'rowTitle' : 'figure'}
            color={location === null ? 'textSecondary' : 'text'}
          >
            {location !== null ? preventRangeBreaks(location) : t('stock.noLocation')}
          </Text>
        </View>
        <Text variant="secondary" color="textSecondary">
          {reorderLevel > 0
            ? t('stock.reorderAt', { qty: formatCount(reorderLevel) })
            : t('stock.noReorderLevel')}
        </Text>
      </VStack>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  columns: { flexDirection: 'row' },
  value: { flexGrow: 1, minHeight: textStyles.mainFigure.lineHeight, justifyContent: 'center' },
  divider: { minWidth: sizes.border, minHeight: sizes.border, backgroundColor: colors.border },
}));
