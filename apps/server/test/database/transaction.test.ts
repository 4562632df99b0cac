import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { runTransaction } from '../../src/database/transaction';
import { startTestServer } from '../support';

it('releases a connection that is lost before begin', async () => {
  const { database } = await startTestServer();
  const pool = database.$client;
  pool.once('acquire', (client) => client.connection.stream.destroy());

  await expect(runTransaction(database, async () => {})).rejects.toThrow();

  expect(pool.totalCount - pool.idleCount).toBe(0);
});

it('rolls back a nested call with the outer transaction', async () => {
  const { database } = await startTestServer();

  const result = runTransaction(database, async (transaction) => {
    await runTransaction(transaction, (nested) => nested.execute(sql`create table nested_rows ()`));
    throw new Error('forced failure');
  });

  await expect(result).rejects.toThrow('forced failure');
  const { rows } = await database.execute(sql`select to_regclass('nested_rows') as name`);
  expect(rows).toEqual([{ name: null }]);
});
