import { expect, it } from 'vitest';
import { z } from 'zod';
import { rateLimits } from '../../src/database/schema';
import { cursorSchema, decodeCursor, encodeCursor } from '../../src/modules/sync/cursor';
import { operationCases, operations, startTwoStores } from '../authorization/fixtures';
import { pullPage, startTestStore } from '../support';
import { generateVariants, MALFORMED_TEXTS } from './generate-variants';

const UNPARSABLE_BODIES = [
  ['application/json', '{"items":['],
  ['application/json', '['.repeat(20_000) + ']'.repeat(20_000)],
  ['application/json; charset=unknown', '{}'],
  ['text/html', '<html></html>'],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ntruncated',
  ],
];

/** Returns one function per malformed request. Each sends its request with a supertest client. */
function generateRequests({ method, pathTemplate, parameters = [], requestBody }, validRequest) {
  const { path = pathTemplate, body, file } = validRequest;
  const requests = parameters.flatMap((parameter) =>
    MALFORMED_TEXTS.map(
      (text) => (client) =>
        parameter.in === 'path'
          ? client[method](
              pathTemplate.replace(`{${parameter.name}}`, encodeURIComponent(text)),
            ).send(body)
          : client[method](path)
              .query({ [parameter.name]: text })
              .send(body),
    ),
  );
  if (!requestBody) return requests;

  for (const [contentType, text] of UNPARSABLE_BODIES) {
    requests.push((client) => client[method](path).type(contentType).send(text));
  }
  const [{ schema }] = Object.values(requestBody.content);
  for (const variant of generateVariants(body, file ? schema.properties.options : schema)) {
    const json = JSON.stringify(variant) ?? '';
    requests.push((client) =>
      file
        ? client[method](path).field('options', json).attach('file', Buffer.from(file), 'file.csv')
        : client[method](path).type('json').send(json),
    );
  }
  return requests;
}

async function listServerErrors({ server, admin }, requests) {
  const serverErrors = [];
  for (const sendRequest of requests) {
    let response = await sendRequest(admin.client);
    if (response.status === 429) {
      await server.database.delete(rateLimits);
      response = await sendRequest(admin.client);
    }
    if (response.status >= 500) serverErrors.push(server.logLines.slice(-2));
  }
  return serverErrors;
}

it.each(operations.filter(({ parameters, requestBody }) => parameters || requestBody))(
  'answers no malformed $operationId request with a 5xx',
  async (operation) => {
    const stores = await startTwoStores();
    const { prepareRequest = () => ({}) } = operationCases.find(
      ({ operationId }) => operationId === operation.operationId,
    );
    const requests = generateRequests(operation, await prepareRequest(stores));

    expect(await listServerErrors(stores, requests)).toEqual([]);
  },
);

it('answers no malformed cursor with a 5xx', async () => {
  const store = await startTestStore();
  const validCursor = decodeCursor((await pullPage(store.admin, { limit: 1 })).cursor);
  const requests = generateVariants(validCursor, z.toJSONSchema(cursorSchema)).map(
    (cursor = null) =>
      (client) =>
        client.get('/sync').query({ since: encodeCursor(cursor) }),
  );

  expect(await listServerErrors(store, requests)).toEqual([]);
});
