import { createErrorResponse } from './fake-route';

export const FORCED_FAILURES = [
  'unreachable',
  'timeout',
  'lostResponse',
  'captivePortal',
  'unauthenticated',
  'forbidden',
  'rateLimited',
  'serverError',
  'storeDeleted',
] as const;
export type ForcedFailure = (typeof FORCED_FAILURES)[number];

export async function simulateFailure(
  failure: ForcedFailure,
  signal: AbortSignal,
  createResponse: () => Promise<Response>,
): Promise<Response> {
  switch (failure) {
    case 'unreachable':
      throw new TypeError('Network request failed');
    case 'timeout':
      await waitForAbort(signal);
      throw new Error('request was aborted');
    case 'lostResponse':
      await createResponse();
      throw new TypeError('Network request failed');
    case 'captivePortal':
      return new Response('<h1>Guest Wi-Fi</h1>', { headers: { 'Content-Type': 'text/html' } });
    case 'unauthenticated':
      return createErrorResponse(401, 'unauthenticated');
    case 'forbidden':
      return createErrorResponse(403, 'forbidden');
    case 'rateLimited':
      return createErrorResponse(429, 'rate_limited');
    case 'serverError':
      return createErrorResponse(500, 'internal_error');
    case 'storeDeleted':
      return createErrorResponse(410, 'store_deleted');
  }
}

async function waitForAbort(signal: AbortSignal): Promise<void> {
  if (!signal.aborted) await new Promise((resolve) => signal.addEventListener('abort', resolve));
}
