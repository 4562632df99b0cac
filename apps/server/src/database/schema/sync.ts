import type { EditConflict, ItemResult, TableName } from '@spineout/logic';
import { jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineStoreForeignKey, defineSyncKeys, isoTimestamp, syncedColumns } from './columns';
import { members } from './members';

export const editConflicts = pgTable(
  'edit_conflicts',
  {
    ...syncedColumns,
    kind: text().$type<EditConflict['kind']>().notNull(),
    tableName: text().notNull(),
    rowId: uuid().notNull(),
    field: text().notNull(),
    fieldValues: jsonb().$type<EditConflict['fieldValues']>().notNull(),
    memberId: uuid().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    ...defineSyncKeys('edit_conflicts', table),
    defineStoreForeignKey('edit_conflicts_member_fk', [table.storeId, table.memberId], members),
  ],
);

/** One record per deletion of a synced row. */
export const deletions = pgTable(
  'deletions',
  { ...syncedColumns, tableName: text().$type<TableName>().notNull(), rowId: uuid().notNull() },
  (table) => defineSyncKeys('deletions', table),
);

/** The result of every pushed outbox item, which makes a repeated push idempotent. */
export const pushResults = pgTable(
  'push_results',
  {
    storeId: uuid().notNull(),
    id: uuid().notNull(),
    status: text().$type<ItemResult['status']>().notNull(),
    errorCode: text(),
    errorMessage: text(),
  },
  (table) => [primaryKey({ name: 'push_results_pk', columns: [table.storeId, table.id] })],
);
