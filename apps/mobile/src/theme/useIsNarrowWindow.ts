import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 280;

/** Whether the window is narrow for its text size, as 320 points are for 130% text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}
