import { TABLE_NAMES, tableSchemas } from '@spineout/logic';
import { expect, it } from 'vitest';
import { seedDemoData } from '../../dev/demo';
import {
  collectRows,
  loadMember,
  pullPage,
  pullPages,
  pullRows,
  signIn,
  START_TIME,
  startTestServer,
} from '../support';

async function startDemoServer() {
  const server = await startTestServer();
  await seedDemoData({ ...server, now: START_TIME });
  return server;
}

async function signInToDemo(server, email = 'admin@spineout.example') {
  const { body } = await signIn(server, email, 'spineout-demo').expect(200);
  return loadMember(server, body.token);
}

it('seeds only rows that the logic schemas accept unchanged', async () => {
  const pages = await pullPages(await signInToDemo(await startDemoServer()));

  for (const table of TABLE_NAMES) {
    const rows = collectRows(pages, table);
    expect(tableSchemas[table].array().parse(rows)).toEqual(rows);
  }
});

it("sets each product's onHand to the sum of its movements", async () => {
  const pages = await pullPages(await signInToDemo(await startDemoServer()));
  const movements = collectRows(pages, 'stock_movements');

  for (const { id, onHand } of collectRows(pages, 'products')) {
    const productMovements = movements.filter((movement) => movement.productId === id);
    expect(productMovements.reduce((sum, { delta }) => sum + delta, 0)).toBe(onHand);
  }
});

it('seeds once', async () => {
  const server = await startDemoServer();

  await seedDemoData({ ...server, now: START_TIME });

  const staff = await signInToDemo(server, 'staff@spineout.example');
  expect(await pullRows(staff, 'products')).toHaveLength(155);
});

it('leaves the JPY store empty', async () => {
  const admin = await signInToDemo(await startDemoServer(), 'yen@spineout.example');

  expect((await pullPage(admin)).changes).toEqual({
    stores: [expect.objectContaining({ currency: 'JPY' })],
    members: [expect.objectContaining({ role: 'admin' })],
  });
});
