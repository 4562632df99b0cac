import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Row, TableName } from '@spineout/logic';
import { onTestFinished } from 'vitest';
import { createDatabaseIfMissing, dropDatabase } from '../../apps/server/dev/databases';
import { createApp } from '../../apps/server/src/app';
import { runCommandLine } from '../../apps/server/src/cli/command-line';
import { parseConfig } from '../../apps/server/src/config';
import { connectDatabase } from '../../apps/server/src/database/connection';
import { migrateDatabase } from '../../apps/server/src/database/migrate';
import { createRowReader } from '../../apps/server/src/database/row-reader';
import { createLogger } from '../../apps/server/src/logger';
import { createCatalogBookLookup } from '../../apps/server/src/modules/catalog/book-lookup';
import { generateTestDatabaseUrl } from '../../apps/server/test/support/global-setup';
import { registerStore } from './accounts';

const DEFAULT_START_TIME_MS = Date.parse('2030-03-01T00:00:00.000Z');

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** Starts two server instances on one temporary database with one store, until the test ends. */
export async function startBackend(startTimeMs = DEFAULT_START_TIME_MS) {
  const environment = { DATABASE_URL: generateTestDatabaseUrl(), TRIAL_DAYS: '36500' };
  const config = parseConfig(environment);
  const logger = createLogger('error');
  const clock = {
    timeMs: startTimeMs,
    getTimestamp: (): string => new Date(clock.timeMs).toISOString(),
  };

  async function openPool() {
    const database = await connectDatabase(config, logger);
    onTestFinished(() => database.$client.end());
    return database;
  }

  async function startInstance() {
    const database = await openPool();
    const bookLookup = createCatalogBookLookup(database);
    return startHttpServer(createApp({ database, clock, bookLookup, logger, config }));
  }

  await createDatabaseIfMissing(config.databaseUrl);
  onTestFinished(() => dropDatabase(config.databaseUrl));
  const database = await openPool();
  await migrateDatabase(database);
  const serverUrls = [await startInstance(), await startInstance()] as const;
  const owner = await registerStore(serverUrls[0]);
  const rowReader = createRowReader(database, owner.storeId);

  return {
    clock,
    serverUrls,
    owner,
    databaseUrl: config.databaseUrl,
    /** A pool that neither server instance uses. */
    pool: database.$client,

    /** `clauses` is the SQL that follows `FROM <table>`. */
    async selectRows<Table extends TableName>(
      table: Table,
      clauses = '',
      parameters: string[] = [],
    ): Promise<Row<Table>[]> {
      const { rows } = await database.$client.query<{ id: string }>(
        `SELECT id FROM ${table} ${clauses}`,
        parameters,
      );
      const ids = rows.map((row) => row.id);
      return rowReader.readRows(table, 'id', ids);
    },

    runCommand(commandLine: string): Promise<void> {
      const output = { log: () => {}, table: () => {} };
      return runCommandLine(commandLine.split(' '), { environment, clock, output });
    },
  };
}

/** Listens on a free loopback port until the test ends, and returns the URL. */
export async function startHttpServer(listener: RequestListener): Promise<string> {
  // Without an idle timeout, the server never closes a connection that a client is about to reuse.
  const server = createServer({ keepAliveTimeout: 0 }, listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
