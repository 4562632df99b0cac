import { sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { runTransaction } from '../../src/database/transaction';
import { replacePassword } from '../../src/modules/auth/password-change';
import { getOutcome, PASSWORD, signIn, startTestStore } from '../support';

function changePassword(member, currentPassword = PASSWORD) {
  return member.client
    .post('/auth/password')
    .send({ currentPassword, newPassword: 'new-password' });
}

it.each([
  ['new-password', '200'],
  [PASSWORD, '401 invalid_credentials'],
])('after the change, answers a sign-in using %s with %s', async (password, expected) => {
  const { server, admin } = await startTestStore();

  await changePassword(admin);

  expect(getOutcome(await signIn(server, admin.email, password))).toBe(expected);
});

it('answers 403 for a wrong currentPassword', async () => {
  const { admin } = await startTestStore();

  expect(getOutcome(await changePassword(admin, 'wrong-password'))).toBe('403 invalid_password');
});

it('ends the other sessions', async () => {
  const { server, admin } = await startTestStore();
  const { body } = await signIn(server, admin.email);

  await changePassword(admin);

  expect(getOutcome(await server.createClient(body.token).get('/me'))).toBe('401 unauthenticated');
});

it('keeps the current session', async () => {
  const { admin } = await startTestStore();

  await changePassword(admin);

  expect(getOutcome(await admin.client.get('/me'))).toBe('200');
});

it('rejects a sign-in with the old password that overlaps the change', async () => {
  const { server, admin } = await startTestStore();

  const { outcomePromise } = await runTransaction(server.database, async (transaction) => {
    await replacePassword(transaction, { member: admin, newPassword: 'new-password' });
    const outcomePromise = signIn(server, admin.email).then(getOutcome);
    await vi.waitUntil(() => hasBlockedQuery(server.database), { timeout: 120_000 });
    return { outcomePromise };
  });

  expect(await outcomePromise).toBe('401 invalid_credentials');
});

async function hasBlockedQuery(database) {
  const { rowCount } = await database.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount > 0;
}
