export interface Variant {
  /** Also the name of the output directory. */
  name: string;
  platform: string;
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  languageTag?: string;
  fontScale?: number;
}

const SMALL_VIEWPORT = { width: 320, height: 568 };
export const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const LARGE_VIEWPORT = { width: 430, height: 932 };

const SMALL_IPHONE = { platform: 'ios', viewport: SMALL_VIEWPORT, colorScheme: 'light' } as const;

const VARIANTS: Variant[] = [
  { ...SMALL_IPHONE, name: 'ios-japanese-320', languageTag: 'ja-JP' },
  { ...SMALL_IPHONE, name: 'ios-large-text-320', fontScale: 1.3 },
  { name: 'ios-dark-430', platform: 'ios', viewport: LARGE_VIEWPORT, colorScheme: 'dark' },
  ...['ios', 'android'].flatMap((platform) =>
    [SMALL_VIEWPORT, DEFAULT_VIEWPORT].flatMap((viewport) =>
      (['light', 'dark'] as const).map((colorScheme) => ({
        name: `${platform}-${colorScheme}-${viewport.width}`,
        platform,
        viewport,
        colorScheme,
      })),
    ),
  ),
];

/** SCREENSHOT_VARIANTS, such as `japanese|dark-390`, is a regular expression for the names. */
export function getVariants(platform: string): Variant[] {
  const namePattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');
  return VARIANTS.filter(
    (variant) => variant.platform === platform && namePattern.test(variant.name),
  );
}
