import type { StockMovement } from '../entities/stock-movement';
import { TABLE_NAMES, type ColumnName, type Row, type TableName } from '../entities/tables';
import type { RowReader } from './row-reader';
import { TableCache, type RowChanges } from './table-cache';

export interface TableChanges<Table extends TableName = TableName> extends RowChanges<Row<Table>> {
  table: Table;
}

/** A read-through row cache with buffered writes. The caller persists `getChanges()`. */
export class UnitOfWork {
  private readonly caches = new Map<TableName, unknown>();
  private undoLog: (() => void)[] = [];
  private movementsLoadedAfter: string | null = null;

  constructor(private readonly rowReader: RowReader) {}

  /** Reads the rows for all `values` in one query, so that later lookups need none. */
  async preloadRows<Table extends TableName>(
    table: Table,
    column: ColumnName<Table>,
    values: readonly string[],
  ): Promise<void> {
    const cache = this.getCache(table);
    const loadedValues = cache.getLoadedValues(column);
    const missingValues = values.filter((value) => !loadedValues.has(value));
    if (missingValues.length === 0) return;

    const rows = await this.rowReader.readRows(table, column, [...new Set(missingValues)]);
    for (const row of rows) cache.addStoredRow(row);
    for (const value of missingValues) loadedValues.add(value);
  }

  /** Caches a row that the caller has read from storage by other means. */
  addStoredRow<Table extends TableName>(table: Table, row: Row<Table>): void {
    this.getCache(table).addStoredRow(row);
  }

  async findRow<Table extends TableName>(
    table: Table,
    id: string,
  ): Promise<Row<Table> | undefined> {
    const { currentRows } = this.getCache(table);
    if (!currentRows.has(id)) await this.preloadRows(table, 'id', [id]);
    return currentRows.get(id);
  }

  /** Returns the rows whose indexed `column` equals `value`, in no particular order. */
  async findRows<Table extends TableName>(
    table: Table,
    column: ColumnName<Table>,
    value: string,
  ): Promise<Row<Table>[]> {
    await this.preloadRows(table, column, [value]);
    return this.getCache(table).findRows(column, value);
  }

  /** Reads every product's movements that occurred after `timestamp` in one query. */
  async preloadMovementsAfter(timestamp: string): Promise<void> {
    if (this.movementsLoadedAfter !== null && this.movementsLoadedAfter <= timestamp) return;
    const cache = this.getCache('stock_movements');
    for (const row of await this.rowReader.readMovementsAfter(timestamp)) cache.addStoredRow(row);
    this.movementsLoadedAfter = timestamp;
  }

  async findMovementsAfter(productId: string, timestamp: string): Promise<StockMovement[]> {
    await this.preloadMovementsAfter(timestamp);
    return this.getCache('stock_movements')
      .findRows('productId', productId)
      .filter((movement) => movement.occurredAt > timestamp);
  }

  /** Buffers an insert, or an update of a row that was read through this instance. */
  putRow<Table extends TableName>(table: Table, row: Row<Table>): void {
    this.writeRow(table, row.id, row);
  }

  /** Buffers the deletion of a row that was read through this instance. */
  deleteRow(table: TableName, id: string): void {
    this.writeRow(table, id, undefined);
  }

  /** Runs `operation`, and drops its buffered writes if it throws. Calls must not be nested. */
  async runAtomically<Result>(operation: () => Promise<Result>): Promise<Result> {
    this.undoLog = [];
    try {
      return await operation();
    } catch (error) {
      for (const undoWrite of this.undoLog.reverse()) undoWrite();
      throw error;
    }
  }

  /** Returns the buffered writes of each changed table, in `TABLE_NAMES` order. */
  getChanges(): TableChanges[] {
    return TABLE_NAMES.filter((table) => this.caches.has(table))
      .map((table) => ({ table, ...this.getCache(table).getChanges() }))
      .filter((changes) => changes.insertedRows.length + changes.previousRows.length > 0);
  }

  private writeRow<Table extends TableName>(
    table: Table,
    id: string,
    row: Row<Table> | undefined,
  ): void {
    const cache = this.getCache(table);
    const previousRow = cache.currentRows.get(id);
    this.undoLog.push(() => cache.setRow(id, previousRow));
    cache.setRow(id, row);
  }

  private getCache<Table extends TableName>(table: Table): TableCache<Row<Table>> {
    if (!this.caches.has(table)) this.caches.set(table, new TableCache());
    return this.caches.get(table) as TableCache<Row<Table>>;
  }
}
