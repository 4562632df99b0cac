import type { Database, PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlRow, SqlValue } from '@/platform/database-driver';

const MAX_CACHED_STATEMENT_COUNT = 200;
const MAX_BYTES_PER_CODE_UNIT = 3;

const textEncoder = new TextEncoder();

/** Executes SQL on a WebAssembly database, and reuses its prepared statements. */
export class WasmConnection {
  private readonly statementsBySql = new Map<string, PreparedStatement>();

  constructor(
    private readonly sqlite: Sqlite3Static,
    private readonly database: Database,
  ) {}

  execute(sql: string, parameters: SqlValue[]): SqlRow[] {
    const statement = this.statementsBySql.get(sql) ?? this.prepareStatement(sql);
    try {
      this.bindParameters(statement, parameters);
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

  /** An unbound parameter is NULL, so a null needs no call into WebAssembly. */
  private bindParameters(statement: PreparedStatement, parameters: SqlValue[]): void {
    for (const [index, value] of parameters.entries()) {
      if (typeof value === 'string') this.bindText(statement, index + 1, value);
      else if (value !== null) statement.bind(index + 1, value);
    }
  }

  /** Encodes into WebAssembly's memory. `statement.bind` would allocate a buffer for each value. */
  private bindText(statement: PreparedStatement, parameterIndex: number, text: string): void {
    const { capi, wasm } = this.sqlite;
    const capacity = text.length * MAX_BYTES_PER_CODE_UNIT + 1;
    const pointer = wasm.alloc(capacity);
    const { written } = textEncoder.encodeInto(
      text,
      wasm.heap8u().subarray(pointer, pointer + capacity),
    );
    this.database.checkRc(
      capi.sqlite3_bind_text(statement, parameterIndex, pointer, written, capi.SQLITE_WASM_DEALLOC),
    );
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
