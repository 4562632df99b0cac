import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useColors } from '@/theme';
import type { RecentScanStore } from './useScanFeedback';

const HIGHLIGHT_DURATION_MS = 700;
const STROKE_WIDTH = 4;
const CORNER_RADIUS = 18;
const MAX_CORNER_LENGTH = 40;

interface ViewfinderFrameProps {
  width: number;
  height: number;
  recentScanStore: RecentScanStore;
}

/** Four corner marks, which turn green or red for a moment after a scan. */
export function ViewfinderFrame({
  width,
  height,
  recentScanStore,
}: ViewfinderFrameProps): ReactNode {
  const colors = useColors();
  const recentScan = useStore(recentScanStore);
  useEffect(() => {
    if (recentScan.outcome === null) return;
    const timer = setTimeout(
      () => recentScanStore.setState({ outcome: null }),
      HIGHLIGHT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [recentScan, recentScanStore]);

  const inset = STROKE_WIDTH / 2;
  const cornerLength = Math.min(MAX_CORNER_LENGTH, height / 3);

  function buildCornerPath(x: number, y: number, xDirection: number, yDirection: number): string {
    return (
      `M${x} ${y + yDirection * cornerLength}V${y + yDirection * CORNER_RADIUS}` +
      `Q${x} ${y} ${x + xDirection * CORNER_RADIUS} ${y}H${x + xDirection * cornerLength}`
    );
  }

  const corners = [
    buildCornerPath(inset, inset, 1, 1),
    buildCornerPath(width - inset, inset, -1, 1),
    buildCornerPath(inset, height - inset, 1, -1),
    buildCornerPath(width - inset, height - inset, -1, -1),
  ];
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Path
          d={corners.join('')}
          fill="none"
          stroke={colors[recentScan.outcome ?? 'text']}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
