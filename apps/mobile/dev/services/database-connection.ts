import type { Database, PreparedStatement } from '@sqlite.org/sqlite-wasm';
import type { SqlRow, SqlValue } from '@/platform/database-driver';

const MAX_CACHED_STATEMENT_COUNT = 200;

/** Executes SQL on a WebAssembly database, and reuses its prepared statements. */
export class WasmConnection {
  private readonly statementsBySql = new Map<string, PreparedStatement>();

  constructor(private readonly database: Database) {}

  execute(sql: string, parameters: SqlValue[]): SqlRow[] {
    const statement = this.statementsBySql.get(sql) ?? this.prepareStatement(sql);
    try {
      bindParameters(statement, parameters);
      const rows = readRows(statement);
      statement.reset(true);
      return rows;
    } catch (error) {
      this.statementsBySql.delete(sql);
      statement.finalize();
      throw error;
    }
  }

  /** Also finalizes the cached statements. */
  close(): void {
    this.database.close();
  }

  private prepareStatement(sql: string): PreparedStatement {
    if (this.statementsBySql.size === MAX_CACHED_STATEMENT_COUNT) {
      for (const statement of this.statementsBySql.values()) statement.finalize();
      this.statementsBySql.clear();
    }
    const statement = this.database.prepare(sql);
    this.statementsBySql.set(sql, statement);
    return statement;
  }
}

/** An unbound parameter is NULL, so a null needs no call into WebAssembly. */
function bindParameters(statement: PreparedStatement, parameters: SqlValue[]): void {
  for (const [index, value] of parameters.entries()) {
    if (value !== null) statement.bind(index + 1, value);
  }
}

/** Reads the column names once. `statement.get({})` would read them again for each row. */
function readRows(statement: PreparedStatement): SqlRow[] {
  const rows: SqlRow[] = [];
  let columnNames: string[] | undefined;
  while (statement.step()) {
    columnNames ??= statement.getColumnNames();
    const row: SqlRow = {};
    for (const [index, name] of columnNames.entries()) row[name] = statement.get(index) as SqlValue;
    rows.push(row);
  }
  return rows;
}
