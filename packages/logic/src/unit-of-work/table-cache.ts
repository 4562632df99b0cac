type ColumnIndex<CachedRow> = Map<unknown, Map<string, CachedRow>>;

/** The current rows of one table, with an index for each column that has been searched. */
export class TableCache<CachedRow extends { id: string }> {
  /** The version of each row that storage holds. A row inserted since then is absent. */
  readonly storedRows = new Map<string, CachedRow>();
  readonly currentRows = new Map<string, CachedRow>();
  private readonly indexes = new Map<keyof CachedRow, ColumnIndex<CachedRow>>();
  private readonly loadedValuesByColumn = new Map<keyof CachedRow, Set<string>>();

  /** Returns the mutable set of `column` values for which storage has been read. */
  getLoadedValues(column: keyof CachedRow): Set<string> {
    const loadedValues = this.loadedValuesByColumn.get(column) ?? new Set<string>();
    this.loadedValuesByColumn.set(column, loadedValues);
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
}

function addToIndex<CachedRow extends { id: string }>(
  index: ColumnIndex<CachedRow>,
  value: unknown,
  row: CachedRow,
): void {
  const rowsById = index.get(value) ?? new Map<string, CachedRow>();
  index.set(value, rowsById.set(row.id, row));
}
