export type OrderRouteParams = Record<never, never>;
