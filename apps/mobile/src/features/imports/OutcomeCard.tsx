import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Text, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { createThemedStyles, sizes, spacing, type ColorName } from '@/theme';

interface OutcomeCardProps {
  /** `color` applies while `count` is above 0. */
  outcomes: { label: string; count: number; color?: ColorName }[];
  notes: string[];
}

/** The number of rows per outcome, in two columns. */
export function OutcomeCard({ outcomes, notes }: OutcomeCardProps): ReactNode {
  const styles = useStyles();
  const { formatCount } = useFormatters();
  return (
    <Card>
      <View style={styles.grid}>
        {outcomes.map(({ label, count, color }) => (
          <View key={label} accessible style={styles.outcome}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text variant="detailTitle" color={count > 0 ? color : 'textSecondary'}>
              {formatCount(count)}
            </Text>
          </View>
        ))}
      </View>
      {notes.length > 0 && (
        <VStack gap="xs" style={styles.notes}>
          {notes.map((note) => (
            <Text key={note} variant="secondary" color="textSecondary">
              {note}
            </Text>
          ))}
        </VStack>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  outcome: { width: '50%', gap: spacing.xs / 2 },
  notes: { paddingTop: spacing.md, borderTopWidth: sizes.border, borderColor: colors.border },
}));
