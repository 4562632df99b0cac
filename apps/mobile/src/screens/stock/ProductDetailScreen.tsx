import type { Product } from '@spineout/logic';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FigureRow,
  IconButton,
  Page,
  PageScrollView,
  SectionHeader,
  Text,
  TopBar,
  VStack,
} from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { useFormatters } from '@/features/format/FormattersProvider';
import { ProductOrderSection } from '@/features/orders/ProductOrderSection';
import { useProduct } from '@/features/products/product-hooks';
import { ProductSalesCard } from '@/features/sales/ProductSalesCard';
import { useAccount } from '@/features/session/AccountContext';
import { MissingProductState } from '@/features/stock/MissingProductState';
import { ProductActions } from '@/features/stock/ProductActions';
import { ProductDetailSkeleton } from '@/features/stock/ProductDetailSkeleton';
import { ProductHero } from '@/features/stock/ProductHero';
import { RecentHistory } from '@/features/stock/RecentHistory';
import { StockCard } from '@/features/stock/StockCard';
import { UsualSupplierRow } from '@/features/suppliers/UsualSupplierRow';
import type { ScreenProps } from '@/navigation/root-stack';

export function ProductDetailScreen({
  route,
  navigation,
}: ScreenProps<'ProductDetail'>): ReactNode {
  const { t } = useTranslation();
  const { isReadOnly } = useAccount();
  const { productId, isInBasket } = route.params;
  const query = useProduct(productId);
  return (
    <Page>
      <TopBar>
        {query.data && !isReadOnly && (
          <>
            <IconButton
              icon={Tag}
              label={t('labels.print')}
              onPress={() => navigation.navigate('Labels', { productId })}
            />
            <IconButton
              icon={Pencil}
              label={t('products.edit')}
              onPress={() => navigation.navigate('ProductEdit', { productId })}
            />
          </>
        )}
      </TopBar>
      <QueryContent query={query} skeleton={<ProductDetailSkeleton />}>
        {(product) =>
          product ? (
            <ProductDetail product={product} hasActions={!isReadOnly && !isInBasket} />
          ) : (
            <MissingProductState />
          )
        }
      </QueryContent>
    </Page>
  );
}

function ProductDetail({
  product,
  hasActions,
}: {
  product: Product;
  hasActions: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatRate } = useFormatters();
  const formatPrice = (price: number): string =>
    price === 0 ? t('products.noPrice') : formatMoney(price);

  return (
    <PageScrollView footer={hasActions && <ProductActions product={product} />}>
      <ProductHero product={product} />
      <StockCard product={product} />
      <ProductOrderSection product={product} />
      <FigureRow
        figures={[
          { label: t('products.retail'), value: formatPrice(product.retailPrice) },
          { label: t('products.cost'), value: formatPrice(product.costPrice) },
          { label: t('products.tax'), value: formatRate(product.taxRate) },
        ]}
      />
      {product.notes !== null && (
        <VStack>
          <SectionHeader title={t('products.fields.notes')} />
          <Card>
            <Text selectable>{product.notes}</Text>
          </Card>
        </VStack>
      )}
      <RecentHistory productId={product.id} />
      <ProductSalesCard productId={product.id} />
      <UsualSupplierRow product={product} />
    </PageScrollView>
  );
}
