import type { ColumnName, Row, RowReader, StockMovement, TableChanges, TableName } from '../src';

/** Holds one store's rows in memory, for handler tests and the app's fake server. */
export class MemoryDatabase implements RowReader {
  private readonly tables = new Map<TableName, Map<string, unknown>>();

  listRows<Table extends TableName>(table: Table): Row<Table>[] {
    return [...this.getTable(table).values()];
  }

  findRow<Table extends TableName>(table: Table, id: string): Row<Table> | undefined {
    return this.getTable(table).get(id);
  }

  getRow<Table extends TableName>(table: Table, id: string): Row<Table> {
    const row = this.findRow(table, id);
    if (!row) throw new Error(`${table} has no row with id ${id}`);
    return row;
  }

  putRow<Table extends TableName>(table: Table, row: Row<Table>): void {
    this.getTable(table).set(row.id, row);
  }

  writeChanges(changes: TableChanges[]): void {
    for (const { table, insertedRows, updatedRows, deletedIds } of changes) {
      for (const id of deletedIds) this.getTable(table).delete(id);
      for (const row of [...insertedRows, ...updatedRows]) this.putRow(table, row);
    }
  }

  readRows<Table extends TableName>(
    table: Table,
    column: ColumnName<Table>,
    values: readonly string[],
  ): Promise<Row<Table>[]> {
    const valueSet = new Set<unknown>(values);
    return Promise.resolve(this.listRows(table).filter((row) => valueSet.has(row[column])));
  }

  readMovementsAfter(timestamp: string): Promise<StockMovement[]> {
    const movements = this.listRows('stock_movements');
    return Promise.resolve(movements.filter((movement) => movement.occurredAt > timestamp));
  }

  private getTable<Table extends TableName>(table: Table): Map<string, Row<Table>> {
    if (!this.tables.has(table)) this.tables.set(table, new Map());
    return this.tables.get(table) as Map<string, Row<Table>>;
  }
}
