import { rm } from 'node:fs/promises';
import path from 'node:path';
import Database from 'libsql';
import type {
  DatabaseConnection,
  DatabaseDriver,
  SqlRow,
  SqlValue,
} from '@/platform/database-driver';

/**
 * Real SQLite on Node. Without `directory`, each file name maps to an in-memory database that
 * keeps its committed rows until `deleteDatabase`.
 */
export function createLibsqlDriver(directory?: string): DatabaseDriver {
  return directory === undefined ? createMemoryDriver() : createFileDriver(directory);
}

function createMemoryDriver(): DatabaseDriver {
  const databasesByFileName = new Map<string, Database.Database>();
  return {
    async openDatabase(fileName) {
      const database = databasesByFileName.get(fileName) ?? new Database(':memory:');
      databasesByFileName.set(fileName, database);
      return createConnection(database);
    },
    async deleteDatabase(fileName) {
      databasesByFileName.get(fileName)?.close();
      databasesByFileName.delete(fileName);
    },
  };
}

function createFileDriver(directory: string): DatabaseDriver {
  return {
    async openDatabase(fileName) {
      const database = new Database(path.join(directory, fileName));
      return createConnection(database, () => database.close());
    },
    async deleteDatabase(fileName) {
      for (const suffix of ['', '-wal', '-shm']) {
        await rm(path.join(directory, fileName + suffix), { force: true });
      }
    },
  };
}

export function createConnection(
  database: Database.Database,
  onClose?: () => void,
): DatabaseConnection {
  const statementsBySql = new Map<string, Database.Statement>();
  let isOpen = true;
  return {
    async execute(sql, parameters = []) {
      if (!isOpen) throw new Error(`execute was called on a closed connection: ${sql}`);
      const statement = statementsBySql.get(sql) ?? database.prepare(sql);
      statementsBySql.set(sql, statement);

      const bindings = parameters.map(convertToBinding);
      if (statement.reader) return statement.all(bindings) as SqlRow[];
      statement.run(bindings);
      return [];
    },
    async close() {
      isOpen = false;
      statementsBySql.clear();
      if (database.inTransaction) database.exec('ROLLBACK');
      onClose?.();
    },
  };
}

/** libsql binds every number as REAL and only a BigInt as INTEGER. */
function convertToBinding(value: SqlValue): SqlValue | bigint {
  return typeof value === 'number' && Number.isSafeInteger(value) ? BigInt(value) : value;
}
