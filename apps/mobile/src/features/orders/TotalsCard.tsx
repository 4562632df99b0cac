import type { OrderTotals } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, HStack, Text, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { createThemedStyles, sizes, spacing } from '@/theme';

interface TotalsCardProps {
  totals: OrderTotals;
  deposit?: number;
  /** Names the total less `deposit`. A negative result is always labeled as a refund. */
  balanceLabel: string;
}

export function TotalsCard({ totals, deposit = 0, balanceLabel }: TotalsCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const balance = totals.total - deposit;
  const rows: { label: string; amount: number }[] = [
    { label: t('orders.subtotal'), amount: totals.subtotal },
    { label: t('orders.tax'), amount: totals.tax },
  ];
  if (deposit > 0) rows.push({ label: t('orders.customer.fields.deposit'), amount: -deposit });

  return (
    <Card>
      <VStack gap="sm">
        {rows.map(({ label, amount }) => (
          <HStack key={label} accessible style={styles.row}>
            <Text color="textSecondary">{label}</Text>
            <Text variant="amount">{formatMoney(amount)}</Text>
          </HStack>
        ))}
      </VStack>
      <HStack accessible style={[styles.row, styles.balanceRow]}>
        <Text variant="rowTitle">{balance < 0 ? t('orders.customer.toRefund') : balanceLabel}</Text>
        <Text testID="order-total" variant="figure">
          {formatMoney(Math.abs(balance))}
        </Text>
      </HStack>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { justifyContent: 'space-between', flexWrap: 'wrap' },
  balanceRow: { paddingTop: spacing.md, borderTopWidth: sizes.border, borderColor: colors.border },
}));
