import { expect, it } from 'vitest';
import { sessions } from '../../src/database/schema';
import { getOutcome, loadMember, PASSWORD, signIn, startTestStore } from '../support';

it('ignores letter case and outer spaces in email', async () => {
  const { server, admin } = await startTestStore({ email: 'owner@store.example' });

  const { body } = await signIn(server, ' OWNER@store.example ');

  expect((await loadMember(server, body.token)).id).toBe(admin.id);
});

it('accepts a password in another Unicode normalization form', async () => {
  const { server, admin } = await startTestStore({ password: 'caf\u00e9-password' });

  expect(getOutcome(await signIn(server, admin.email, 'cafe\u0301-password'))).toBe('200');
});

it.each([
  ['a wrong password', 'owner@store.example', 'wrong-password'],
  ['an unknown email', 'unknown@store.example', PASSWORD],
])('answers invalid_credentials for %s', async (_title, email, password) => {
  const { server } = await startTestStore({ email: 'owner@store.example' });

  expect(getOutcome(await signIn(server, email, password))).toBe('401 invalid_credentials');
});

it('ends the current session on logout', async () => {
  const { admin } = await startTestStore();

  await admin.client.post('/auth/logout');

  expect(getOutcome(await admin.client.get('/me'))).toBe('401 unauthenticated');
});

it('keeps the other sessions on logout', async () => {
  const { server, admin } = await startTestStore();
  const { body } = await signIn(server, admin.email);

  await admin.client.post('/auth/logout');

  expect(getOutcome(await server.createClient(body.token).get('/me'))).toBe('200');
});

it('expires a session after 90 days without a request', async () => {
  const { server, admin } = await startTestStore();

  server.clock.advanceDays(90);

  expect(getOutcome(await admin.client.get('/me'))).toBe('401 unauthenticated');
});

it('extends a session that is in use', async () => {
  const { server, admin } = await startTestStore();
  server.clock.advanceDays(60);
  await admin.client.get('/me');

  server.clock.advanceDays(60);

  expect(getOutcome(await admin.client.get('/me'))).toBe('200');
});

it('does not store the token', async () => {
  const { server, admin } = await startTestStore();

  const [session] = await server.database.select().from(sessions);

  expect(Object.values(session)).not.toContain(admin.token);
});
