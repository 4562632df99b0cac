import { describe, expect, it } from 'vitest';
import { pushItems as processPush } from '../../src/modules/sync/push';
import {
  addMember,
  buildProductInsert,
  buildUpdate,
  pullRows,
  pushItems,
  START_TIME,
  startTestStore,
} from '../support';

/** Returns the context of an administrator's request that was authenticated before `changes`. */
async function createOutdatedContext(changes) {
  const { server, admin } = await startTestStore();
  const actor = await addMember(server, admin, 'admin');
  await admin.client.patch(`/members/${actor.id}`).send(changes).expect(200);
  return { ...server, actor, now: START_TIME };
}

async function pushBeforeDeactivation(item) {
  const { server, admin } = await startTestStore();
  await pushItems(admin, [item]);
  await server.runCommand(`subscription set --store ${admin.storeId} --status inactive`);
  return admin;
}

describe('a member who changed after authentication', () => {
  it('has the new role', async () => {
    const context = await createOutdatedContext({ role: 'staff' });
    const item = buildUpdate('stores', { id: context.actor.storeId }, { name: 'Renamed' });

    expect(await processPush(context, [item])).toMatchObject([{ errorCode: 'forbidden' }]);
  });

  it('cannot push after deactivation', async () => {
    const context = await createOutdatedContext({ active: false });

    const result = processPush(context, [buildProductInsert()]);

    await expect(result).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('a batch that is repeated while the subscription is inactive', () => {
  it('gets only the stored results', async () => {
    const item = buildProductInsert();
    const admin = await pushBeforeDeactivation(item);

    const results = await pushItems(admin, [item, buildProductInsert()]);

    expect(results).toEqual([{ id: item.id, status: 'applied' }]);
  });

  it('applies no new item', async () => {
    const item = buildProductInsert();
    const admin = await pushBeforeDeactivation(item);

    await pushItems(admin, [item, buildProductInsert()]);

    expect(await pullRows(admin, 'products')).toHaveLength(1);
  });
});
