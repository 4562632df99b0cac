import { TABLE_NAMES, type Row, type TableName } from '@spineout/logic';
import type { Transaction } from '@/database/local-database';
import { deleteRows, upsertRows } from '@/database/row-writer';

/** Rows to delete, and then rows to write: one page of a pull, or the undo of local mutations. */
export interface ChangeSet {
  changes: { [Table in TableName]?: Row<Table>[] };
  deletions: { table: string; id: string }[];
}

/** Has the effect of applying `changeSets` in order, but writes only each row's last version. */
export async function writeChangeSets(
  transaction: Transaction,
  changeSets: readonly ChangeSet[],
): Promise<void> {
  for (const table of TABLE_NAMES) {
    const deletedIds: string[] = [];
    const rowsById = new Map<string, Row<TableName>>();
    for (const { changes, deletions } of changeSets) {
      for (const { id } of deletions.filter((deletion) => deletion.table === table)) {
        deletedIds.push(id);
        rowsById.delete(id);
      }
      for (const row of changes[table] ?? []) rowsById.set(row.id, row);
    }
    const absentIds = deletedIds.filter((id) => !rowsById.has(id));
    await deleteRows(transaction, table, absentIds);
    await upsertRows(transaction, table, [...rowsById.values()]);
  }
}
