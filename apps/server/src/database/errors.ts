import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Returns the driver's error for a failed query, because Drizzle's message lists the parameters. */
export function unwrapQueryError(error: unknown): Error {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? cause : new Error(String(cause));
}

export function getSqlState(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

/** True for SQLSTATE classes 22 (data exception) and 23 (constraint violation). */
export function isDataError(error: unknown): boolean {
  return /^2[23]/.test(getSqlState(error) ?? '');
}
