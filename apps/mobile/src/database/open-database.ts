import type { DatabaseDriver } from '@/platform/database-driver';
import { LocalDatabase, runInTransaction, type SqlExecutor } from './local-database';
import { MIGRATIONS } from './migrations';

const PAGE_CACHE_KIB = 32 * 1024;

export function getDatabaseFileName(memberId: string): string {
  return `spineout-${memberId}.sqlite`;
}

/** Opens the member's own database and migrates it to the current schema version. */
export async function openMemberDatabase(
  driver: DatabaseDriver,
  memberId: string,
): Promise<LocalDatabase> {
  const connection = await driver.openDatabase(getDatabaseFileName(memberId));
  try {
    await connection.execute('PRAGMA journal_mode = WAL');
    await connection.execute('PRAGMA synchronous = FULL');
    await connection.execute(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
    // SQLite may find no writable temporary directory on Android, which fails a large statement.
    await connection.execute('PRAGMA temp_store = MEMORY');
    await runMigrations(connection);
    const [identity] = await connection.execute('SELECT id FROM database_identity');
    return new LocalDatabase(connection, String(identity?.id));
  } catch (error) {
    await connection.close();
    throw error;
  }
}

async function runMigrations(executor: SqlExecutor): Promise<void> {
  const [row] = await executor.execute('PRAGMA user_version');
  const version = Number(row?.user_version);
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version must be at most ${MIGRATIONS.length}, received ${version}`);
  }

  await runInTransaction(executor, async () => {
    for (const statement of MIGRATIONS.slice(version).flat()) await executor.execute(statement);
    await executor.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
