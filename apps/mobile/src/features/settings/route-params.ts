export type SettingsRouteParams = Record<never, never>;
