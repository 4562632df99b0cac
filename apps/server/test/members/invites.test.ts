import { expect, it } from 'vitest';
import {
  acceptInvite,
  addMember,
  createInvite,
  getOutcome,
  pullRows,
  startTestStore,
} from '../support';

it('creates a code of three groups that expires in 7 days', async () => {
  const { admin } = await startTestStore();

  expect(await createInvite(admin)).toMatchObject({
    inviteCode: expect.stringMatching(/^[2-9A-Z]{4}-[2-9A-Z]{4}-[2-9A-Z]{4}$/),
    expiresAt: '2030-03-08T12:00:00.000Z',
  });
});

it.each(['staff', 'admin'])('admits a member to the store with role %s', async (role) => {
  const { server, admin } = await startTestStore();

  expect(await addMember(server, admin, role)).toMatchObject({ storeId: admin.storeId, role });
});

it.each([
  ['in lower case', (code) => code.toLowerCase()],
  ['without hyphens', (code) => code.replaceAll('-', '')],
  ['with spaces and en dashes', (code) => ` ${code.replaceAll('-', ' – ')}\n`],
])('accepts a code typed %s', async (_title, formatCode) => {
  const { server, admin } = await startTestStore();
  const { inviteCode } = await createInvite(admin);

  expect(getOutcome(await acceptInvite(server, formatCode(inviteCode)))).toBe('200');
});

it('admits one member when a code is used twice concurrently', async () => {
  const { server, admin } = await startTestStore();
  const { inviteCode } = await createInvite(admin);

  const responses = await Promise.all([
    acceptInvite(server, inviteCode),
    acceptInvite(server, inviteCode),
  ]);

  expect(responses.map(getOutcome).sort()).toEqual(['200', '400 invalid_code']);
  expect(await pullRows(admin, 'members')).toHaveLength(2);
});

it('keeps a code usable after email_taken', async () => {
  const { server, admin } = await startTestStore();
  const { inviteCode } = await createInvite(admin);

  await acceptInvite(server, inviteCode, { email: admin.email }).expect(409);

  expect(getOutcome(await acceptInvite(server, inviteCode))).toBe('200');
});

it('rejects an expired code', async () => {
  const { server, admin } = await startTestStore();
  const { inviteCode } = await createInvite(admin);

  server.clock.advanceDays(7);

  expect(getOutcome(await acceptInvite(server, inviteCode))).toBe('400 invalid_code');
});

it('rejects a revoked code', async () => {
  const { server, admin } = await startTestStore();
  const { id, inviteCode } = await createInvite(admin);

  await admin.client.delete(`/invites/${id}`);

  expect(getOutcome(await acceptInvite(server, inviteCode))).toBe('400 invalid_code');
});

it('revokes a code when its issuer is deactivated', async () => {
  const { server, admin } = await startTestStore();
  const issuer = await addMember(server, admin, 'admin');
  const { inviteCode } = await createInvite(issuer, 'admin');

  await admin.client.patch(`/members/${issuer.id}`).send({ active: false });

  expect(getOutcome(await acceptInvite(server, inviteCode))).toBe('400 invalid_code');
});

it('lists only usable invites, without their codes', async () => {
  const { server, admin } = await startTestStore();
  await createInvite(admin);
  server.clock.advanceDays(7);
  await addMember(server, admin);
  const { id } = await createInvite(admin);

  const { body } = await admin.client.get('/invites');

  expect(body.invites).toEqual([
    {
      id,
      role: 'staff',
      createdAt: '2030-03-08T12:00:00.000Z',
      expiresAt: '2030-03-15T12:00:00.000Z',
    },
  ]);
});
