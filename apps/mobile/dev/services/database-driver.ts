import { wrap } from 'comlink';
import type { DatabaseDriver } from '@/platform/database-driver';
import type { DatabaseWorkerApi } from './database-worker';

/** Real SQLite in a worker, stored in the origin private file system under `storageNamespace`. */
export function createDatabaseDriver(storageNamespace: string): DatabaseDriver {
  const worker = wrap<DatabaseWorkerApi>(
    new Worker(new URL('./database-worker.ts', import.meta.url), { type: 'module' }),
  );
  const initialization = worker.initializePool(storageNamespace);

  return {
    async openDatabase(fileName) {
      await initialization;
      await worker.openDatabase(fileName);
      return {
        execute: (sql, parameters = []) => worker.executeStatement(fileName, sql, parameters),
        close: () => worker.closeDatabase(fileName),
      };
    },
    async deleteDatabase(fileName) {
      await initialization;
      await worker.deleteDatabase(fileName);
    },
  };
}
