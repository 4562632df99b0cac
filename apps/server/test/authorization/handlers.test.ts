import { mutationHandlers } from '@spineout/logic';
import { describe, expect, it } from 'vitest';
import { buildItem, pullPages, pushItems } from '../support';
import { findLeakedIds, handlerCases, readStoreData, startTwoStores } from './fixtures';

function formatHandlerName({ table, op }) {
  return `${table} ${op}`;
}

const titledCases = handlerCases.map((handlerCase) => [
  `${formatHandlerName(handlerCase)} ${handlerCase.variant ?? ''}`.trim(),
  handlerCase,
]);

it.each(mutationHandlers.map(formatHandlerName))('cases/ has a case for %s', (handlerName) => {
  expect(handlerCases.map(formatHandlerName)).toContain(handlerName);
});

describe.each(titledCases)('%s', (_title, { table, op, preparePayload, expected }) => {
  it.each([
    ['admin', expected.admin],
    ['staff', expected.staff],
  ])('answers %s with %s', async (role, expectedOutcome) => {
    const stores = await startTwoStores();
    const item = buildItem(table, op, await preparePayload(stores));

    const [result] = await pushItems(stores[role], [item]);

    expect(result.errorCode ?? result.status).toBe(expectedOutcome);
  });

  it("neither reveals nor changes the store's data for another store", async () => {
    const stores = await startTwoStores();
    const item = buildItem(table, op, await preparePayload(stores));
    const storeData = await readStoreData(stores);

    const [result] = await pushItems(stores.otherStore, [item]);

    const visibleText = JSON.stringify([result, await pullPages(stores.otherStore)]);
    expect(result.errorCode ?? result.status).toBe(expected.otherStore);
    expect(findLeakedIds(storeData, item, visibleText)).toEqual([]);
    expect(await readStoreData(stores)).toEqual(storeData);
  });
});
