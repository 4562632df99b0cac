import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { groupRowStyle, Text, Touchable, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import type { LineProduct } from '@/features/orders/line-product';
import { RowCover } from '@/features/orders/RowCover';
import { getProductByline } from '@/features/products/product-display';
import type { ProductSales } from '@/features/sales/sales-queries';
import { calculateCostAmount, type StockedProduct } from './stock-value';

export function ProductSalesRow({ product }: { product: ProductSales }): ReactNode {
  const { formatCount } = useFormatters();
  return (
    <ReportProductRow product={product} details={getProductByline(product)}>
      <Text variant="figure">{formatCount(product.soldQty)}</Text>
    </ReportProductRow>
  );
}

export function ProductValueRow({
  product,
  details,
}: {
  product: StockedProduct;
  details: string;
}): ReactNode {
  const { formatMoney } = useFormatters();
  return (
    <ReportProductRow product={product} details={details}>
      <Text variant="amount">{formatMoney(calculateCostAmount(product))}</Text>
    </ReportProductRow>
  );
}

interface ReportProductRowProps extends PropsWithChildren {
  product: LineProduct & { id: string };
  details: string | null;
}

function ReportProductRow({ product, details, children }: ReportProductRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
      style={groupRowStyle}
    >
      <RowCover product={product} size="tiny" />
      <VStack isFlexible>
        <Text variant="rowTitle" numberOfLines={2}>
          {product.title}
        </Text>
        {details !== null && (
          <Text variant="secondary" color="textSecondary">
            {details}
          </Text>
        )}
      </VStack>
      {children}
    </Touchable>
  );
}
