import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Row, TableName } from '@spineout/logic';
import { onTestFinished } from 'vitest';
import type { ApiClient } from '@/api/api-client';
import { openMemberDatabase } from '@/database/open-database';
import { selectRows } from '@/database/row-reader';
import type { SqlValue } from '@/platform/database-driver';
import { readOutboxEntries, type OutboxEntry, type OutboxState } from '@/sync/outbox';
import { createSyncEngine } from '@/sync/sync-engine';
import type { Account } from './accounts';
import { FaultyStorage } from './faulty-storage';

interface PhoneOptions {
  account: Account;
  createApi: (token: string) => ApiClient;
  getDeviceTimeMs: () => number;
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;

/** Opens the app's database and sync engine on a temporary SQLite file, until the test ends. */
export async function startPhone({ account, createApi, getDeviceTimeMs }: PhoneOptions) {
  const directory = await mkdtemp(path.join(tmpdir(), 'spineout-phone-'));
  const storage = new FaultyStorage(directory);

  async function openDataLayer({ memberId, token }: Account) {
    const database = await openMemberDatabase(storage.databaseDriver, memberId);
    const syncEngine = await createSyncEngine({
      database,
      api: createApi(token),
      settingsStorage: storage.settingsStorage,
      memberId,
      getDeviceTimeMs,
    });
    return { database, syncEngine };
  }

  const phone = {
    account,
    storage,
    ...(await openDataLayer(account)),

    /** Drops everything that the app holds in memory, including an open transaction. */
    async restartApp(): Promise<void> {
      await phone.database.close();
      Object.assign(phone, await openDataLayer(phone.account));
    },

    /** `clauses` is the SQL that follows `FROM <table>`. */
    selectRows<Table extends TableName>(
      table: Table,
      clauses?: string,
      parameters?: SqlValue[],
    ): Promise<Row<Table>[]> {
      return phone.database.read((executor) => selectRows(executor, table, clauses, parameters));
    },

    readOutbox(
      states: OutboxState[] = ['pending', 'acknowledged', 'rejected'],
    ): Promise<OutboxEntry[]> {
      return phone.database.read((executor) => readOutboxEntries(executor, states));
    },
  };

  onTestFinished(async () => {
    await phone.database.close();
    await rm(directory, { recursive: true });
  });
  return phone;
}
