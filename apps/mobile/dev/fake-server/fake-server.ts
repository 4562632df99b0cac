import type { SubscriptionStatus } from '@spineout/logic';
import { accountRoutes } from './account-routes';
import { countRoutes } from './count-routes';
import { runFakeRoute, type FakeRoute } from './fake-route';
import { FakeStore } from './fake-store';
import { simulateFailure, type ForcedFailure } from './forced-failures';
import { importRoutes } from './import-routes';
import { lookupRoutes } from './lookup-routes';
import { orderRoutes } from './order-routes';
import { syncRoutes } from './sync-routes';

const DEFAULT_ROUTES = [
  ...accountRoutes,
  ...syncRoutes,
  ...lookupRoutes,
  ...importRoutes,
  ...countRoutes,
  ...orderRoutes,
];

interface RecordedRequest extends Pick<FakeRoute, 'method' | 'path'> {
  query: Record<string, string>;
  body: unknown;
}

export interface FakeServer {
  store: FakeStore;
  requests: RecordedRequest[];
  fetch: (request: Request) => Promise<Response>;
  setSubscriptionStatus: (status: SubscriptionStatus) => void;
  /** Fails every request, or those for `path`, until it is called with null. */
  setFailure: (failure: ForcedFailure | null, path?: FakeRoute['path']) => void;
  /** Replaces the response of one route. */
  overrideRoute: (route: FakeRoute) => void;
}

export function createFakeServer(): FakeServer {
  const store = new FakeStore();
  const routes = [...DEFAULT_ROUTES];
  const requests: RecordedRequest[] = [];
  let forcedFailure: ForcedFailure | null = null;
  let failingPath: string | undefined;

  async function handleRequest(request: Request): Promise<Response> {
    const { pathname, searchParams: query } = new URL(request.url);
    const { route, pathParameter } = matchRoute(routes, request.method, pathname);
    const hasJsonBody = request.headers.get('Content-Type') === 'application/json';
    const body: unknown = hasJsonBody ? await request.json() : undefined;
    const memberId = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
    requests.push({
      method: route.method,
      path: route.path,
      query: Object.fromEntries(query),
      body,
    });

    const createResponse = (): Promise<Response> =>
      runFakeRoute(route, { store, body, pathParameter, query, memberId });

    const isFailingPath = failingPath === undefined || failingPath === route.path;
    if (!forcedFailure || !isFailingPath) return createResponse();
    return simulateFailure(forcedFailure, request.signal, createResponse);
  }

  return {
    store,
    requests,
    fetch: handleRequest,
    setSubscriptionStatus: (subscriptionStatus) => store.updateStoreRow({ subscriptionStatus }),
    setFailure(failure, path) {
      forcedFailure = failure;
      failingPath = path;
    },
    overrideRoute: (route) => routes.unshift(route),
  };
}

function matchRoute(
  routes: FakeRoute[],
  method: string,
  pathname: string,
): { route: FakeRoute; pathParameter: string } {
  for (const route of routes) {
    const match = new RegExp(`${route.path.replace(/\{\w+\}/, '([^/]+)')}$`).exec(pathname);
    if (match && route.method === method.toLowerCase())
      return { route, pathParameter: match[1] ?? '' };
  }
  throw new Error(`the fake server has no route for ${method} ${pathname}`);
}
