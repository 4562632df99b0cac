import { StackActions, useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { useAccount } from '@/features/session/AccountContext';

/** Replaces the scanner with Sell mode. It is hidden while sales come from till files. */
export function SellModeButton({ variant }: { variant?: 'secondary' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useAccount();
  if (store.salesSource !== 'app') return null;
  return (
    <Button
      variant={variant}
      icon={ShoppingBag}
      label={t('sales.open')}
      onPress={() => navigation.dispatch(StackActions.replace('Sell'))}
    />
  );
}
