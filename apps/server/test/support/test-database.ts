import { sql } from 'drizzle-orm';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases';
import { connectDatabase, type Database } from '../../src/database/connection';
import { migrateDatabase } from '../../src/database/migrate';
import * as schema from '../../src/database/schema';
import { createLogger } from '../../src/logger';
import { generateTestDatabaseUrl } from './global-setup';

// Vitest evaluates this module once per test file, so each file has its own database.
export const testDatabaseUrl = generateTestDatabaseUrl();
let database: Database | undefined;

/** Returns this test file's database with every table empty. */
export async function resetTestDatabase() {
  if (database) {
    await database.execute(sql`truncate ${sql.join(Object.values(schema), sql`, `)}`);
    return database;
  }
  await createDatabaseIfMissing(testDatabaseUrl);
  const config = { databaseUrl: testDatabaseUrl, databasePoolSize: 5 };
  database = await connectDatabase(config, createLogger('silent'));
  await migrateDatabase(database);
  return database;
}

export async function dropTestDatabase() {
  if (!database) return;
  await database.$client.end();
  await dropDatabase(testDatabaseUrl);
}
