import { ApiError, hasApiErrorCode } from '@/api/api-error';
import { MAX_PUSH_ATTEMPTS } from './outbox';

const BASE_DELAY_MS = 2_000;
const MAX_BACKOFF_MS = 30_000;
const FLAGGED_DELAY_MS = 5 * 60_000;

/** Returns the delay after `error`, which is the latest of `failureCount` failures of its kind. */
export function calculateRetryDelayMs(error: Error, failureCount: number): number {
  if (error instanceof ApiError && error.retryAfterMs !== null) return error.retryAfterMs;
  if (hasApiErrorCode(error, 'server_error') && failureCount >= MAX_PUSH_ATTEMPTS) {
    return FLAGGED_DELAY_MS;
  }
  const backoffMs = Math.min(MAX_BACKOFF_MS, BASE_DELAY_MS * 2 ** (failureCount - 1));
  // Jitter keeps phones from retrying together after an outage.
  return backoffMs * (0.5 + Math.random() / 2);
}
