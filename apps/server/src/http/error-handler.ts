import { MutationError } from '@spineout/logic';
import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';
import { ApiError, STATUS_BY_ERROR_CODE } from './api-error';
import { REQUEST_ID_HEADER } from './request-logger';

interface ErrorDescription {
  status: number;
  code: string;
  message: string;
}

export function handleUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `no route matches ${request.method} ${request.path}`);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);

    const { status, code, message } = describeError(error);
    if (status >= 500) {
      logger.error({ requestId: response.get(REQUEST_ID_HEADER), error }, 'unexpected error');
    }
    if (error instanceof ApiError) response.set(error.headers);
    response.status(status).json({ error: { code, message } });
  };
}

function describeError(error: unknown): ErrorDescription {
  if (error instanceof ApiError) {
    return { status: STATUS_BY_ERROR_CODE[error.code], code: error.code, message: error.message };
  }
  if (error instanceof MutationError) {
    const { code, message } = error;
    const status = code === 'forbidden' || code === 'not_found' ? STATUS_BY_ERROR_CODE[code] : 409;
    return { status, code, message };
  }
  // Express and its body parsers report a malformed request as an error with a 4xx `status`.
  if (error instanceof Error && 'status' in error && Number(error.status) < 500) {
    const code = error.status === 413 ? 'payload_too_large' : 'invalid_request';
    return { status: STATUS_BY_ERROR_CODE[code], code, message: error.message };
  }
  return { status: 500, code: 'internal_error', message: 'unexpected server error' };
}
