import { sql } from 'drizzle-orm';
import { connectDatabase, type Database } from '../src/database/connection';
import { createLogger } from '../src/logger';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runOnMaintenanceDatabase(databaseUrl, async (database) => {
    const matchCount = await database.$count(sql`pg_database`, sql`datname = ${name}`);
    if (matchCount > 0) return;
    await database.execute(
      sql`create database ${sql.identifier(name)} template template0 encoding 'UTF8'`,
    );
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runOnMaintenanceDatabase(databaseUrl, async (database) => {
    await database.execute(sql`drop database if exists ${sql.identifier(name)} with (force)`);
  });
}

export async function runOnMaintenanceDatabase(
  databaseUrl: string,
  operation: (database: Database) => Promise<void>,
): Promise<void> {
  const database = await connectDatabase(
    { databaseUrl: replaceDatabaseName(databaseUrl, 'postgres'), databasePoolSize: 1 },
    createLogger('silent'),
  );
  try {
    await operation(database);
  } finally {
    await database.$client.end();
  }
}
