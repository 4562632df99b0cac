import { expect, it } from 'vitest';
import { catalogBooks } from '../../src/database/schema';
import { createProduct, getOutcome, registerTestStore, startTestStore } from '../support';

it.each(['9780306406157', '0-306-40615-2'])('returns the catalog record for %s', async (isbn) => {
  const { server, admin } = await startTestStore();
  await server.database
    .insert(catalogBooks)
    .values({ isbn: '9780306406157', title: 'Emma', author: 'Jane Austen' });

  const { body } = await admin.client.get(`/lookup/isbn/${isbn}`);

  expect(body).toEqual({
    isbn: '9780306406157',
    title: 'Emma',
    author: 'Jane Austen',
    publisher: null,
    category: null,
  });
});

it("answers 404 for an ISBN that only another store's product has", async () => {
  const { server, admin } = await startTestStore();
  await createProduct(await registerTestStore(server), { code: '9780306406157' });

  expect(getOutcome(await admin.client.get('/lookup/isbn/9780306406157'))).toBe('404 not_found');
});

it('answers 400 for an invalid check digit', async () => {
  const { admin } = await startTestStore();

  const response = await admin.client.get('/lookup/isbn/9780000000001');

  expect(getOutcome(response)).toBe('400 invalid_request');
});
