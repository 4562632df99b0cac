import { writeChangeSets } from '@/sync/change-set';
import { openSyncedEngine } from '../../support/test-engine';

it.each([
  [['update', 'deletion'], undefined],
  [['deletion', 'update'], 'Emma'],
])('writes the change sets %j with the resulting title %s', async (names, expectedTitle) => {
  const { database, productId, readProduct } = await openSyncedEngine();
  const product = await readProduct(productId);
  const changeSetsByName = {
    update: { changes: { products: [{ ...product, title: 'Emma' }] }, deletions: [] },
    deletion: { changes: {}, deletions: [{ table: 'products', id: productId }] },
  };
  const changeSets = names.map((name) => changeSetsByName[name]);

  await database.write((transaction) => writeChangeSets(transaction, changeSets));

  expect((await readProduct(productId))?.title).toBe(expectedTitle);
});
