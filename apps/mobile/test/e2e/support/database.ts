import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { SetupError } from './setup-error';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/spineout_dev';

/** Creates an empty database with a random name on the PostgreSQL server of DATABASE_URL. */
export async function createTemporaryDatabase() {
  const name = `spineout_e2e_${randomBytes(6).toString('hex')}`;
  await executeMaintenanceStatement(`CREATE DATABASE ${name}`);
  return {
    url: buildDatabaseUrl(name),
    dropDatabase: () => executeMaintenanceStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function executeMaintenanceStatement(sql: string): Promise<void> {
  const client = new Client(buildDatabaseUrl('postgres'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}
