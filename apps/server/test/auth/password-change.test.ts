import { expect, it } from 'vitest';
import { getOutcome, PASSWORD, signIn, startTestStore } from '../support';

function changePassword(member, currentPassword = PASSWORD) {
  return member.client
    .post('/auth/password')
    .send({ currentPassword, newPassword: 'new-password' });
}

it('replaces the password', async () => {
  const { server, admin } = await startTestStore();

  await changePassword(admin);

  expect(getOutcome(await signIn(server, admin.email, 'new-password'))).toBe('200');
  expect(getOutcome(await signIn(server, admin.email, PASSWORD))).toBe('401 invalid_credentials');
});

it('answers 403 for a wrong currentPassword', async () => {
  const { admin } = await startTestStore();

  expect(getOutcome(await changePassword(admin, 'wrong-password'))).toBe('403 invalid_password');
});

it('ends every session except the current one', async () => {
  const { server, admin } = await startTestStore();
  const { body } = await signIn(server, admin.email);

  await changePassword(admin);

  expect(getOutcome(await server.createClient(body.token).get('/me'))).toBe('401 unauthenticated');
  expect(getOutcome(await admin.client.get('/me'))).toBe('200');
});
