import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, type ColorName } from '@/theme';
import { Card } from './Card';
import { Text } from './Text';

interface FigureRowProps {
  figures: { label: string; value: string; color?: ColorName }[];
}

/** A card of captioned figures, which wrap when they do not fit side by side. */
export function FigureRow({ figures }: FigureRowProps): ReactNode {
  return (
    <Card style={styles.card}>
      {figures.map(({ label, value, color }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="smallFigure" color={color}>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.group },
  figure: { flexGrow: 1, minWidth: '24%', gap: spacing.xs / 2 },
});
