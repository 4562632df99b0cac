import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pill, Text, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { LineRow } from '@/features/orders/LineRow';
import { spacing } from '@/theme';
import type { CustomerLineDetail } from './customer-order-queries';

export function CustomerLineRow({
  line,
  onPress,
}: {
  line: CustomerLineDetail;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { qty, unitPrice, reserved, onOrderQty, uncoveredQty, linkedLines } = line;
  const number = linkedLines[0]?.number;
  const price = unitPrice === 0 ? t('products.noPrice') : formatMoney(unitPrice);

  return (
    <LineRow
      product={line}
      onPress={onPress}
      trailing={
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
      <Text variant="secondary" color="textSecondary">
        {joinDetails(
          t('orders.lines.qtyAtPrice', { qty, price }),
          !!number && t('orders.customer.fromOrder', { number }),
          linkedLines.length === 0 && reserved === qty && t('orders.customer.fromStock'),
        )}
      </Text>
    </LineRow>
  );
}

const styles = StyleSheet.create({
  pills: { alignItems: 'flex-end', paddingVertical: spacing.sm },
});
