import type { MutationErrorCode } from '@spineout/logic';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import type { ApiErrorCode } from './api-error';
import type { Session } from './authentication';
import type { BodyFormat } from './body-format';
import type { RateLimiter } from './rate-limiter';

export interface RequestContext extends Dependencies {
  /** The time at which the request arrived. */
  now: string;
  getClientAddress: () => string;
  rateLimiter: RateLimiter;
}

export type SessionContext = RequestContext & Session;

/** The `response` of a route that has a `downloadContentType`. */
export const downloadSchema = z.object({ fileName: z.string(), content: z.instanceof(Buffer) });

export interface RouteInput<Params = unknown, Query = unknown, Body = unknown> {
  params: Params;
  query: Query;
  body: Body;
}

interface RouteDefinition<Context, Params, Query, Body, Result> {
  operationId: string;
  method: 'get' | 'post' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/members/{id}`. */
  path: string;
  summary: string;
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  /** Replaces `body` in openapi.json, for a handler that validates parts of the body itself. */
  documentedBody?: z.ZodType;
  /** Defaults to JSON of up to 100 kB. */
  bodyFormat?: BodyFormat;
  /** The 200 response. A route without one answers 204. */
  response?: z.ZodType<Result>;
  /** Sends the result, a `downloadSchema` value, as an attachment of this type instead of JSON. */
  downloadContentType?: string;
  /** The codes that `handle` throws. Those of validation and authentication are implied. */
  errorCodes?: ApiErrorCode[];
  /** The codes of the business rules that answer 409. */
  conflictCodes?: MutationErrorCode[];
  handle(context: Context, input: RouteInput<Params, Query, Body>): Promise<NoInfer<Result>>;
}

interface SessionRequirements {
  access: 'member' | 'admin';
  /** By default, every method except GET is refused while the subscription is inactive. */
  isAllowedWhileInactive?: boolean;
}

export type Route =
  | (RouteDefinition<RequestContext, unknown, unknown, unknown, unknown> & { access: 'public' })
  | (RouteDefinition<SessionContext, unknown, unknown, unknown, unknown> & SessionRequirements);

/** Defines a route that requires a session. The handler's types are inferred from the schemas. */
export function defineRoute<Params, Query, Body, Result = void>(
  route: RouteDefinition<SessionContext, Params, Query, Body, Result> & SessionRequirements,
): Route {
  return route;
}

export function definePublicRoute<Params, Query, Body, Result = void>(
  route: RouteDefinition<RequestContext, Params, Query, Body, Result>,
): Route {
  return { ...route, access: 'public' };
}

export function isSubscriptionRequired(route: Route): boolean {
  return route.access !== 'public' && route.method !== 'get' && !route.isAllowedWhileInactive;
}
