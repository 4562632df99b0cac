import { TABLE_NAMES } from '@spineout/logic';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { getTableName } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/pg-core';
import { expect, it } from 'vitest';
import * as schema from '../../src/database/schema';

it('migrations match the schema (run npm run migration:generate)', async () => {
  const snapshots = import.meta.glob('../../migrations/meta/*_snapshot.json', {
    eager: true,
    import: 'default',
  });
  const currentSnapshot = generateDrizzleJson(schema, undefined, undefined, 'snake_case');

  expect(await generateMigration(Object.values(snapshots).at(-1), currentSnapshot)).toEqual([]);
});

// The row writer and the purge rely on this order.
it.each(TABLE_NAMES)('%s references no table that follows it in tableSchemas', (tableName) => {
  const table = Object.values(schema).find((candidate) => getTableName(candidate) === tableName);
  const laterTableNames = TABLE_NAMES.slice(TABLE_NAMES.indexOf(tableName) + 1);

  const referencedNames = getTableConfig(table).foreignKeys.map((key) =>
    getTableName(key.reference().foreignTable),
  );

  expect(referencedNames.filter((name) => laterTableNames.includes(name))).toEqual([]);
});
