import { LocalDatabase } from '@/database/local-database';
import { createLibsqlDriver } from '../../fakes/libsql-driver';

async function openDatabase() {
  const connection = await createLibsqlDriver().openDatabase('test.sqlite');
  await connection.execute('CREATE TABLE products (id INTEGER PRIMARY KEY)');
  const database = new LocalDatabase(connection, 'database-id');
  const notifications = [];
  database.subscribe((changedTables) => notifications.push([...changedTables]));
  return { database, notifications };
}

async function insertProduct(transaction) {
  await transaction.execute('INSERT INTO products DEFAULT VALUES');
  transaction.markChanged('products');
}

async function insertProductAndFail(transaction) {
  await insertProduct(transaction);
  throw new Error('forced failure');
}

async function countProducts(executor) {
  return (await executor.execute('SELECT id FROM products')).length;
}

describe('LocalDatabase', () => {
  it('notifies once per 20 queued writes and after the last', async () => {
    const { database, notifications } = await openDatabase();

    await Promise.all(Array.from({ length: 45 }, () => database.write(insertProduct)));

    expect(notifications).toEqual([['products'], ['products'], ['products']]);
  });

  it('notifies of a commit when the next queued write fails', async () => {
    const { database, notifications } = await openDatabase();

    await Promise.allSettled([database.write(insertProduct), database.write(insertProductAndFail)]);

    expect(notifications).toEqual([['products']]);
  });

  it('does not notify of a write that is rolled back', async () => {
    const { database, notifications } = await openDatabase();

    await Promise.allSettled([database.write(insertProductAndFail)]);

    expect(notifications).toEqual([]);
  });

  it('runs a priority read after the current write and before the queued ones', async () => {
    const { database } = await openDatabase();
    const writes = [database.write(insertProduct), database.write(insertProduct)];

    const [rowCount] = await Promise.all([database.readWithPriority(countProducts), ...writes]);

    expect(rowCount).toBe(1);
  });

  it('starts no write while a read is running', async () => {
    const { database } = await openDatabase();
    const read = database.read(async (executor) => {
      for (let index = 0; index < 20; index++) await countProducts(executor);
      return countProducts(executor);
    });

    const [rowCount] = await Promise.all([read, database.write(insertProduct)]);

    expect(rowCount).toBe(0);
  });
});
