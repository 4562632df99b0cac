import type { FakeRoute } from './fake-route';

export const countRoutes: FakeRoute[] = [];
