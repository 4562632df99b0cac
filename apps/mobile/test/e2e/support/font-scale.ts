/**
 * react-native-web has no font scale. Decoration and the iOS tab bar are excluded, as on a phone,
 * where they set `allowFontScaling={false}`.
 */
export function buildFontScaleCss(fontScale: number) {
  return `
    [dir='auto']:not(input, textarea, [aria-hidden='true'] *, [role='tab']:has(svg) *) {
      zoom: ${fontScale};
    }
    input, textarea { font-size: ${16 * fontScale}px !important; }`;
}
