import { Router, type Request, type Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { ApiError } from './api-error';
import { createAuthenticator, requireAdminRole, requireSubscription } from './authentication';
import { defaultBodyFormat } from './body-format';
import { getClientAddress } from './client-address';
import { RateLimiter } from './rate-limiter';
import { isSubscriptionRequired, type Route, type RouteInput } from './route';
import { sendResult } from './send-result';

export function createRouter(dependencies: Dependencies, routes: Route[]): Router {
  const authenticateRequest = createAuthenticator(dependencies.database);
  const rateLimiter = new RateLimiter(dependencies.database, dependencies.config);

  async function runRoute(route: Route, request: Request, response: Response): Promise<unknown> {
    const now = dependencies.clock.getTimestamp();
    const context = {
      now,
      rateLimiter,
      getClientAddress: () => getClientAddress(request),
      ...dependencies,
    };
    if (route.access === 'public') {
      return route.handle(context, await readInput(route, request, response));
    }

    // Authorize before reading the body, so that only members can send a large one.
    const session = await authenticateRequest(request, now);
    if (route.access === 'admin') requireAdminRole(session);
    if (isSubscriptionRequired(route)) requireSubscription(session);
    return route.handle({ ...context, ...session }, await readInput(route, request, response));
  }

  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, async (request, response) => {
      response.set('Cache-Control', 'no-store');
      await sendResult(route, request, response, await runRoute(route, request, response));
    });
  }
  return router;
}

async function readInput(route: Route, request: Request, response: Response): Promise<RouteInput> {
  const { params, query, body, bodyFormat = defaultBodyFormat } = route;
  return {
    params: params && parseInput('params', params, request.params),
    query: query && parseInput('query', query, request.query),
    body: body && parseInput('body', body, await bodyFormat.readBody(request, response)),
  };
}

function parseInput(inputName: string, schema: z.ZodType, value: unknown): unknown {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const fieldPath = [inputName, ...(issue?.path ?? [])].join('.');
  throw new ApiError('invalid_request', `${fieldPath}: ${issue?.message}`);
}
