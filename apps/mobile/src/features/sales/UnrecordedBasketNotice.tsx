import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice, VStack } from '@/components';
import { useAccount } from '@/features/session/AccountContext';
import { spacing } from '@/theme';
import { EMPTY_BASKET, useBasket } from './basket-hooks';
import { countSaleItems } from './sale-lines';

/** Leads back to items that were scanned in Sell and not recorded. */
export function UnrecordedBasketNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store, isReadOnly } = useAccount();
  const { mode, lines } = useBasket().data ?? EMPTY_BASKET;
  if (lines.length === 0 || isReadOnly || store.salesSource !== 'app') return null;

  return (
    <VStack style={styles.container}>
      <Notice
        tone="info"
        message={t(`sales.${mode}.unrecorded`, { count: countSaleItems(lines) })}
        action={{ label: t('sales.resume'), onPress: () => navigation.navigate('Sell') }}
      />
    </VStack>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
