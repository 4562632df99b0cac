import { useWindowDimensions } from 'react-native';
import { SHORT_WINDOW_HEIGHT } from './metrics';

/** In a short window, screens shrink or omit their decoration. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
