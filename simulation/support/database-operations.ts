import { onTestFinished } from 'vitest';
import {
  dropDatabase,
  getDatabaseName,
  runOnMaintenanceDatabase,
} from '../../apps/server/dev/databases';
import { generateTestDatabaseUrl } from '../../apps/server/test/support/global-setup';

/** Terminates the connections to one database whose pg_stat_activity row meets `condition`. */
export function dropConnections(databaseUrl: string, condition = 'true'): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, async ({ $client }) => {
    await $client.query(
      `SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity
       WHERE datname = $1 AND backend_type = 'client backend' AND ${condition}`,
      [getDatabaseName(databaseUrl)],
    );
  });
}

/** Copies the database, and returns a function that replaces the database with that copy. */
export async function createBackup(databaseUrl: string): Promise<() => Promise<void>> {
  const backupUrl = generateTestDatabaseUrl();
  await dropConnections(databaseUrl);
  await copyDatabase(databaseUrl, backupUrl);
  onTestFinished(() => dropDatabase(backupUrl));
  return async () => {
    await dropDatabase(databaseUrl);
    await copyDatabase(backupUrl, databaseUrl);
  };
}

function copyDatabase(sourceUrl: string, targetUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(sourceUrl, async ({ $client }) => {
    await $client.query(
      `CREATE DATABASE ${getDatabaseName(targetUrl)} TEMPLATE ${getDatabaseName(sourceUrl)}`,
    );
  });
}
