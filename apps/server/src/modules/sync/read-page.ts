import type { QueryExecutor } from '../../database/connection';
import type { Cursor } from './cursor';
import { continueScan, countScanRows, type Scan, type TableRows } from './scan';

/** A repeatable-read transaction, and the store's latest version in it. */
export interface StoreSnapshot {
  transaction: QueryExecutor;
  storeId: string;
  latestVersion: number;
}

export interface Page {
  tableRows: TableRows[];
  cursor: Cursor;
  isCurrent: boolean;
  totalRowCount?: number;
}

/** Reads up to `limit` rows after `cursor`: changes first, then history. */
export async function readPage(
  snapshot: StoreSnapshot,
  cursor: Cursor,
  limit: number,
): Promise<Page> {
  const page: Page = { tableRows: [], cursor: { ...cursor }, isCurrent: false };

  // A row that changes between two pages leaves the unfinished scan's version range. A second scan,
  // up to this snapshot's version, returns it.
  while (page.cursor.version < snapshot.latestVersion && countPageRows(page) < limit) {
    await appendChanges(snapshot, page, limit - countPageRows(page));
  }
  page.isCurrent = page.cursor.version === snapshot.latestVersion;

  if (cursor.version === 0 && !cursor.changes) {
    page.totalRowCount = page.isCurrent
      ? countPageRows(page)
      : await countScanRows(snapshot.transaction, buildChangesScan(snapshot, cursor));
  }

  if (page.isCurrent) await appendHistory(snapshot, page, limit - countPageRows(page));
  return page;
}

function countPageRows(page: Page): number {
  return page.tableRows.reduce((rowCount, { rows }) => rowCount + rows.length, 0);
}

function buildChangesScan({ storeId, latestVersion }: StoreSnapshot, cursor: Cursor): Scan {
  return {
    storeId,
    subset: cursor.version === 0 ? 'current' : 'all',
    afterVersion: cursor.version,
    maxVersion: cursor.changes?.maxVersion ?? latestVersion,
    position: cursor.changes?.position,
  };
}

async function appendChanges(snapshot: StoreSnapshot, page: Page, limit: number): Promise<void> {
  const { cursor } = page;
  const scan = buildChangesScan(snapshot, cursor);
  const { maxVersion } = scan;
  const { tableRows, position } = await continueScan(snapshot.transaction, scan, limit);

  page.tableRows.push(...tableRows);
  cursor.changes = position && { maxVersion, position };
  if (position) return;

  cursor.version = maxVersion;
  if (scan.subset === 'current') cursor.history = { maxVersion, isStarted: false };
}

async function appendHistory(
  { transaction, storeId }: StoreSnapshot,
  page: Page,
  limit: number,
): Promise<void> {
  const { cursor } = page;
  const { history } = cursor;
  if (!history) return;
  const scan: Scan = { ...history, storeId, subset: 'history', afterVersion: 0 };

  if (!history.isStarted) {
    // The page that makes the app usable carries no history. It only reports whether any exists.
    const { tableRows } = await continueScan(transaction, scan, 1);
    cursor.history = tableRows.length > 0 ? { ...history, isStarted: true } : undefined;
  } else if (limit > 0) {
    const { tableRows, position } = await continueScan(transaction, scan, limit);
    page.tableRows.push(...tableRows);
    cursor.history = position && { ...history, position };
  }
}
