import { idSchema, TABLE_NAMES } from '@spineout/logic';
import { z } from 'zod';
import { ApiError } from '../../http/api-error';

/** Deletions come first, so that a row that was deleted and inserted again ends up present. */
export const SCANNED_TABLES = ['deletions' as const, ...TABLE_NAMES];
export type ScannedTable = (typeof SCANNED_TABLES)[number];

const versionSchema = z.int().min(0);

/** The last row that a scan returned. */
const positionSchema = z.object({
  table: z.enum(SCANNED_TABLES),
  syncVersion: versionSchema,
  id: idSchema,
});
export type ScanPosition = z.output<typeof positionSchema>;

/** An unfinished scan of the rows up to `maxVersion`. */
const scanStateSchema = z.object({
  maxVersion: versionSchema,
  position: positionSchema.optional(),
});

export const cursorSchema = z.object({
  epoch: idSchema,
  /** The client has every change up to this version, except `history`. 0 in a first sync. */
  version: versionSchema,
  changes: scanStateSchema.optional(),
  /** `isStarted` becomes true on the page that makes a first sync current. */
  history: scanStateSchema.extend({ isStarted: z.boolean() }).optional(),
});
export type Cursor = z.output<typeof cursorSchema>;

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(encodedCursor: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(encodedCursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_request', 'query.since: must be a cursor returned by GET /sync');
  }
}

/** A cursor is ahead of its store only after the database was restored from a backup. */
export function requireUnexpiredCursor(
  cursor: Cursor,
  store: { epoch: string; latestVersion: number },
): void {
  const cursorVersion = Math.max(cursor.version, cursor.changes?.maxVersion ?? 0);
  if (cursor.epoch !== store.epoch || cursorVersion > store.latestVersion) {
    throw new ApiError('cursor_expired', 'query.since is no longer valid; sync without a cursor');
  }
}
