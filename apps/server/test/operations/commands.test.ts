import { expect, it } from 'vitest';
import { getOutcome, pullRows, startTestServer, startTestStore } from '../support';

it('lists a store with its effective status', async () => {
  const { server, admin } = await startTestStore({ email: 'owner@store.example' });
  server.clock.advanceDays(31);

  const [rows] = await server.runCommand('store list');

  expect(rows).toEqual([
    {
      id: admin.storeId,
      name: 'Test store',
      administrators: 'owner@store.example',
      status: 'grace',
      endsAt: '2030-03-31T12:00:00.000Z',
      purgeAt: null,
    },
  ]);
});

it.each([
  ['2031-06-30', '2031-06-30T14:59:59.999Z', '2031-07-14T14:59:59.999Z'],
  ['2031-06-30T10:00:00+02:00', '2031-06-30T08:00:00.000Z', '2031-07-14T08:00:00.000Z'],
])('resolves --ends-at %s in Tokyo to %s', async (endsAt, subscriptionEndsAt, graceEndsAt) => {
  const { server, admin } = await startTestStore({ timeZone: 'Asia/Tokyo' });

  await server.runCommand(`subscription set --store ${admin.storeId} --ends-at ${endsAt}`);

  expect(await pullRows(admin, 'stores')).toMatchObject([{ subscriptionEndsAt, graceEndsAt }]);
});

it('resets the stored status to active for --ends-at alone', async () => {
  const { server, admin } = await startTestStore();
  await server.runCommand(`subscription set --store ${admin.storeId} --status inactive`);

  await server.runCommand(`subscription set --store ${admin.storeId} --ends-at 2031-06-30`);

  expect(await pullRows(admin, 'stores')).toMatchObject([{ subscriptionStatus: 'active' }]);
});

it('prints a sign-in code that the server accepts', async () => {
  const { server, admin } = await startTestStore();

  const [line] = await server.runCommand(`sign-in-code create --email ${admin.email}`);

  const body = { signInCode: /code: (\S+)/.exec(line)[1], newPassword: 'new-password' };
  expect(getOutcome(await server.client.post('/auth/sign-in-code/accept').send(body))).toBe('200');
});

it('prints the usage of each command for --help', async () => {
  const server = await startTestServer();

  const [helpText] = await server.runCommand('--help');

  expect(helpText).toContain('sign-in-code create --email <email>');
});

const STORE_ID = '00000000-0000-4000-8000-000000000000';

it.each([
  ['store delete', 'Unknown command "store delete"'],
  [`store purge --store ${STORE_ID}`, "Unknown option '--store'"],
  ['subscription set --status active', '--store is required'],
  [`subscription set --store ${STORE_ID}`, '--status or --ends-at is required'],
  [`subscription set --store ${STORE_ID} --status paid`, 'received "paid"'],
  [`subscription set --store ${STORE_ID} --ends-at 2031-02-30`, '--ends-at: must be a date'],
  [`subscription set --store ${STORE_ID} --status active`, `no store has id ${STORE_ID}`],
  ['sign-in-code create --email a@store.example', 'no active member has email a@store.example'],
])('fails "%s" with: %s', async (commandLine, expectedMessage) => {
  const server = await startTestServer();

  await expect(server.runCommand(commandLine)).rejects.toThrow(expectedMessage);
});
