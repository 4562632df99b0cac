import { expect, it } from 'vitest';
import { addMember, getOutcome, loadMember, signIn, startTestStore } from '../support';

async function startStoreWithCode() {
  const { server, admin } = await startTestStore();
  const staff = await addMember(server, admin);
  const { body } = await admin.client.post(`/members/${staff.id}/sign-in-code`).expect(200);
  return { server, admin, staff, signInCode: body.signInCode };
}

function acceptCode(server, signInCode) {
  return server.client
    .post('/auth/sign-in-code/accept')
    .send({ signInCode, newPassword: 'new-password' });
}

it('signs in the member for whom the code was issued', async () => {
  const { server, staff, signInCode } = await startStoreWithCode();

  const { body } = await acceptCode(server, signInCode);

  expect((await loadMember(server, body.token)).id).toBe(staff.id);
});

it('sets the new password', async () => {
  const { server, staff, signInCode } = await startStoreWithCode();

  await acceptCode(server, signInCode);

  expect(getOutcome(await signIn(server, staff.email, 'new-password'))).toBe('200');
});

it('ends earlier sessions', async () => {
  const { server, staff, signInCode } = await startStoreWithCode();

  await acceptCode(server, signInCode);

  expect(getOutcome(await staff.client.get('/me'))).toBe('401 unauthenticated');
});

it.each([
  ['it was used', ({ server, signInCode }) => acceptCode(server, signInCode)],
  ['one day', ({ server }) => server.clock.advanceDays(1)],
  [
    'a new one was issued',
    ({ admin, staff }) => admin.client.post(`/members/${staff.id}/sign-in-code`),
  ],
  [
    'deactivation',
    ({ admin, staff }) => admin.client.patch(`/members/${staff.id}`).send({ active: false }),
  ],
])('rejects a code after %s', async (_title, invalidateCode) => {
  const fixture = await startStoreWithCode();

  await invalidateCode(fixture);

  expect(getOutcome(await acceptCode(fixture.server, fixture.signInCode))).toBe('400 invalid_code');
});

it('issues no code for a deactivated member', async () => {
  const { admin, staff } = await startStoreWithCode();
  await admin.client.patch(`/members/${staff.id}`).send({ active: false });

  const response = await admin.client.post(`/members/${staff.id}/sign-in-code`);

  expect(getOutcome(response)).toBe('404 not_found');
});

it('revokes a code when its issuer is demoted', async () => {
  const { server, admin, signInCode } = await startStoreWithCode();
  const secondAdmin = await addMember(server, admin, 'admin');

  await secondAdmin.client.patch(`/members/${admin.id}`).send({ role: 'staff' });

  expect(getOutcome(await acceptCode(server, signInCode))).toBe('400 invalid_code');
});
