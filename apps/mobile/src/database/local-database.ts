import type { TableName } from '@spineout/logic';
import { Mutex } from 'async-mutex';
import type { DatabaseConnection } from '@/platform/database-driver';

/** A synced table, or a table that exists only on the phone. */
export type LocalTableName = TableName | 'outbox_items' | 'receipt_scans';

export type SqlExecutor = Pick<DatabaseConnection, 'execute'>;

export interface Transaction extends SqlExecutor {
  /** Records that `table` changed, so that its subscribers are notified after the commit. */
  markChanged: (table: LocalTableName) => void;
}

type ChangeListener = (changedTables: ReadonlySet<LocalTableName>) => void;

/** Serializes all access to one SQLite connection. Operations must not call the network. */
export class LocalDatabase {
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<ChangeListener>();

  constructor(
    private readonly connection: DatabaseConnection,
    /** A random id that is created with the database file. */
    readonly id: string,
  ) {}

  read<Result>(operation: (executor: SqlExecutor) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => operation(this.connection));
  }

  /** Runs `operation` in one transaction and resolves after the commit. */
  async write<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const changedTables = new Set<LocalTableName>();
    const transaction: Transaction = {
      execute: (sql, parameters) => this.connection.execute(sql, parameters),
      markChanged: (table) => changedTables.add(table),
    };
    const result = await this.mutex.runExclusive(() =>
      runInTransaction(this.connection, () => operation(transaction)),
    );
    if (changedTables.size > 0) {
      for (const listener of this.listeners) listener(changedTables);
    }
    return result;
  }

  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }
}

export async function runInTransaction<Result>(
  executor: SqlExecutor,
  operation: () => Promise<Result>,
): Promise<Result> {
  await executor.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await executor.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already and ROLLBACK fails.
    await Promise.allSettled([executor.execute('ROLLBACK')]);
    throw error;
  }
}
