import { getFilingTitle, type Product } from '@spineout/logic';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { COVER_COLORS, coverTextStyles, createThemedStyles, radii, spacing } from '@/theme';
import { Icon } from '../Icon';
import { getCoverDesign } from './cover-design';

export const COVER_WIDTHS = { tiny: 26, row: 38, medium: 56, detail: 118 };
export const COVER_ASPECT_RATIO = 1.5;

export type CoverProduct = Pick<Product, 'kind' | 'code' | 'title'> &
  Partial<Pick<Product, 'author'>>;

interface ProductCoverProps {
  product: CoverProduct;
  size?: keyof typeof COVER_WIDTHS;
}

/** A decorative cover generated from the product's code, or an icon tile for merchandise. */
export function ProductCover({ product, size = 'row' }: ProductCoverProps): ReactNode {
  const styles = useStyles();
  const width = COVER_WIDTHS[size];
  const height = width * COVER_ASPECT_RATIO;

  if (product.kind === 'merchandise') {
    return (
      <View style={[styles.cover, styles.merchandise, { width, height }]}>
        <Icon source={ShoppingBag} size={width * 0.46} color="accentText" />
      </View>
    );
  }

  const { palette, motifPath } = getCoverDesign(product.code);
  const [initial] = getFilingTitle(product.title).toUpperCase();
  return (
    <View
      aria-hidden
      style={[styles.cover, { width, height, backgroundColor: palette.background }]}
    >
      <Svg width={width} height={height} viewBox="0 0 40 60">
        <Path d={motifPath} fill={palette.motif} />
        <Rect width={1.8} height={60} fill={COVER_COLORS.spineShadow} />
        <Rect x={1.8} width={0.8} height={60} fill={COVER_COLORS.spineHighlight} />
      </Svg>
      {size === 'detail' ? (
        <View style={styles.lettering}>
          <Text allowFontScaling={false} numberOfLines={3} style={styles.title}>
            {product.title}
          </Text>
          <Text
            allowFontScaling={false}
            numberOfLines={2}
            style={[coverTextStyles.author, { color: palette.motif }]}
          >
            {product.author}
          </Text>
        </View>
      ) : (
        <Text allowFontScaling={false} style={[styles.initial, { fontSize: width * 0.38 }]}>
          {initial}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { overflow: 'hidden', borderRadius: radii.thumbnail },
  merchandise: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTonal,
  },
  lettering: {
    position: 'absolute',
    top: spacing.md,
    left: 14,
    right: spacing.xs,
    gap: spacing.xs,
  },
  title: { ...coverTextStyles.title, color: COVER_COLORS.title },
  initial: {
    ...coverTextStyles.initial,
    position: 'absolute',
    top: '7%',
    left: '18%',
    color: COVER_COLORS.title,
  },
}));
