import { MutationError } from '@spineout/logic';
import { sql } from 'drizzle-orm';
import express from 'express';
import { expect, it } from 'vitest';
import { createErrorHandler } from '../../src/http/error-handler';
import { createRequestLogger } from '../../src/http/request-logger';
import { definePublicRoute, downloadSchema } from '../../src/http/route';
import { createRouter } from '../../src/http/router';
import { getOutcome, startTestServer } from '../support';

function startServerWithRoute(definition) {
  const route = definePublicRoute({ method: 'get', path: '/', ...definition });
  return startTestServer({
    createHandler: (dependencies) =>
      express().use(
        createRequestLogger(dependencies.logger),
        createRouter(dependencies, [route]),
        createErrorHandler(dependencies.logger),
      ),
  });
}

it.each([
  ['forbidden', '403 forbidden'],
  ['not_found', '404 not_found'],
  ['duplicate_code', '409 duplicate_code'],
])('maps MutationError %s to %s', async (code, expected) => {
  const server = await startServerWithRoute({
    handle: () => Promise.reject(new MutationError(code, 'refused')),
  });

  expect(getOutcome(await server.client.get('/'))).toBe(expected);
});

it('omits the cause of an unexpected error from the response', async () => {
  const server = await startServerWithRoute({ handle: () => Promise.reject(new Error('cause')) });

  const { body } = await server.client.get('/').expect(500);

  expect(body).toEqual({ error: { code: 'internal_error', message: 'unexpected server error' } });
});

it('logs an unexpected error with the id in X-Request-Id', async () => {
  const server = await startServerWithRoute({ handle: () => Promise.reject(new Error('cause')) });

  const { headers } = await server.client.get('/');

  expect(JSON.parse(server.logLines[0])).toMatchObject({
    requestId: headers['x-request-id'],
    error: { message: 'cause' },
  });
});

it('logs a failed query without its parameters', async () => {
  const server = await startServerWithRoute({
    handle: ({ database }) => database.execute(sql`select ${'customer-contact'}::text, 1 / 0`),
  });

  await server.client.get('/');

  expect(server.logLines.join()).toContain('division by zero');
  expect(server.logLines.join()).not.toContain('customer-contact');
});

it('sends a download as an attachment', async () => {
  const server = await startServerWithRoute({
    response: downloadSchema,
    downloadContentType: 'text/csv',
    handle: async () => ({ fileName: 'stock list.csv', content: Buffer.from('code,title') }),
  });

  expect(await server.client.get('/')).toMatchObject({
    text: 'code,title',
    headers: {
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': 'attachment; filename="stock list.csv"',
    },
  });
});
