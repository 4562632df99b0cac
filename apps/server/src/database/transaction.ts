import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { COLUMN_CASING, type QueryExecutor } from './connection';

/**
 * Runs `operation` in a new transaction, or in `executor` if that is one already. Drizzle's own
 * `transaction` never releases a connection on which `begin` fails, which exhausts the pool.
 */
export async function runTransaction<Result>(
  executor: QueryExecutor,
  operation: (transaction: QueryExecutor) => Promise<Result>,
  beginStatement = 'begin',
): Promise<Result> {
  if (!(executor.$client instanceof pg.Pool)) return operation(executor);

  const client = await executor.$client.connect();
  try {
    await client.query(beginStatement);
    const result = await operation(drizzle({ client, casing: COLUMN_CASING }));
    await client.query('commit');
    return result;
  } catch (error) {
    // The rollback fails on a lost connection, which the pool then discards.
    await Promise.allSettled([client.query('rollback')]);
    throw error;
  } finally {
    client.release();
  }
}
