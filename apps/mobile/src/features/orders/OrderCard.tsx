import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, HStack, Pill, type PillTone, ProductCover, Text, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { spacing } from '@/theme';
import { countDaysUntil } from './due-dates';
import { MAX_COVER_COUNT, type LineProduct } from './line-product';

interface OrderCardProps extends PropsWithChildren {
  title: string;
  details: string;
  status: { label: string; tone: PillTone };
  /** A due or expected date, with its label. */
  deadline: { isoText: string; label: string } | null;
  lines: readonly (LineProduct & { id: string })[];
  total: number;
  onPress: () => void;
}

export function OrderCard({
  title,
  details,
  status,
  deadline,
  lines,
  total,
  onPress,
  children,
}: OrderCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOverdue = deadline !== null && countDaysUntil(deadline.isoText) < 0;
  return (
    <Card onPress={onPress} style={styles.card}>
      <VStack>
        <HStack gap="sm" style={styles.heading}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Pill {...status} />
        </HStack>
        <Text variant="secondary" color="textSecondary">
          {details}
        </Text>
        {deadline && (
          <Text variant="secondary" color={isOverdue ? 'error' : 'textSecondary'}>
            {joinDetails(isOverdue && t('orders.overdue'), deadline.label)}
          </Text>
        )}
      </VStack>
      <HStack gap="xs" style={styles.summary}>
        {lines.slice(0, MAX_COVER_COUNT).map((line) => (
          <ProductCover key={line.id} product={line} size="tiny" />
        ))}
        <Text variant="figure" align="right" style={styles.total}>
          {formatMoney(total)}
        </Text>
      </HStack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  // The status moves below a title that needs the whole width.
  heading: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    paddingBottom: spacing.xs,
  },
  title: { flexShrink: 1 },
  summary: { flexWrap: 'wrap' },
  total: { flexGrow: 1 },
});
