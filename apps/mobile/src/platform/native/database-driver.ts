import { IOS_LIBRARY_PATH, openAsync, type DB } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import type { DatabaseDriver, SqlRow } from '../database-driver';

export const databaseDriver: DatabaseDriver = {
  async openDatabase(fileName) {
    const database = await openFile(fileName);
    return {
      async execute(sql, parameters) {
        const { rows } = await database.execute(sql, parameters);
        // The schema has no BLOB column, so every value is a SqlValue.
        return rows as SqlRow[];
      },
      close: () => database.closeAsync(),
    };
  },

  async deleteDatabase(fileName) {
    // op-sqlite deletes a file, with its WAL, only through a connection.
    const database = await openFile(fileName);
    database.delete();
  },
};

function openFile(fileName: string): Promise<DB> {
  if (Platform.OS === 'android') return openAsync({ name: fileName });
  // AppDelegate.swift excludes this directory from device backups.
  return openAsync({ name: fileName, location: `${IOS_LIBRARY_PATH}/Application Support` });
}
