import { StackActions, useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { useErrorToast } from '@/features/errors/useErrorToast';
import { useAccount } from '@/features/session/AccountContext';
import { EMPTY_BASKET, useUpdateBasket } from './basket-hooks';

/** Replaces the scanner with Sell mode. It is hidden while sales come from till files. */
export function SellModeButton({ variant }: { variant?: 'secondary' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useAccount();
  const updateBasket = useUpdateBasket();
  const showError = useErrorToast();
  if (store.salesSource !== 'app') return null;

  function openSellMode(): void {
    // An empty basket starts as a sale, even if it was left as a refund.
    updateBasket((basket) => (basket.lines.length === 0 ? EMPTY_BASKET : basket)).catch(showError);
    navigation.dispatch(StackActions.replace('Sell'));
  }

  return (
    <Button variant={variant} icon={ShoppingBag} label={t('sales.open')} onPress={openSellMode} />
  );
}
