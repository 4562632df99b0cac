import { MutationError } from '@spineout/logic';
import type { paths } from '@/api/generated';
import type { FakeStore } from './fake-store';

type Method = 'get' | 'post' | 'patch' | 'delete';

type JsonBody<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;
type RequestBody<Operation> = Operation extends { requestBody: infer Message }
  ? JsonBody<Message>
  : undefined;
type ResponseBody<Operation> = Operation extends {
  responses: { 200: infer Message } | { 201: infer Message };
}
  ? JsonBody<Message>
  : void;

interface FakeRequest<Body> {
  store: FakeStore;
  body: Body;
  /** The value of the path's `{parameter}` segment, if it has one. */
  pathParameter: string;
  query: URLSearchParams;
  /** The member id in the bearer token. */
  memberId: string;
}

export interface FakeRoute {
  method: Method;
  path: keyof paths;
  respond(request: FakeRequest<unknown>): unknown;
}

/** Types a canned response by the generated API types. `respond` may also return a `Response`. */
export function defineFakeRoute<Path extends keyof paths, RouteMethod extends Method>(
  method: RouteMethod,
  path: Path,
  respond: (
    request: FakeRequest<RequestBody<paths[Path][RouteMethod]>>,
  ) =>
    | Response
    | ResponseBody<paths[Path][RouteMethod]>
    | Promise<Response | ResponseBody<paths[Path][RouteMethod]>>,
): FakeRoute {
  return { method, path, respond };
}

export async function runFakeRoute(
  route: FakeRoute,
  request: FakeRequest<unknown>,
): Promise<Response> {
  try {
    const result = await route.respond(request);
    if (result instanceof Response) return result;
    return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
  } catch (error) {
    if (error instanceof MutationError) return createErrorResponse(409, error.code);
    throw error;
  }
}

export function createErrorResponse(status: number, code: string): Response {
  return Response.json({ error: { code, message: `fake server: ${code}` } }, { status });
}
