import type { Route } from '../../http/route';

export const countRoutes: Route[] = [];
