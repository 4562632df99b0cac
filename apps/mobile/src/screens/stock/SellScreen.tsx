import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Page, TopBar, useSheet } from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { useAction } from '@/features/errors/useAction';
import { ProductSearchSheet } from '@/features/products/ProductSearchSheet';
import { useBasket } from '@/features/sales/basket-hooks';
import { BasketEditor } from '@/features/sales/BasketEditor';
import { useBasketActions } from '@/features/sales/useBasketActions';

export function SellScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBasket();
  const addProduct = useAction(useBasketActions().addProduct);
  const searchSheet = useSheet();
  return (
    <Page>
      <TopBar title={t('sales.title')} dismissal="close">
        <IconButton icon={Search} label={t('common.search')} onPress={searchSheet.open} />
      </TopBar>
      <QueryContent query={query}>{(basket) => <BasketEditor {...basket} />}</QueryContent>
      <ProductSearchSheet {...searchSheet.props} onSelect={addProduct.run} />
    </Page>
  );
}
