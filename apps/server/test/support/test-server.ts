import { once } from 'node:events';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createApp } from '../../src/app';
import { runCommandLine } from '../../src/cli/command-line';
import { addDays } from '../../src/clock';
import { parseConfig } from '../../src/config';
import { createLogger } from '../../src/logger';
import { createCatalogBookLookup } from '../../src/modules/catalog/book-lookup';
import { resetTestDatabase, testDatabaseUrl } from './test-database';

export const START_TIME = '2030-03-01T12:00:00.000Z';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the app on an empty database, with its clock at `START_TIME`, until the test ends. */
export async function startTestServer({ variables = {}, createHandler = createApp } = {}) {
  const environment = { DATABASE_URL: testDatabaseUrl, ...variables };
  const database = await resetTestDatabase();
  const clock = createFakeClock();
  const logLines: string[] = [];
  const dependencies = {
    database,
    clock,
    bookLookup: createCatalogBookLookup(database),
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    config: parseConfig(environment),
  };

  const httpServer = createHandler(dependencies).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(() => void httpServer.close());

  return {
    ...dependencies,
    logLines,
    /** A supertest client without a token. */
    client: supertest(httpServer),
    createClient: (token: string) => supertest.agent(httpServer).auth(token, { type: 'bearer' }),

    /** Runs an operator command and returns the values that it printed. */
    async runCommand(commandLine: string) {
      const printedValues: unknown[] = [];
      const printValue = (value: unknown) => printedValues.push(value);
      const output = { log: printValue, table: printValue };
      await runCommandLine(commandLine.split(' '), { environment, clock, output });
      return printedValues;
    },
  };
}

/** Returns the status and any error code of a response: `204` or `403 forbidden`. */
export function getOutcome({ status, body }) {
  return body.error ? `${status} ${body.error.code}` : String(status);
}

function createFakeClock() {
  let timestamp = START_TIME;
  return {
    getTimestamp: () => timestamp,
    advanceSeconds(secondCount: number) {
      timestamp = new Date(Date.parse(timestamp) + secondCount * 1000).toISOString();
    },
    advanceDays(dayCount: number) {
      timestamp = addDays(timestamp, dayCount);
    },
  };
}
