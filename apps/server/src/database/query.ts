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

/**
 * Restricts `select`, which ends with its where clause, to the ids in $2. Each id is one index
 * lookup. With `id = any($2)`, a planner that has no statistics for a store reads all of its rows.
 */
export function restrictToIds(select: string): string {
  // `offset 0` keeps the planner from rewriting the subquery as a join.
  return `select result.* from unnest($2::uuid[]) as requested_id,
          lateral (${select} and id = requested_id offset 0) as result`;
}
