import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config';

const CONNECTION_TIMEOUT_MS = 10_000;
export const COLUMN_CASING = 'snake_case';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or one of its transactions. */
export type QueryExecutor = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };

/** Opens a connection pool and verifies that PostgreSQL answers. Close it with `$client.end()`. */
export async function connectDatabase(
  config: Pick<Config, 'databaseUrl' | 'databasePoolSize'>,
  logger: Logger,
): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });

  // Without these listeners, a dropped connection (idle or in use) terminates the process.
  const logError = (error: Error): void => logger.warn({ error }, 'database connection lost');
  pool.on('error', logError).on('connect', (client) => client.on('error', logError));

  try {
    await pool.query('select 1');
  } catch (error) {
    const { host, port } = new pg.Client(config.databaseUrl);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${host}:${port} (${message || code}). Start PostgreSQL, or set DATABASE_URL to its address and credentials.`,
      { cause: error },
    );
  }
  return drizzle({ client: pool, casing: COLUMN_CASING });
}
