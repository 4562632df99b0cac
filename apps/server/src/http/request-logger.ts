import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

export const REQUEST_ID_HEADER = 'X-Request-Id';

/** Logs one line per request, without headers or bodies, and returns its id in `X-Request-Id`. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const statusCode = response.headersSent ? response.statusCode : null;
      logger.info(
        { requestId, method, path, statusCode, durationMs },
        response.writableFinished ? 'request completed' : 'request aborted',
      );
    });
    next();
  };
}
