import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, HStack, Text, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { createThemedStyles, radii } from '@/theme';
import type { WeekSales } from './sales-queries';

const CHART_HEIGHTS = { small: 48, large: 104 };
const MIN_BAR_HEIGHT = 3;

interface SalesChartCardProps {
  weeks: WeekSales[];
  summary: string;
  size?: keyof typeof CHART_HEIGHTS;
  onPress?: () => void;
}

export function SalesChartCard({
  weeks,
  summary,
  size = 'large',
  onPress,
}: SalesChartCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatters();
  const quantities = weeks.map((week) => week.soldQty);
  const maxQty = Math.max(...quantities);
  const heightPerCopy = CHART_HEIGHTS[size] / Math.max(1, maxQty);
  const lastIndex = weeks.length - 1;
  const labeledIndexes = [0, Math.floor(weeks.length / 2), lastIndex];

  return (
    <Card onPress={onPress}>
      <HStack gap="sm" style={styles.labels}>
        <Text variant="rowTitle">{t('reports.sales.title')}</Text>
        <Text variant="code" color="textSecondary">
          {summary}
        </Text>
      </HStack>
      {maxQty <= 0 && (
        <Text variant="secondary" color="textSecondary">
          {t('reports.sales.none', { weekCount: weeks.length })}
        </Text>
      )}
      <VStack gap="sm">
        <HStack
          accessible
          role="img"
          aria-label={t('reports.sales.chartLabel', { quantities: quantities.join(', ') })}
          style={styles.bars}
        >
          {weeks.map(({ startsAt, soldQty }, index) => (
            <View
              key={startsAt}
              style={[
                styles.bar,
                index < lastIndex && styles.pastBar,
                { height: Math.max(MIN_BAR_HEIGHT, soldQty * heightPerCopy) },
              ]}
            />
          ))}
        </HStack>
        <HStack aria-hidden gap="xs" style={styles.labels}>
          {weeks
            .filter((_week, index) => labeledIndexes.includes(index))
            .map(({ startsAt }) => (
              <Text key={startsAt} variant="code" color="textSecondary">
                {formatDayAndMonth(startsAt)}
              </Text>
            ))}
        </HStack>
      </VStack>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  labels: { justifyContent: 'space-between', flexWrap: 'wrap' },
  bars: { alignItems: 'flex-end', gap: 6 },
  bar: { flex: 1, borderRadius: radii.thumbnail, backgroundColor: colors.accent },
  pastBar: { opacity: 0.5 },
}));
