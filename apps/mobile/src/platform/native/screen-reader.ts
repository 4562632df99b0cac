import { AccessibilityInfo, type HostInstance } from 'react-native';
import type { ScreenReader } from '../services';

export const screenReader: ScreenReader = {
  moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view as HostInstance, 'focus'),
};
