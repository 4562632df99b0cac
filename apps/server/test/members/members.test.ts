import { expect, it } from 'vitest';
import {
  addMember,
  getOutcome,
  pullLatestCursor,
  pullPage,
  pullRows,
  signIn,
  startTestStore,
} from '../support';

function updateMember(admin, member, changes) {
  return admin.client.patch(`/members/${member.id}`).send(changes);
}

it('applies a new role to an existing session', async () => {
  const { server, admin } = await startTestStore();
  const staff = await addMember(server, admin);

  await updateMember(admin, staff, { role: 'admin' });

  expect(getOutcome(await staff.client.get('/invites'))).toBe('200');
});

it('includes a changed member in the next pull', async () => {
  const { server, admin } = await startTestStore();
  const staff = await addMember(server, admin);
  const since = await pullLatestCursor(admin);

  await updateMember(admin, staff, { active: false });

  const { changes } = await pullPage(admin, { since });
  expect(changes.members).toMatchObject([{ id: staff.id, active: false }]);
});

it("ends a deactivated member's sessions permanently", async () => {
  const { server, admin } = await startTestStore();
  const staff = await addMember(server, admin);

  await updateMember(admin, staff, { active: false });
  await updateMember(admin, staff, { active: true });

  expect(getOutcome(await staff.client.get('/me'))).toBe('401 unauthenticated');
});

it.each([
  [false, '401 invalid_credentials'],
  [true, '200'],
])('with active %s, answers a sign-in with %s', async (active, expected) => {
  const { server, admin } = await startTestStore();
  const staff = await addMember(server, admin);
  await updateMember(admin, staff, { active: !active });

  await updateMember(admin, staff, { active });

  expect(getOutcome(await signIn(server, staff.email))).toBe(expected);
});

it.each([{ active: false }, { role: 'staff' }])(
  'refuses %j for the last administrator',
  async (changes) => {
    const { admin } = await startTestStore();

    expect(getOutcome(await updateMember(admin, admin, changes))).toBe('409 last_admin');
  },
);

it('keeps one administrator when two demote each other concurrently', async () => {
  const { server, admin } = await startTestStore();
  const secondAdmin = await addMember(server, admin, 'admin');

  await Promise.all([
    updateMember(admin, secondAdmin, { role: 'staff' }),
    updateMember(secondAdmin, admin, { role: 'staff' }),
  ]);

  const members = await pullRows(admin, 'members');
  expect(members.map((member) => member.role).sort()).toEqual(['admin', 'staff']);
});

it('lists email for an administrator', async () => {
  const { admin } = await startTestStore({ email: 'owner@store.example' });

  const { body } = await admin.client.get('/members');

  expect(body.members).toMatchObject([{ email: 'owner@store.example' }]);
});

it('lists no email for staff', async () => {
  const { server, admin } = await startTestStore();
  const staff = await addMember(server, admin);

  const { body } = await staff.client.get('/members');

  expect(body.members.map((member) => member.email)).toEqual([undefined, undefined]);
});

it('sets lastSyncedAt on a pull with no changes', async () => {
  const { server, admin } = await startTestStore();
  const since = await pullLatestCursor(admin);
  server.clock.advanceDays(1);

  await pullPage(admin, { since });

  const { body } = await admin.client.get('/members');
  expect(body.members[0].lastSyncedAt).toBe('2030-03-02T12:00:00.000Z');
});
