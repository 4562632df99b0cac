import type { TableName } from '@spineout/logic';
import { Semaphore } from 'async-mutex';
import type { DatabaseConnection } from '@/platform/database-driver';
import { ChangeNotifier, type ChangeListener } from './change-notifier';

/** A synced table, or a table that exists only on the phone. */
export type LocalTableName = TableName | 'outbox_items' | 'receipt_scans';

export type SqlExecutor = Pick<DatabaseConnection, 'execute'>;

export interface Transaction extends SqlExecutor {
  /** Records that `table` changed, so that its subscribers are notified after the commit. */
  markChanged: (table: LocalTableName) => void;
}

const MAX_CONCURRENT_READ_COUNT = 8;
const READ_WEIGHT = 1;
const EXCLUSIVE_WEIGHT = MAX_CONCURRENT_READ_COUNT;
const HIGH_PRIORITY = 1;

/**
 * Guards one SQLite connection: reads overlap, so that SQLite's thread works while React renders,
 * and a write runs alone. Operations must not call the network.
 */
export class LocalDatabase {
  private readonly semaphore = new Semaphore(MAX_CONCURRENT_READ_COUNT);
  private readonly notifier = new ChangeNotifier();

  constructor(
    private readonly connection: DatabaseConnection,
    /** A random id that is created with the database file. */
    readonly id: string,
  ) {}

  read<Result>(operation: (executor: SqlExecutor) => Promise<Result>): Promise<Result> {
    return this.semaphore.runExclusive(() => operation(this.connection), READ_WEIGHT);
  }

  /** Like `read`, but runs before the queued operations, so the screen follows a burst of writes. */
  readWithPriority<Result>(operation: (executor: SqlExecutor) => Promise<Result>): Promise<Result> {
    return this.semaphore.runExclusive(
      () => operation(this.connection),
      READ_WEIGHT,
      HIGH_PRIORITY,
    );
  }

  /** Runs `operation` in one transaction and resolves after the commit. */
  async write<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const changedTables = new Set<LocalTableName>();
    const transaction: Transaction = {
      execute: (sql, parameters) => this.connection.execute(sql, parameters),
      markChanged: (table) => changedTables.add(table),
    };
    this.notifier.startWrite();
    try {
      const result = await this.semaphore.runExclusive(
        () => runInTransaction(this.connection, () => operation(transaction)),
        EXCLUSIVE_WEIGHT,
      );
      this.notifier.addChangedTables(changedTables);
      return result;
    } finally {
      this.notifier.finishWrite();
    }
  }

  subscribe(listener: ChangeListener): () => void {
    return this.notifier.subscribe(listener);
  }

  close(): Promise<void> {
    return this.semaphore.runExclusive(() => this.connection.close(), EXCLUSIVE_WEIGHT);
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
