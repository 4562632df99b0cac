import { eq, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { buildSelectList, buildStoreCondition } from '../../database/row-reader';
import { stores } from '../../database/schema';
import { SCANNED_TABLES, type ScannedTable, type ScanPosition } from './cursor';
import { historyConditions } from './history';

/** A store's rows with `afterVersion` < sync_version ≤ `maxVersion`, one table after another. */
export interface Scan {
  storeId: string;
  /** `current` and `history` partition the rows of a first sync. Only `all` has deletions. */
  subset: 'all' | 'current' | 'history';
  afterVersion: number;
  maxVersion: number;
  position?: ScanPosition;
}

export interface TableRows {
  table: ScannedTable;
  rows: { id: string }[];
}

interface ScanResult {
  tableRows: TableRows[];
  /** Where the next page continues. Absent if the scan is finished. */
  position?: ScanPosition;
}

const DELETION_SELECT_LIST = sql`id, table_name as "tableName", row_id as "rowId"`;

/** Reads the next rows of `scan`. `limit` must be at least 1. */
export async function continueScan(
  snapshot: QueryExecutor,
  scan: Scan,
  limit: number,
): Promise<ScanResult> {
  const tableRows: TableRows[] = [];
  let remainingRowCount = limit;

  for (const table of await listRemainingTables(snapshot, scan)) {
    // The extra row tells a full page from a finished scan.
    const candidateRows = await selectRows(snapshot, scan, table, remainingRowCount + 1);
    const rows = candidateRows.slice(0, remainingRowCount);
    if (rows.length > 0) tableRows.push({ table, rows });
    if (candidateRows.length > rows.length) {
      return { tableRows, position: await readLastPosition(snapshot, scan, tableRows) };
    }
    remainingRowCount -= rows.length;
  }
  return { tableRows };
}

export async function countScanRows(snapshot: QueryExecutor, scan: Scan): Promise<number> {
  let rowCount = 0;
  for (const table of SCANNED_TABLES) {
    const condition = buildScanCondition(scan, table);
    if (condition) rowCount += await snapshot.$count(sql`${sql.identifier(table)}`, condition);
  }
  return rowCount;
}

/** Finds the tables with rows in one query, because most pulls return rows of few tables. */
async function listRemainingTables(snapshot: QueryExecutor, scan: Scan): Promise<ScannedTable[]> {
  const minVersionFields: Record<string, SQL> = {};
  for (const table of SCANNED_TABLES) {
    const condition = buildScanCondition(scan, table);
    if (!condition) continue;
    // Unlike exists, min is answered from the sync index instead of by a sequential scan. The
    // literal 0 lets a cached plan use that partial index.
    minVersionFields[table] = sql`(
      select min(sync_version) from ${sql.identifier(table)}
      where ${condition} and sync_version > 0)`;
  }

  // Planning takes far longer than execution, so the statement is prepared.
  const [minVersions] = await snapshot
    .select(minVersionFields)
    .from(stores)
    .where(eq(stores.id, scan.storeId))
    .prepare(`list_${scan.subset}_tables`)
    .execute();
  const firstTableIndex = scan.position ? SCANNED_TABLES.indexOf(scan.position.table) : 0;
  return SCANNED_TABLES.slice(firstTableIndex).filter((table) => minVersions?.[table]);
}

async function selectRows(
  snapshot: QueryExecutor,
  scan: Scan,
  table: ScannedTable,
  limit: number,
): Promise<{ id: string }[]> {
  const condition = buildScanCondition(scan, table);
  if (!condition) return [];

  const { position } = scan;
  const isNewestFirst = scan.subset === 'history';
  const direction = sql.raw(isNewestFirst ? 'desc' : 'asc');
  const operator = sql.raw(isNewestFirst ? '<' : '>');
  const positionCondition =
    position?.table === table
      ? sql`(sync_version, id) ${operator} (${position.syncVersion}, ${position.id})`
      : sql`true`;

  const { rows } = await snapshot.execute<{ id: string }>(sql`
    select ${table === 'deletions' ? DELETION_SELECT_LIST : buildSelectList(table)}
    from ${sql.identifier(table)}
    where ${condition} and ${positionCondition}
    order by sync_version ${direction}, id ${direction}
    limit ${limit}`);
  return rows;
}

/** Reads the last row's sync_version separately, because rows are sent exactly as selected. */
async function readLastPosition(
  snapshot: QueryExecutor,
  scan: Scan,
  tableRows: TableRows[],
): Promise<ScanPosition> {
  const table = tableRows.at(-1)?.table;
  const id = tableRows.at(-1)?.rows.at(-1)?.id;
  if (!table || !id) throw new Error('tableRows must contain at least one row');

  const { rows } = await snapshot.execute(sql`
    select sync_version from ${sql.identifier(table)}
    where ${buildOwnerCondition(scan, table)} and id = ${id}`);
  return { table, id, syncVersion: Number(rows[0]?.sync_version) };
}

/** Returns undefined if no row of `table` can belong to `scan`. */
function buildScanCondition(scan: Scan, table: ScannedTable): SQL | undefined {
  const rangeCondition = sql`${buildOwnerCondition(scan, table)}
    and sync_version > ${scan.afterVersion} and sync_version <= ${scan.maxVersion}`;
  if (scan.subset === 'all') return rangeCondition;
  if (table === 'deletions') return undefined;

  const isHistory = historyConditions[table]?.(scan);
  if (scan.subset === 'history') return isHistory && sql`${rangeCondition} and (${isHistory})`;
  return isHistory ? sql`${rangeCondition} and not (${isHistory})` : rangeCondition;
}

function buildOwnerCondition({ storeId }: Scan, table: ScannedTable): SQL {
  return table === 'deletions' ? sql`store_id = ${storeId}` : buildStoreCondition(table, storeId);
}
