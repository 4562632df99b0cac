import { AccessibilityInfo } from 'react-native';
import { screenReader } from '@/platform/native/screen-reader';

it('sends a focus event to the view', () => {
  const view = {};

  screenReader.moveFocus(view);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});
