import { TABLE_NAMES } from '@spineout/logic';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { runStoreTransaction } from '../../src/database/store-transaction';
import { createProduct, startTestStore } from '../support';

// A connection caches the plan of a foreign key check, and keeps it while the table grows.
it('plans an index scan for the key of a table that has one row', async () => {
  const { server, admin } = await startTestStore();
  const product = await createProduct(admin);
  await server.database.execute(sql`analyze products`);

  const { rows } = await runStoreTransaction(server.database, admin.storeId, ({ transaction }) =>
    transaction.execute(
      sql`explain select 1 from products where store_id = ${admin.storeId} and id = ${product.id}`,
    ),
  );

  expect(rows[0]['QUERY PLAN']).toMatch(/^Index/);
});

it('has no index on store_id that could replace a primary key in a plan', async () => {
  const { server } = await startTestStore();

  const { rows } = await server.database.execute(sql`
    select indexname from pg_indexes
    where tablename in ${TABLE_NAMES} and indexdef like '%store_id%'
      and indexdef not like '%WHERE%' and indexname <> tablename || '_pk'`);

  expect(rows).toEqual([]);
});
