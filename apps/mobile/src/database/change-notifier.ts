import type { LocalTableName } from './local-database';

export type ChangeListener = (changedTables: ReadonlySet<LocalTableName>) => void;

const MAX_WRITES_PER_NOTIFICATION = 20;

/**
 * Notifies listeners of committed changes. Queued writes share a notification, because refreshing
 * the screen takes longer than a write.
 */
export class ChangeNotifier {
  private readonly listeners = new Set<ChangeListener>();
  private changedTables = new Set<LocalTableName>();
  private queuedWriteCount = 0;
  private finishedWriteCount = 0;

  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  startWrite(): void {
    this.queuedWriteCount++;
  }

  addChangedTables(tables: ReadonlySet<LocalTableName>): void {
    for (const table of tables) this.changedTables.add(table);
  }

  finishWrite(): void {
    this.queuedWriteCount--;
    this.finishedWriteCount++;
    if (this.queuedWriteCount > 0 && this.finishedWriteCount < MAX_WRITES_PER_NOTIFICATION) return;

    const { changedTables } = this;
    this.changedTables = new Set();
    this.finishedWriteCount = 0;
    if (changedTables.size === 0) return;
    for (const listener of this.listeners) listener(changedTables);
  }
}
