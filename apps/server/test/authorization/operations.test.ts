import { describe, expect, it } from 'vitest';
import { getOutcome } from '../support';
import {
  findLeakedIds,
  operationCases,
  operations,
  readStoreData,
  startTwoStores,
} from './fixtures';

function sendRequest(client, operationId, request) {
  const { method, pathTemplate } = operations.find(
    (operation) => operation.operationId === operationId,
  );
  const call = client[method](request.path ?? pathTemplate);
  return request.file
    ? call.attach('file', Buffer.from(request.file), 'file.csv')
    : call.send(request.body);
}

it.each(operations)('cases/ has a case for $operationId', ({ operationId }) => {
  expect(operationCases.map((operationCase) => operationCase.operationId)).toContain(operationId);
});

describe.each(operationCases)('$operationId', (operationCase) => {
  const { operationId, prepareRequest = () => ({}), expected } = operationCase;

  it(`answers no token with ${expected.anonymous}`, async () => {
    const stores = await startTwoStores();

    const response = await sendRequest(
      stores.server.client,
      operationId,
      await prepareRequest(stores),
    );

    expect(getOutcome(response)).toBe(expected.anonymous);
  });

  it.each([
    ['admin', expected.admin],
    ['staff', expected.staff],
  ])('answers %s with %s', async (role, expectedOutcome) => {
    const stores = await startTwoStores();

    const response = await sendRequest(
      stores[role].client,
      operationId,
      await prepareRequest(stores),
    );

    expect(getOutcome(response)).toBe(expectedOutcome);
  });

  it(`answers an inactive store with ${expected.inactive}`, async () => {
    const stores = await startTwoStores();
    const { server, admin } = stores;
    const request = await prepareRequest(stores);
    await server.runCommand(`subscription set --store ${admin.storeId} --status inactive`);

    const response = await sendRequest(admin.client, operationId, request);

    expect(getOutcome(response)).toBe(expected.inactive);
  });

  it("neither reveals nor changes the store's data for another store", async () => {
    const stores = await startTwoStores();
    const request = await prepareRequest(stores);
    const storeData = await readStoreData(stores);

    const response = await sendRequest(stores.otherStore.client, operationId, request);

    expect(getOutcome(response)).toBe(expected.otherStore);
    expect(findLeakedIds(storeData, request, response.text ?? '')).toEqual([]);
    // A public operation is authorized by the secret in its body, not by the token.
    const isPublic = expected.anonymous !== '401 unauthenticated';
    if (!isPublic) expect(await readStoreData(stores)).toEqual(storeData);
  });
});
