import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { runTransaction } from '../../src/database/transaction';
import {
  applyItems,
  buildProductInsert,
  getOutcome,
  PASSWORD,
  startTestServer,
  startTestStore,
} from '../support';

it.each([
  ['malformed JSON', '400 invalid_request', 'application/json', '{"email":'],
  ['a JSON array', '400 invalid_request', 'application/json', '[]'],
  ['plain text', '400 invalid_request', 'text/plain', 'email'],
  ['an unknown charset', '400 invalid_request', 'application/json; charset=x', '{}'],
  ['more than 100 kB', '413 payload_too_large', 'application/json', `["${'x'.repeat(103_000)}"]`],
])('answers a body of %s with %s', async (_title, expected, contentType, body) => {
  const server = await startTestServer();

  const response = await server.client.post('/auth/login').type(contentType).send(body);

  expect(getOutcome(response)).toBe(expected);
});

it.each([
  ['/unknown', '404 not_found'],
  ['/lookup/isbn/%E0%A4%A', '400 invalid_request'],
])('answers %s with %s', async (path, expected) => {
  const server = await startTestServer();

  expect(getOutcome(await server.client.get(path))).toBe(expected);
});

it('logs the id that it returns in X-Request-Id', async () => {
  const server = await startTestServer();

  const response = await server.client.get('/health');

  expect(JSON.parse(server.logLines[0])).toMatchObject({
    requestId: response.headers['x-request-id'],
    method: 'GET',
    path: '/health',
    statusCode: 200,
  });
});

it('forbids a browser to render a response', async () => {
  const server = await startTestServer();

  expect((await server.client.get('/health')).headers).toMatchObject({
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'content-type': 'application/json; charset=utf-8',
    'x-content-type-options': 'nosniff',
  });
});

it.each([
  [1, undefined],
  [50, 'gzip'],
])('sends %i products with Content-Encoding %s', async (productCount, expectedEncoding) => {
  const { admin } = await startTestStore();
  await applyItems(
    admin,
    Array.from({ length: productCount }, () => buildProductInsert()),
  );

  const response = await admin.client.get('/sync').set('Accept-Encoding', 'gzip');

  expect(response.headers['content-encoding']).toBe(expectedEncoding);
});

it('logs no token or password', async () => {
  const { server, admin } = await startTestStore();

  expect(server.logLines.join()).not.toMatch(new RegExp(`${admin.token}|${PASSWORD}`));
});

it('keeps serving after a connection is dropped during a transaction', async () => {
  const server = await startTestServer();

  const transactionResult = runTransaction(server.database, (transaction) =>
    transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
  );

  await expect(transactionResult).rejects.toThrow();
  expect(getOutcome(await server.client.get('/health'))).toBe('200');
});
