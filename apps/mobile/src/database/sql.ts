import type { SqlValue } from '@/platform/database-driver';
import type { SqlExecutor } from './local-database';

// Far below SQLite's limit of 32,766, so that a large write reuses one small prepared statement.
const PARAMETERS_PER_STATEMENT = 2_000;

/** Follows a column name, and takes a JSON array as its one parameter. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/** Returns the GLOB pattern for any text that contains `term`. GLOB is faster than `instr`. */
export function buildSubstringPattern(term: string): string {
  return `*${term.replace(/[*?[]/g, '[$&]')}*`;
}

/** Runs a query whose result columns the caller declares as `Result`. */
export function selectAll<Result>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Result[]> {
  return executor.execute(sql, parameters) as Promise<Result[]>;
}

/** Runs an aggregate query, which always has one result row. */
export async function selectOne<Result>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Result> {
  const [result] = await selectAll<Result>(executor, sql, parameters);
  if (result === undefined) throw new Error(`query returned no row: ${sql}`);
  return result;
}

/** Runs `insertClause` for `valueRows`, which has one entry per row. */
export function insertValues(
  executor: SqlExecutor,
  insertClause: string,
  valueRows: SqlValue[][],
): Promise<void> {
  return executeWithValues(
    executor,
    (valuesClause) => `${insertClause} ${valuesClause}`,
    valueRows,
  );
}

/** Runs a statement with a VALUES clause for each chunk of `valueRows`. */
export async function executeWithValues(
  executor: SqlExecutor,
  buildStatement: (valuesClause: string) => string,
  valueRows: SqlValue[][],
): Promise<void> {
  const [firstRow] = valueRows;
  if (!firstRow) return;

  const rowPlaceholder = `(${firstRow.map(() => '?').join()})`;
  const chunkSize = Math.floor(PARAMETERS_PER_STATEMENT / firstRow.length);
  for (let start = 0; start < valueRows.length; start += chunkSize) {
    const chunk = valueRows.slice(start, start + chunkSize);
    const placeholders = chunk.map(() => rowPlaceholder).join();
    // concat is several times faster than flat.
    const parameters = ([] as SqlValue[]).concat(...chunk);
    await executor.execute(buildStatement(`VALUES ${placeholders}`), parameters);
  }
}
