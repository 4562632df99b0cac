import { buildProductInsert, buildStockLevelInsert } from '@spineout/logic/dev/sample-rows';
import { createApiClient } from '@/api/api-client';
import { openMemberDatabase } from '@/database/open-database';
import { selectRowById } from '@/database/row-reader';
import { readOutboxEntries, readOutboxSummary } from '@/sync/outbox';
import { createSyncEngine } from '@/sync/sync-engine';
import { createFakeServer, MEMBER_IDS } from '../../dev/fake-server';
import { createFakeSettingsStorage } from '../fakes/fake-storage';
import { createLibsqlDriver } from '../fakes/libsql-driver';

/** Opens a sync engine without a scheduler. Pass an earlier engine's storage to restart it. */
export async function openTestEngine({
  server,
  fetch = server.fetch,
  databaseDriver = createLibsqlDriver(),
  settingsStorage = createFakeSettingsStorage(),
}) {
  const memberId = MEMBER_IDS.admin;
  const api = createApiClient({ apiUrl: 'https://api.spineout.test', fetch }, { token: memberId });
  const database = await openMemberDatabase(databaseDriver, memberId);
  const engine = await createSyncEngine({
    database,
    api,
    settingsStorage,
    memberId,
    getDeviceTimeMs: () => Date.now(),
  });

  return {
    server,
    databaseDriver,
    settingsStorage,
    database,
    engine,
    execute: (...mutations) => engine.replica.executeMutations(mutations),
    readProduct: (productId) =>
      database.read((executor) => selectRowById(executor, 'products', productId)),
    readOutbox: () =>
      database.read((executor) =>
        readOutboxEntries(executor, ['pending', 'acknowledged', 'rejected']),
      ),
    readSummary: () => database.read(readOutboxSummary),
  };
}

/** Returns an engine on fake timers that has synced one product with onHand 10. */
export async function openSyncedEngine({ server = createFakeServer(), ...options } = {}) {
  const insert = buildProductInsert();
  const productId = insert.payload.id;
  await server.store.applyMutations([insert, buildStockLevelInsert(productId, 10)]);
  const testEngine = await openTestEngine({ server, ...options });
  await testEngine.engine.runCycle();
  server.requests.length = 0;
  return { ...testEngine, productId };
}

export function listPushedBatches(server) {
  return server.requests
    .filter((request) => request.path === '/sync/push')
    .map((request) => request.body.items);
}

export async function runCycleUntilTimeout(engine) {
  const cycle = engine.runCycle();
  await jest.advanceTimersByTimeAsync(15_000);
  return cycle;
}
