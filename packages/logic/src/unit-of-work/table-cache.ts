type ColumnIndex<CachedRow> = Map<unknown, Map<string, CachedRow>>;

export interface RowChanges<CachedRow> {
  insertedRows: CachedRow[];
  updatedRows: CachedRow[];
  /** The fields that differ from storage in at least one of `updatedRows`. */
  updatedFields: string[];
  deletedIds: string[];
  /** The stored version of each updated or deleted row. */
  previousRows: CachedRow[];
}

/** The current rows of one table, with an index for each column that has been searched. */
export class TableCache<CachedRow extends { id: string }> {
  /** The version of each row that storage holds. A row inserted since then is absent. */
  readonly storedRows = new Map<string, CachedRow>();
  readonly currentRows = new Map<string, CachedRow>();
  private readonly indexes = new Map<keyof CachedRow, ColumnIndex<CachedRow>>();
  private readonly loadedValuesByColumn = new Map<keyof CachedRow, Set<string>>();

  /** Returns the mutable set of `column` values for which storage has been read. */
  getLoadedValues(column: keyof CachedRow): Set<string> {
    let loadedValues = this.loadedValuesByColumn.get(column);
    if (!loadedValues) {
      loadedValues = new Set();
      this.loadedValuesByColumn.set(column, loadedValues);
    }
    return loadedValues;
  }

  /** Adds a row read from storage, unless the cache has that row or has deleted it. */
  addStoredRow(row: CachedRow): void {
    if (this.storedRows.has(row.id)) return;
    this.storedRows.set(row.id, row);
    if (!this.currentRows.has(row.id)) this.setRow(row.id, row);
  }

  /** Replaces the current version of row `id`. An undefined `row` deletes it. */
  setRow(id: string, row: CachedRow | undefined): void {
    const previousRow = this.currentRows.get(id);
    for (const [column, index] of this.indexes) {
      if (previousRow) index.get(previousRow[column])?.delete(id);
      if (row) addToIndex(index, row[column], row);
    }
    if (row) this.currentRows.set(id, row);
    else this.currentRows.delete(id);
    this.getLoadedValues('id').add(id);
  }

  findRows(column: keyof CachedRow, value: string): CachedRow[] {
    let index = this.indexes.get(column);
    if (!index) {
      index = new Map();
      for (const row of this.currentRows.values()) addToIndex(index, row[column], row);
      this.indexes.set(column, index);
    }
    return [...(index.get(value)?.values() ?? [])];
  }

  getChanges(): RowChanges<CachedRow> {
    const { storedRows, currentRows } = this;
    const insertedRows: CachedRow[] = [];
    const updatedRows: CachedRow[] = [];
    const updatedFields = new Set<string>();
    for (const row of currentRows.values()) {
      const storedRow = storedRows.get(row.id);
      if (!storedRow) {
        insertedRows.push(row);
      } else if (row !== storedRow) {
        updatedRows.push(row);
        for (const field in storedRow) {
          if (row[field] !== storedRow[field]) updatedFields.add(field);
        }
      }
    }
    const previousRows = [...storedRows.values()].filter((row) => row !== currentRows.get(row.id));
    return {
      insertedRows,
      updatedRows,
      updatedFields: [...updatedFields],
      deletedIds: previousRows.map((row) => row.id).filter((id) => !currentRows.has(id)),
      previousRows,
    };
  }
}

function addToIndex<CachedRow extends { id: string }>(
  index: ColumnIndex<CachedRow>,
  value: unknown,
  row: CachedRow,
): void {
  const rowsById = index.get(value) ?? new Map<string, CachedRow>();
  index.set(value, rowsById.set(row.id, row));
}
