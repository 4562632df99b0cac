import createClient, { type Client } from 'openapi-fetch';
import { z } from 'zod';
import type { Services } from '@/platform/services';
import { ApiError } from './api-error';
import type { paths } from './generated';

const REQUEST_TIMEOUT_MS = 15_000;
export const FILE_TRANSFER_TIMEOUT_MS = 5 * 60_000;
const CAPTIVE_PORTAL_STATUS = 511;

const errorBodySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  token?: string;
  timeoutMs?: number;
  onErrorResponse?: (error: ApiError) => void;
}

/** Creates a client whose calls reject with `ApiError` unless the server answers with success. */
export function createApiClient(
  services: Pick<Services, 'apiUrl' | 'fetch'>,
  { token, timeoutMs = REQUEST_TIMEOUT_MS, onErrorResponse }: ApiClientOptions = {},
): ApiClient {
  return createClient<paths>({
    baseUrl: services.apiUrl,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
    async fetch(request) {
      const response = await fetchWithTimeout(services.fetch, request, timeoutMs);
      // The server never sends HTML. A captive portal does, with status 200.
      const isHtml = response.headers.get('Content-Type')?.includes('text/html');
      if (response.ok && !isHtml) return response;

      const error = await readErrorResponse(response);
      onErrorResponse?.(error);
      throw error;
    },
  });
}

/**
 * Returns the parsed body of a call that has one. A body that does not match `requiredSchema` is
 * treated as a proxy's answer.
 */
export async function getResponseData<Data>(
  call: Promise<{ data?: Data }>,
  requiredSchema?: z.ZodType,
): Promise<Data> {
  const { data } = await call.catch((error: unknown) => {
    if (error instanceof ApiError) throw error;
    throw new ApiError('unreachable', `response body is unreadable: ${String(error)}`);
  });
  if (data === undefined) throw new ApiError('unreachable', 'response body is empty');
  if (requiredSchema && !requiredSchema.safeParse(data).success) {
    throw new ApiError('unreachable', 'response body does not match requiredSchema');
  }
  return data;
}

async function fetchWithTimeout(
  fetch: Services['fetch'],
  request: Request,
  timeoutMs: number,
): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    // React Native's fetch resolves after the whole body arrives, so the timeout covers the body.
    return await fetch(new Request(request, { signal: controller.signal }));
  } catch (error) {
    if (controller.signal.aborted) throw new ApiError('timeout', `no response in ${timeoutMs} ms`);
    throw new ApiError('unreachable', `request failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

async function readErrorResponse(response: Response): Promise<ApiError> {
  const { status } = response;
  if (status >= 500 && status !== CAPTIVE_PORTAL_STATUS) {
    return new ApiError('server_error', `response status is ${status}`, status);
  }

  const body = errorBodySchema.safeParse(await response.json().catch(() => null));
  if (body.success) {
    const retryAfterMs = Number(response.headers.get('Retry-After')) * 1000 || null;
    return new ApiError(body.data.error.code, body.data.error.message, status, retryAfterMs);
  }

  // A response without the error body comes from a proxy, so it must not end the session.
  const code = status === 413 ? 'payload_too_large' : 'unreachable';
  return new ApiError(code, `response with status ${status} is not from the server`);
}
