import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createLibsqlDriver } from './libsql-driver';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'spineout-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

describe.each([
  ['in memory', () => createLibsqlDriver()],
  ['in a directory', () => createLibsqlDriver(mkdtempSync(path.join(rootDirectory, 'test-')))],
])('createLibsqlDriver %s', (_name, createDriver) => {
  async function openTestDatabase() {
    const driver = createDriver();
    const connection = await driver.openDatabase('test.db');
    await connection.execute('CREATE TABLE items (qty)');
    return { driver, connection };
  }

  it('binds an integer as INTEGER', async () => {
    const { connection } = await openTestDatabase();

    expect(await connection.execute('SELECT typeof(?) AS type', [3])).toEqual([
      { type: 'integer' },
    ]);
  });

  it('rebinds the parameters of a cached statement', async () => {
    const { connection } = await openTestDatabase();
    await connection.execute('SELECT ? AS value', ['first']);

    expect(await connection.execute('SELECT ? AS value', [null])).toEqual([{ value: null }]);
  });

  it('keeps only committed rows after close and reopen', async () => {
    const { driver, connection } = await openTestDatabase();
    await connection.execute('INSERT INTO items VALUES (?)', [1]);
    await connection.execute('BEGIN');
    await connection.execute('INSERT INTO items VALUES (?)', [2]);
    await connection.close();

    const reopenedConnection = await driver.openDatabase('test.db');

    expect(await reopenedConnection.execute('SELECT qty FROM items')).toEqual([{ qty: 1 }]);
  });

  it('opens an empty database after deleteDatabase', async () => {
    const { driver, connection } = await openTestDatabase();
    await connection.close();
    await driver.deleteDatabase('test.db');

    const reopenedConnection = await driver.openDatabase('test.db');

    expect(await reopenedConnection.execute('SELECT name FROM sqlite_master')).toEqual([]);
  });
});
