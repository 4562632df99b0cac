import type { Route } from './http/route';
import { authRoutes } from './modules/auth/routes';
import { catalogRoutes } from './modules/catalog/routes';
import { countRoutes } from './modules/counts/routes';
import { exportRoutes } from './modules/exports/routes';
import { healthRoutes } from './modules/health/routes';
import { importRoutes } from './modules/imports/routes';
import { inviteRoutes } from './modules/invites/routes';
import { labelRoutes } from './modules/labels/routes';
import { memberRoutes } from './modules/members/routes';
import { orderRoutes } from './modules/orders/routes';
import { returnRoutes } from './modules/returns/routes';
import { storeRoutes } from './modules/stores/routes';
import { syncRoutes } from './modules/sync/routes';

/** The source of both the Express router and openapi.json. */
export const routes: Route[] = [
  ...syncRoutes,
  ...authRoutes,
  ...storeRoutes,
  ...memberRoutes,
  ...inviteRoutes,
  ...countRoutes,
  ...orderRoutes,
  ...returnRoutes,
  ...labelRoutes,
  ...catalogRoutes,
  ...importRoutes,
  ...exportRoutes,
  ...healthRoutes,
];
