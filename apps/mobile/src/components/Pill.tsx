import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, radii, spacing, useColors, type StatusTone } from '@/theme';
import { Text } from './Text';

export type PillTone = StatusTone | 'neutral';

interface PillProps {
  label: string;
  tone?: PillTone;
}

export function Pill({ label, tone = 'neutral' }: PillProps): ReactNode {
  const colors = useColors();
  const backgroundColor = tone === 'neutral' ? colors.track : colors[`${tone}Fill`];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Text
        variant="pill"
        color={tone === 'neutral' ? 'text' : 'onStatusFill'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radii.round },
});
