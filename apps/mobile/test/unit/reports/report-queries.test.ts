import {
  buildCustomerLineInsert,
  buildCustomerOrderInsert,
  buildPickupInsert,
} from '@spineout/logic/dev/sample-orders';
import {
  buildProductInsert,
  buildSaleInsert,
  buildStockLevelInsert,
} from '@spineout/logic/dev/sample-rows';
import { readStockValue } from '@/features/reports/stock-value';
import { listUnsoldProducts } from '@/features/reports/unsold-stock';
import { listWeeklySales } from '@/features/sales/sales-queries';
import { createFakeServer } from '../../../dev/fake-server';
import { buildPastReceipt, buildPastSale, buildSalesHistory } from '../../support/sales-history';
import { openTestEngine } from '../../support/test-engine';

const WEDNESDAY = new Date(2027, 0, 13, 12);

async function openHistory() {
  jest.setSystemTime(WEDNESDAY);
  const history = buildSalesHistory();
  const server = createFakeServer();
  await server.store.applyMutations(history.mutations);
  const { engine, execute, database } = await openTestEngine({ server });
  await engine.runCycle();
  const runQuery = (query, ...parameters) =>
    database.read((executor) => query(executor, ...parameters));
  return { ...history, execute, database, runQuery };
}

describe('listWeeklySales', () => {
  async function listLastThreeWeeks(runQuery) {
    return (await runQuery(listWeeklySales, WEDNESDAY)).slice(-3).map((week) => week.soldQty);
  }

  it('subtracts refunds', async () => {
    const { runQuery } = await openHistory();

    expect(await listLastThreeWeeks(runQuery)).toEqual([6, 0, 0]);
  });

  it('starts a week on Monday', async () => {
    const { runQuery, execute, dracula } = await openHistory();

    await execute(
      buildPastSale(dracula.id, { qty: 1, daysAgo: 3 }),
      buildPastSale(dracula.id, { qty: 2, daysAgo: 2 }),
    );

    expect(await listLastThreeWeeks(runQuery)).toEqual([6, 1, 2]);
  });

  it('includes customer pickups', async () => {
    const { runQuery, execute, dracula } = await openHistory();
    const order = buildCustomerOrderInsert();
    const line = buildCustomerLineInsert(order.payload.id, dracula.id);

    await execute(order, line, buildPickupInsert(line.payload, 1));

    expect(await listLastThreeWeeks(runQuery)).toEqual([6, 0, 1]);
  });

  it('excludes corrections', async () => {
    const { runQuery, execute, dracula } = await openHistory();

    await execute(buildStockLevelInsert(dracula.id, 0));

    expect(await listLastThreeWeeks(runQuery)).toEqual([6, 0, 0]);
  });
});

describe('listUnsoldProducts', () => {
  it.each([
    [3, ['Dracula']],
    [6, ['Dracula']],
    [12, []],
  ])('lists for %i months %j, which arrived 200 days ago', async (monthCount, expectedTitles) => {
    const { runQuery } = await openHistory();

    const products = await runQuery(listUnsoldProducts, WEDNESDAY, monthCount);

    expect(products.map((product) => product.title)).toEqual(expectedTitles);
  });

  it('omits a product that sold out long ago and was just restocked', async () => {
    const { runQuery, execute } = await openHistory();
    const insert = buildProductInsert();
    const { id } = insert.payload;

    await execute(
      insert,
      buildPastReceipt(id, { qty: 1, daysAgo: 300 }),
      buildPastSale(id, { qty: 1, daysAgo: 290 }),
      buildPastReceipt(id, { qty: 2, daysAgo: 1 }),
    );

    expect(await runQuery(listUnsoldProducts, WEDNESDAY, 6)).toMatchObject([{ title: 'Dracula' }]);
  });

  it('ignores an undone sale', async () => {
    const { runQuery, execute, dracula } = await openHistory();

    await execute(
      buildPastSale(dracula.id, { qty: 1, daysAgo: 1 }),
      buildPastSale(dracula.id, { qty: -1, daysAgo: 1 }),
    );

    expect(await runQuery(listUnsoldProducts, WEDNESDAY, 6)).toMatchObject([{ lastSoldAt: null }]);
  });
});

it('does not subtract negative stock from the stock value', async () => {
  const { runQuery, execute, emma } = await openHistory();

  await execute(buildSaleInsert(emma.id, 3));

  expect(await runQuery(readStockValue)).toMatchObject({ copyCount: 4, costAmount: 2800 });
});
