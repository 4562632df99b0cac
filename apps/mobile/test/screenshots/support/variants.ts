export interface Variant {
  /** Also the name of the output directory. */
  name: string;
  projectName: string;
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  fontScale?: number;
}

const SMALL_VIEWPORT = { width: 320, height: 568 };
export const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const LARGE_VIEWPORT = { width: 430, height: 932 };

const SMALL_PHONE = { viewport: SMALL_VIEWPORT, colorScheme: 'light' } as const;

const VARIANTS: Variant[] = [
  { ...SMALL_PHONE, name: 'ios-japanese-320', projectName: 'japanese' },
  { ...SMALL_PHONE, name: 'ios-large-text-320', projectName: 'ios', fontScale: 1.3 },
  { name: 'ios-dark-430', projectName: 'ios', viewport: LARGE_VIEWPORT, colorScheme: 'dark' },
  ...['ios', 'android'].flatMap((projectName) =>
    [SMALL_VIEWPORT, DEFAULT_VIEWPORT].flatMap((viewport) =>
      (['light', 'dark'] as const).map((colorScheme) => ({
        name: `${projectName}-${colorScheme}-${viewport.width}`,
        projectName,
        viewport,
        colorScheme,
      })),
    ),
  ),
];

/** SCREENSHOT_VARIANTS, such as `japanese|dark-390`, is a regular expression for the names. */
export function getVariants(projectName: string): Variant[] {
  const namePattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');
  return VARIANTS.filter(
    (variant) => variant.projectName === projectName && namePattern.test(variant.name),
  );
}
