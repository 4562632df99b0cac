import { expect, it } from 'vitest';
import { stores, users } from '../../src/database/schema';
import { buildRegistration, getOutcome, startTestServer, startTestStore } from '../support';

it('creates a store with a 30-day trial and its administrator', async () => {
  const { admin } = await startTestStore({
    email: 'owner@store.example',
    defaultTaxRate: '0.0800',
    timeZone: 'Asia/Tokyo',
  });

  const { body } = await admin.client.get('/me');

  expect(body).toEqual({
    member: {
      id: admin.id,
      storeId: admin.storeId,
      userId: admin.userId,
      role: 'admin',
      displayName: 'Member',
      active: true,
    },
    store: {
      id: admin.storeId,
      name: 'Test store',
      currency: 'USD',
      defaultTaxRate: '0.08',
      timeZone: 'Asia/Tokyo',
      subscriptionStatus: 'active',
      subscriptionEndsAt: '2030-03-31T12:00:00.000Z',
      graceEndsAt: '2030-04-14T12:00:00.000Z',
      purgeAt: null,
      salesSource: 'app',
      updatedAt: '2030-03-01T12:00:00.000Z',
    },
    email: 'owner@store.example',
    renewalInstructions: null,
    renewalUrl: null,
    serverTime: '2030-03-01T12:00:00.000Z',
  });
});

it('creates no store when email is taken in another letter case', async () => {
  const { server } = await startTestStore({ email: 'owner@store.example' });

  const response = await server.client
    .post('/auth/register')
    .send(buildRegistration({ email: 'Owner@Store.example' }));

  expect(getOutcome(response)).toBe('409 email_taken');
  expect(await server.database.$count(stores)).toBe(1);
});

it.each([
  ['storeName', ' '],
  ['storeName', 'a\0b'],
  ['currency', 'ABC'],
  ['defaultTaxRate', '10'],
  ['timeZone', 'Mars/Olympus'],
  ['email', 'owner'],
  ['password', '1234567'],
])('names %s when its value is %j', async (field, value) => {
  const server = await startTestServer();

  const response = await server.client
    .post('/auth/register')
    .send(buildRegistration({ [field]: value }));

  expect(getOutcome(response)).toBe('400 invalid_request');
  expect(response.body.error.message).toContain(`body.${field}:`);
});

it('stores the password as an Argon2id hash', async () => {
  const { server } = await startTestStore();

  const [user] = await server.database.select().from(users);

  expect(user.passwordHash).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
});
