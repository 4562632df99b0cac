import type { StockMovement } from '../entities/stock-movement';
import type { ColumnName, Row, TableName } from '../entities/tables';

/** Reads one store's rows. The phone implements it on SQLite and the server on PostgreSQL. */
export interface RowReader {
  /** Returns the rows of `table` whose indexed `column` equals one of `values`. */
  readRows<Table extends TableName>(
    table: Table,
    column: ColumnName<Table>,
    values: readonly string[],
  ): Promise<Row<Table>[]>;

  /** Returns every stock movement whose `occurredAt` is later than `timestamp`. */
  readMovementsAfter(timestamp: string): Promise<StockMovement[]>;
}
