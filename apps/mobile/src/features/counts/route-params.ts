export type CountRouteParams = Record<never, never>;
