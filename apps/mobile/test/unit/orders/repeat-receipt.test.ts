import { buildReceiptInsert } from '@spineout/logic/dev/sample-orders';
import { v7 as uuidV7 } from 'uuid';
import { buildRepeatedReceipt } from '@/features/receiving/repeat-receipt';
import { openSyncedEngine } from '../../support/test-engine';

it('receives the other copies of a receipt that has a deleted product', async () => {
  const { database, execute, productId, readProduct } = await openSyncedEngine();
  const item = buildReceiptInsert({ id: null, poId: null, productId }, 3);
  item.payload.lines.push({ productId: uuidV7(), qty: 1 });

  await execute(await database.read((executor) => buildRepeatedReceipt(executor, item)));

  expect((await readProduct(productId)).onHand).toBe(13);
});
