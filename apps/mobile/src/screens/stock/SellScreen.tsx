import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, TopBar } from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { useBasket } from '@/features/sales/basket-hooks';
import { BasketEditor } from '@/features/sales/BasketEditor';

export function SellScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBasket();
  return (
    <Page>
      <TopBar title={t('sales.title')} dismissal="close" />
      <QueryContent query={query}>{(basket) => <BasketEditor {...basket} />}</QueryContent>
    </Page>
  );
}
