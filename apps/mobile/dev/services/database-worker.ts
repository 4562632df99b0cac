import initializeSqlite, { type SAHPoolUtil, type Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlRow, SqlValue } from '@/platform/database-driver';
import { WasmConnection } from './database-connection';

// The database, its journal or WAL, and temporary files.
const POOL_SLOTS_PER_DATABASE = 4;

const databasesByFileName = new Map<string, WasmConnection>();
let sqlite: Sqlite3Static;
let pool: SAHPoolUtil;

/** Resolves once the lock is acquired. The browser releases it when this worker terminates. */
function acquireLock(name: string): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request(name, () => {
      resolve();
      return new Promise(() => {});
    });
  });
}

function getDatabase(fileName: string): WasmConnection {
  const database = databasesByFileName.get(fileName);
  if (!database) throw new Error(`Database ${fileName} is not open`);
  return database;
}

const workerApi = {
  async initializePool(name: string): Promise<void> {
    // One worker at a time can open a pool, and the previous page's worker outlives a reload briefly.
    await acquireLock(name);
    sqlite = await initializeSqlite();
    pool = await sqlite.installOpfsSAHPoolVfs({ name });
  },

  async openDatabase(fileName: string): Promise<void> {
    await pool.reserveMinimumCapacity(pool.getFileCount() + POOL_SLOTS_PER_DATABASE);
    // Hot reloading can open a file again without closing it.
    databasesByFileName.get(fileName)?.close();
    const database = new pool.OpfsSAHPoolDb(`/${fileName}`);
    // This file system has no shared memory, so WAL requires exclusive locking.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
    databasesByFileName.set(fileName, new WasmConnection(sqlite, database));
  },

  executeStatement(fileName: string, sql: string, parameters: SqlValue[]): SqlRow[] {
    return getDatabase(fileName).execute(sql, parameters);
  },

  closeDatabase(fileName: string): void {
    getDatabase(fileName).close();
    databasesByFileName.delete(fileName);
  },

  deleteDatabase(fileName: string): void {
    for (const suffix of ['', '-wal', '-journal']) pool.unlink(`/${fileName}${suffix}`);
  },
};

export type DatabaseWorkerApi = typeof workerApi;

expose(workerApi);
