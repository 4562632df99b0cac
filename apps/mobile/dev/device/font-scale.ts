import { Dimensions } from 'react-native';
import type { DeviceStore } from './device-store';

/** Simulates the system text size. react-native-web always reports a `fontScale` of 1. */
export function connectFontScale(store: DeviceStore): void {
  const styleElement = document.head.appendChild(document.createElement('style'));
  // This listener precedes the app's listeners, which receive the same object.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = store.getState().fontScale;
  });
  store.subscribe(({ fontScale }, previousState) => {
    if (fontScale === previousState.fontScale) return;
    styleElement.textContent = fontScale === 1 ? '' : buildFontScaleCss(fontScale);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  });
}

/** Excludes decoration and the iOS tab bar, which set `allowFontScaling={false}` on a phone. */
function buildFontScaleCss(fontScale: number): string {
  return `
    [dir='auto']:not(input, textarea, [aria-hidden='true'] *, [role='tab']:has(svg) *) {
      zoom: ${fontScale};
    }
    input, textarea { font-size: ${16 * fontScale}px !important; }`;
}
