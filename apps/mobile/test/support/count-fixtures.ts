import { getCountLineId } from '@spineout/logic';
import {
  buildCountInsert,
  buildCountScan,
  buildCountStatusUpdate,
} from '@spineout/logic/dev/sample-counts';
import { setOnline } from './account-actions';
import { buildStockedProduct, pressButton, pressControl, renderApp } from './render-app';

/**
 * Opens a count of Classics, which holds 10 of Emma at cost 600 and 4 of Dracula at cost 500. Circe
 * is in the Window. `countedQtys` are the quantities counted so far, by product key.
 */
export async function openCount({ role = 'admin', status = 'open', countedQtys = {} } = {}) {
  const products = {
    emma: buildStockedProduct({ title: 'Emma', location: 'Classics', onHand: 10, costPrice: 600 }),
    dracula: buildStockedProduct({
      title: 'Dracula',
      location: 'Classics',
      onHand: 4,
      costPrice: 500,
    }),
    circe: buildStockedProduct({ title: 'Circe', location: 'Window', onHand: 2 }),
  };
  const insert = buildCountInsert({ name: 'Shelf count', scopeLocation: 'Classics' });
  const countId = insert.payload.id;
  const { server, services } = await renderApp({
    role,
    mutations: [
      ...Object.values(products).flatMap((product) => product.mutations),
      insert,
      ...Object.entries(countedQtys).map(([key, increment]) =>
        buildCountScan(countId, products[key].id, { increment }),
      ),
      buildCountStatusUpdate(countId, status),
    ],
  });
  await pressControl('tab', 'Counts');
  await pressButton(/^Shelf count/);

  const { database } = server.store;
  return {
    ...products,
    server,
    services,
    countId,
    getServerCount: () => database.getRow('counts', countId),
    getServerLine: ({ id }) => database.getRow('count_lines', getCountLineId(countId, id)),
    getServerProduct: ({ id }) => database.getRow('products', id),
    setOnline: (isOnline) => setOnline(services, isOnline),
  };
}
