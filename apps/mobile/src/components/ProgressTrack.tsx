import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, useColors, type ColorName } from '@/theme';

interface ProgressTrackProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
}

export function ProgressTrack({
  fraction,
  label,
  color = 'accent',
}: ProgressTrackProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 4, borderRadius: radii.round, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.round },
}));
