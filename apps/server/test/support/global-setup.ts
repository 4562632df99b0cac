import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from '../../dev/databases';
import { devEnvironment } from '../../dev/environment';
import { runMain } from '../../src/run-main';

/** Ends the run with one line if PostgreSQL is unreachable or refuses to create a database. */
export default async function checkDatabaseAccess() {
  await runMain(async () => {
    const databaseUrl = generateTestDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    await dropDatabase(databaseUrl);
  });
}

export function generateTestDatabaseUrl() {
  const databaseName = `spineout_test_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(devEnvironment.DATABASE_URL, databaseName);
}
