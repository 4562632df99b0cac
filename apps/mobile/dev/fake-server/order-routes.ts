import type { FakeRoute } from './fake-route';

export const orderRoutes: FakeRoute[] = [];
