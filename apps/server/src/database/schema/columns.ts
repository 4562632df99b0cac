import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import {
  bigint,
  customType,
  foreignKey,
  index,
  primaryKey,
  uuid,
  type AnyPgColumn,
  type ExtraConfigColumn,
  type ForeignKeyBuilder,
  type IndexBuilder,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';

export const TIMESTAMP_SQL_TYPE = 'timestamp with time zone';

/** A timestamp whose value in TypeScript is an ISO 8601 UTC string, as in the logic package. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => TIMESTAMP_SQL_TYPE,
  fromDriver: (value) => new Date(value).toISOString(),
});

/** The columns that every synced table starts with. */
export const syncedColumns = {
  storeId: uuid().notNull(),
  id: uuid().notNull(),
  /** The store's `latestSyncVersion` in the transaction that last wrote the row. */
  syncVersion: bigint({ mode: 'number' }).notNull(),
};

/**
 * Returns the primary key of a synced table and the index that pulls read.
 *
 * A new store has no planner statistics, so every index that contains store_id looks equally
 * selective, and a lookup by id may scan the whole store. Any further index must therefore be
 * partial, so that only its own queries can use it.
 */
export function defineSyncKeys(
  tableName: string,
  table: Record<keyof typeof syncedColumns, ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ name: `${tableName}_pk`, columns: [table.storeId, table.id] }),
    index(`${tableName}_sync_index`)
      .on(table.storeId, table.syncVersion, table.id)
      .where(sql`sync_version > 0`),
  ];
}

/** Indexes `column` within a store. It is partial for the reason given at `defineSyncKeys`. */
export function defineColumnIndex(
  name: string,
  [storeId, column]: [ExtraConfigColumn, ExtraConfigColumn],
): IndexBuilder {
  return index(name)
    .on(column, storeId)
    .where(sql.raw(`${toSnakeCase(column.name)} is not null`));
}

/** Returns a composite foreign key, so that a row can reference only a row of the same store. */
export function defineStoreForeignKey(
  name: string,
  columns: [storeId: AnyPgColumn, parentId: AnyPgColumn],
  parentTable: { storeId: AnyPgColumn; id: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({ name, columns, foreignColumns: [parentTable.storeId, parentTable.id] });
}

export function defineIndexedForeignKey(
  name: string,
  [storeId, parentId]: [ExtraConfigColumn, ExtraConfigColumn],
  parentTable: { storeId: AnyPgColumn; id: AnyPgColumn },
): PgTableExtraConfigValue[] {
  return [
    defineStoreForeignKey(`${name}_fk`, [storeId, parentId], parentTable),
    defineColumnIndex(`${name}_index`, [storeId, parentId]),
  ];
}
