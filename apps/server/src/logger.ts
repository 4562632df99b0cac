import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';
import { getSqlState, unwrapQueryError } from './database/errors';

/** Log a caught value under the key `error`, which omits query parameters and row values. */
export function createLogger(level: Config['logLevel'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

function serializeError(error: unknown): object {
  const { name, message, stack } = unwrapQueryError(error);
  return { name, message, stack, sqlState: getSqlState(error) };
}
