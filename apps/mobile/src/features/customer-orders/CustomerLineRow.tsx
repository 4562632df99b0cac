import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pill, Text, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { LineRow } from '@/features/orders/LineRow';
import type { CustomerLineDetail } from './customer-order-queries';

export function CustomerLineRow({
  line,
  isEditable,
  onPress,
}: {
  line: CustomerLineDetail;
  isEditable: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { qty, unitPrice, reserved, onOrderQty, uncoveredQty, linkedLines } = line;
  const price = unitPrice === 0 ? t('products.noPrice') : formatMoney(unitPrice);
  const hasPricePrompt = isEditable && unitPrice === 0;

  function formatSource(): string | null {
    if (linkedLines.length === 0) return reserved === qty ? t('orders.customer.fromStock') : null;
    const number = linkedLines.find(({ qtyOrdered }) => qtyOrdered >= qty)?.number;
    return number ? t('orders.customer.fromOrder', { number }) : null;
  }

  return (
    <LineRow
      product={line}
      onPress={onPress}
      status={
        <VStack gap="xs" style={styles.pills}>
          {reserved > 0 && (
            <Pill tone="success" label={t('orders.customer.reservedCount', { count: reserved })} />
          )}
          {onOrderQty > 0 && (
            <Pill tone="info" label={t('orders.customer.onOrderCount', { count: onOrderQty })} />
          )}
          {uncoveredQty > 0 && (
            <Pill
              tone="warning"
              label={t('orders.customer.uncoveredCount', { count: uncoveredQty })}
            />
          )}
        </VStack>
      }
    >
      <Text variant="secondary" color={hasPricePrompt ? 'warning' : 'textSecondary'}>
        {hasPricePrompt
          ? t('orders.customer.setPrice')
          : joinDetails(t('orders.lines.qtyAtPrice', { qty, price }), formatSource())}
      </Text>
    </LineRow>
  );
}

const styles = StyleSheet.create({
  pills: { alignItems: 'flex-end' },
});
