import { openAsync } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import { databaseDriver } from '@/platform/native/database-driver';

jest.mock('@op-engineering/op-sqlite', () => ({
  IOS_LIBRARY_PATH: '/Library',
  openAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

function mockDatabase() {
  const database = {
    execute: jest.fn().mockResolvedValue({ rows: [{ qty: 3 }], rowsAffected: 0 }),
    closeAsync: jest.fn(),
    delete: jest.fn(),
  };
  (openAsync as jest.Mock).mockResolvedValue(database);
  return database;
}

it.each([
  ['ios', { name: 'member.db', location: '/Library/Application Support' }],
  ['android', { name: 'member.db' }],
] as const)(
  'opens the file in a directory that %s does not back up',
  async (platform, expectedOptions) => {
    jest.replaceProperty(Platform, 'OS', platform);
    mockDatabase();

    await databaseDriver.openDatabase('member.db');

    expect(openAsync).toHaveBeenLastCalledWith(expectedOptions);
  },
);

it('passes the statement and its parameters to op-sqlite', async () => {
  const database = mockDatabase();
  const connection = await databaseDriver.openDatabase('member.db');

  await connection.execute('SELECT ? AS qty', [3]);

  expect(database.execute).toHaveBeenCalledWith('SELECT ? AS qty', [3]);
});

it('returns the result rows', async () => {
  mockDatabase();
  const connection = await databaseDriver.openDatabase('member.db');

  expect(await connection.execute('SELECT 3 AS qty')).toEqual([{ qty: 3 }]);
});

it('closes the connection', async () => {
  const database = mockDatabase();
  const connection = await databaseDriver.openDatabase('member.db');

  await connection.close();

  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});

it('deletes the file', async () => {
  const database = mockDatabase();

  await databaseDriver.deleteDatabase('member.db');

  expect(database.delete).toHaveBeenCalledTimes(1);
});
