import type { QueryExecutor } from '../../database/connection';
import { runPreparedQuery, runQuery } from '../../database/query';
import { syncedTables } from '../../database/synced-tables';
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

const scannedTables = {
  ...syncedTables,
  deletions: {
    storeIdSqlName: 'store_id',
    selectList: 'id, table_name as "tableName", row_id as "rowId"',
  },
};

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
  const rowCounts = await selectValuePerTable(snapshot, scan, 'count(*)');
  return SCANNED_TABLES.reduce((sum, table) => sum + Number(rowCounts[table]), 0);
}

/** Finds the tables with rows in the version range, because most pulls concern few tables. */
async function listRemainingTables(snapshot: QueryExecutor, scan: Scan): Promise<ScannedTable[]> {
  // Without the subset's condition, this reads one entry of each sync index.
  const minVersions = await selectValuePerTable(
    snapshot,
    { ...scan, subset: 'all' },
    'sync_version',
    'order by sync_version limit 1',
  );
  const firstTableIndex = scan.position ? SCANNED_TABLES.indexOf(scan.position.table) : 0;
  return SCANNED_TABLES.slice(firstTableIndex).filter((table) => minVersions[table]);
}

/** Selects `expression` from each table's rows in `scan`. Each result must have at most one row. */
async function selectValuePerTable(
  snapshot: QueryExecutor,
  scan: Scan,
  expression: string,
  finalClauses = '',
): Promise<Record<string, string | null>> {
  const subqueries = SCANNED_TABLES.map(
    (table) => `(select ${expression} from ${table}
                 where ${buildScanCondition(scan, table)} ${finalClauses}) as ${table}`,
  );
  const [valuesByTable = {}] = await runPreparedQuery<Record<string, string | null>>(
    snapshot,
    `select ${subqueries.join(', ')}`,
    listScanParameters(scan),
  );
  return valuesByTable;
}

function selectRows(
  snapshot: QueryExecutor,
  scan: Scan,
  table: ScannedTable,
  limit: number,
): Promise<{ id: string }[]> {
  const isNewestFirst = scan.subset === 'history';
  const direction = isNewestFirst ? 'desc' : 'asc';
  const conditions = [buildScanCondition(scan, table)];
  const parameters = [...listScanParameters(scan), limit];
  if (scan.position?.table === table) {
    conditions.push(`(sync_version, id) ${isNewestFirst ? '<' : '>'} ($5, $6)`);
    parameters.push(scan.position.syncVersion, scan.position.id);
  }
  return runQuery(
    snapshot,
    `select ${scannedTables[table].selectList} from ${table} where ${conditions.join(' and ')}
     order by sync_version ${direction}, id ${direction} limit $4`,
    parameters,
  );
}

/** Reads the last row's sync_version separately, because rows are sent exactly as selected. */
async function readLastPosition(
  snapshot: QueryExecutor,
  { storeId }: Scan,
  tableRows: TableRows[],
): Promise<ScanPosition> {
  const table = tableRows.at(-1)?.table;
  const id = tableRows.at(-1)?.rows.at(-1)?.id;
  if (!table || !id) throw new Error('tableRows must contain at least one row');

  const [row] = await runQuery<{ syncVersion: string }>(
    snapshot,
    `select sync_version as "syncVersion" from ${table}
     where ${scannedTables[table].storeIdSqlName} = $1 and id = $2`,
    [storeId, id],
  );
  return { table, id, syncVersion: Number(row?.syncVersion) };
}

/** Returns the values of $1 to $3 in a scan condition. */
function listScanParameters({ storeId, afterVersion, maxVersion }: Scan): unknown[] {
  return [storeId, afterVersion, maxVersion];
}

function buildScanCondition({ subset }: Scan, table: ScannedTable): string {
  // The literal 0 lets a cached plan use the partial sync index.
  const isInRange = `${scannedTables[table].storeIdSqlName} = $1
    and sync_version > 0 and sync_version > $2 and sync_version <= $3`;
  if (subset === 'all') return isInRange;
  // PostgreSQL rejects a statement that leaves a parameter unused.
  if (table === 'deletions') return `${isInRange} and false`;

  const isHistory = historyConditions[table] ?? 'false';
  return subset === 'history'
    ? `${isInRange} and (${isHistory})`
    : `${isInRange} and not (${isHistory})`;
}
