import { hash } from 'node:crypto';
import type { QueryExecutor } from './connection';

/** Runs SQL text, without the cost of Drizzle's query builder. */
export async function runQuery<ResultRow extends object>(
  executor: QueryExecutor,
  text: string,
  values: unknown[],
): Promise<ResultRow[]> {
  return (await executor.$client.query<ResultRow>(text, values)).rows;
}

/**
 * Like `runQuery`, but each connection plans `text` once. Use it only for a statement whose best
 * plan does not depend on `values` or on the size of a table.
 */
export async function runPreparedQuery<ResultRow extends object>(
  executor: QueryExecutor,
  text: string,
  values: unknown[],
): Promise<ResultRow[]> {
  return (await executor.$client.query<ResultRow>({ name: hash('sha1', text), text, values })).rows;
}
