import { TABLE_NAMES } from '@spineout/logic';
import { openMemberDatabase } from '@/database/open-database';
import { getRowCodec } from '@/database/row-codec';
import { createLibsqlDriver } from '../../fakes/libsql-driver';

describe('openMemberDatabase', () => {
  it.each(TABLE_NAMES)('creates %s with one column per field and derived value', async (table) => {
    const database = await openMemberDatabase(createLibsqlDriver(), 'member');

    const columns = await database.read((executor) =>
      executor.execute(`PRAGMA table_info(${table})`),
    );

    expect(columns.map((column) => column.name).sort()).toEqual(
      [...getRowCodec(table).allColumns].sort(),
    );
  });

  it.each([
    ['synchronous', 'FULL', 2],
    ['temp_store', 'MEMORY', 2],
  ])('sets %s to %s', async (pragma, _valueName, expectedValue) => {
    const database = await openMemberDatabase(createLibsqlDriver(), 'member');

    const rows = await database.read((executor) => executor.execute(`PRAGMA ${pragma}`));

    expect(rows).toEqual([{ [pragma]: expectedValue }]);
  });

  it('refuses a database from a later app version', async () => {
    const driver = createLibsqlDriver();
    const database = await openMemberDatabase(driver, 'member');
    await database.write((transaction) => transaction.execute('PRAGMA user_version = 99'));
    await database.close();

    await expect(openMemberDatabase(driver, 'member')).rejects.toThrow('received 99');
  });
});
