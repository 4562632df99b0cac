import { expect, it } from 'vitest';
import {
  addMember,
  buildProductInsert,
  getOutcome,
  pullLatestCursor,
  pullPage,
  pushItems,
  startTestStore,
} from '../support';

it.each([
  [30, 'active'],
  [31, 'grace'],
  [44, 'grace'],
  [45, 'inactive'],
])('%i days after registration, /me reports %s', async (dayCount, expected) => {
  const { server, admin } = await startTestStore();
  server.clock.advanceDays(dayCount);

  const { body } = await admin.client.get('/me');

  expect(body.store.subscriptionStatus).toBe(expected);
});

it.each([
  [44, '200'],
  [45, '403 subscription_inactive'],
])('%i days after registration, a push gets %s', async (dayCount, expected) => {
  const { server, admin } = await startTestStore();
  server.clock.advanceDays(dayCount);

  const response = await admin.client.post('/sync/push').send({ items: [buildProductInsert()] });

  expect(getOutcome(response)).toBe(expected);
});

it('applies a refused item after renewal', async () => {
  const { server, admin } = await startTestStore();
  const items = [buildProductInsert()];
  server.clock.advanceDays(45);
  await admin.client.post('/sync/push').send({ items }).expect(403);

  await server.runCommand(`subscription set --store ${admin.storeId} --ends-at 2031-01-01`);

  expect(await pushItems(admin, items)).toMatchObject([{ status: 'applied' }]);
});

it('allows deactivation while inactive', async () => {
  const { server, admin } = await startTestStore();
  const staff = await addMember(server, admin);
  server.clock.advanceDays(45);

  const response = await admin.client.patch(`/members/${staff.id}`).send({ active: false });

  expect(getOutcome(response)).toBe('200');
});

it("includes the operator's change in the next pull", async () => {
  const { server, admin } = await startTestStore();
  const since = await pullLatestCursor(admin);

  await server.runCommand(`subscription set --store ${admin.storeId} --status inactive`);

  const { changes } = await pullPage(admin, { since });
  expect(changes.stores).toMatchObject([{ subscriptionStatus: 'inactive' }]);
});
