import { applyCount } from '@spineout/logic';
import {
  buildCountInsert,
  buildCountScan,
  buildCountStatusUpdate,
} from '@spineout/logic/dev/sample-counts';
import { screen } from '@testing-library/react-native';
import { createFakeServer, defineFakeRoute, MEMBER_IDS } from '../../dev/fake-server';
import {
  advanceTime,
  buildStockedProduct,
  pressButton,
  pressControl,
  renderApp,
} from '../support/render-app';

const HISTORY_NOTICE =
  'Older sales and counts are still downloading, so these figures are incomplete.';

/**
 * Starts the app with a first sync that omits `historyTables`. The next pull, which delivers them,
 * stays pending until `finishDownload` is called.
 */
async function renderAppWithPendingHistory(server, historyTables = ['stock_movements']) {
  let resolveDownload;
  const download = new Promise((resolve) => {
    resolveDownload = resolve;
  });
  server.overrideRoute(
    defineFakeRoute('get', '/sync', async ({ store, query }) => {
      const page = store.readPage(null, Infinity);
      if (query.has('since')) return download.then(() => page);

      for (const table of historyTables) delete page.changes[table];
      return { ...page, isCurrent: true, hasMore: true };
    }),
  );
  await renderApp({ server });
  return {
    async finishDownload() {
      resolveDownload();
      await advanceTime();
    },
  };
}

/** Stores a count in review in which 8 of Emma's 10 copies were scanned. */
async function createServerWithCount() {
  const emma = buildStockedProduct({ title: 'Emma', onHand: 10 });
  const insert = buildCountInsert({ name: 'Shelf count' });
  const countId = insert.payload.id;
  const server = createFakeServer();
  await server.store.applyMutations([
    ...emma.mutations,
    insert,
    buildCountScan(countId, emma.id, { increment: 8 }),
    buildCountStatusUpdate(countId, 'review'),
  ]);
  return { server, countId };
}

async function openScreen(tabName, buttonNames) {
  const { server } = await createServerWithCount();
  const app = await renderAppWithPendingHistory(server);
  await pressControl('tab', tabName);
  for (const name of buttonNames) await pressButton(name);
  return app;
}

async function openCountRecord() {
  const { server, countId } = await createServerWithCount();
  await server.store.runOperation(MEMBER_IDS.admin, (context) =>
    applyCount(context, countId, { zeroUncounted: false }),
  );
  const app = await renderAppWithPendingHistory(server, ['stock_movements', 'count_lines']);
  await pressControl('tab', 'Counts');
  await pressButton(/^Shelf count/);
  return app;
}

describe.each([
  ['Reports', 'Stock', ['Reports']],
  ['Product detail', 'Stock', [/^Emma/]],
  ['Reorder', 'Orders', ['New order or delivery', 'Reorder suggestions']],
  ['Count review', 'Counts', [/^Shelf count/]],
])('%s', (_screenName, tabName, buttonNames) => {
  it('shows a notice while history is downloading', async () => {
    await openScreen(tabName, buttonNames);

    expect(screen.getByText(HISTORY_NOTICE)).toBeOnTheScreen();
  });

  it('removes the notice once history has downloaded', async () => {
    const { finishDownload } = await openScreen(tabName, buttonNames);

    await finishDownload();

    expect(screen.queryByText(HISTORY_NOTICE)).toBeNull();
  });
});

it('shows an applied count as downloading until it has a line', async () => {
  await openCountRecord();

  expect(screen.getByText('This count is still downloading')).toBeOnTheScreen();
});

it("shows an applied count's lines once history has downloaded", async () => {
  const { finishDownload } = await openCountRecord();

  await finishDownload();

  expect(screen.getByText('Expected 10 · counted 8')).toBeOnTheScreen();
});
