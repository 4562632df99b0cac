import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { COVER_COLORS, COVER_PALETTES, useColors } from '@/theme';

const WIDTH = 350;
const HEIGHT = 120;
const SHELF_Y = 118;

const SPINES = [
  { x: 0, width: 30, height: 96, color: COVER_PALETTES[0].background },
  { x: 34, width: 14, height: 78, color: COVER_PALETTES[0].motif },
  { x: 52, width: 24, height: 110, color: COVER_PALETTES[1].background },
  { x: 80, width: 10, height: 88, color: COVER_PALETTES[8].motif },
  { x: 94, width: 36, height: 102, color: null },
  { x: 134, width: 16, height: 72, color: COVER_PALETTES[2].motif },
  { x: 154, width: 26, height: 116, color: COVER_PALETTES[3].background },
  { x: 184, width: 10, height: 92, color: COVER_PALETTES[5].motif },
  { x: 198, width: 32, height: 84, color: COVER_PALETTES[2].background },
  { x: 234, width: 18, height: 106, color: COVER_PALETTES[4].background },
  { x: 256, width: 12, height: 80, color: COVER_PALETTES[6].motif },
  { x: 272, width: 28, height: 98, color: COVER_PALETTES[5].background },
];

/** A shelf of books, spine out. The spine without a color takes the accent. */
export function ShelfIllustration(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {SPINES.map(({ x, width, height, color }) => (
          <G key={x} fill={COVER_COLORS.spineBand}>
            <Rect
              x={x}
              y={SHELF_Y - height}
              width={width}
              height={height}
              rx={3}
              fill={color ?? colors.accent}
            />
            <Rect x={x} y={SHELF_Y - height + 12} width={width} height={2} />
            <Rect x={x} y={SHELF_Y - 16} width={width} height={2} />
          </G>
        ))}
        <Rect
          x={324}
          y={20}
          width={20}
          height={98}
          rx={3}
          fill={COVER_PALETTES[1].motif}
          transform={`rotate(-14 324 ${SHELF_Y})`}
        />
        <Rect y={SHELF_Y} width={WIDTH} height={2} fill={colors.border} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
