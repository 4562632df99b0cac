import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from '../services';

export const screenReader: ScreenReader = {
  moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
