export type { ColorName, StatusTone } from './colors';
export * from './cover-palettes';
export * from './metrics';
export * from './theme';
export * from './typography';
export * from './useIsNarrowWindow';
export * from './useIsShortWindow';
