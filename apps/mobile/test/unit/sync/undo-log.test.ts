import { UnitOfWork } from '@spineout/logic';
import { createRowReader } from '@/database/row-reader';
import { writeChanges } from '@/database/row-writer';
import { writeChangeSets } from '@/sync/change-set';
import { appendUndoEntry, drainUndoLog } from '@/sync/undo-log';
import { openSyncedEngine } from '../../support/test-engine';

it('restores a stored row that an insert replaced', async () => {
  const { database, productId, readProduct } = await openSyncedEngine();
  const product = await readProduct(productId);

  await database.write(async (transaction) => {
    const unitOfWork = new UnitOfWork(createRowReader(transaction));
    unitOfWork.putRow('products', { ...product, title: 'Emma' });
    await appendUndoEntry(transaction, unitOfWork.getChanges());
    await writeChanges(transaction, unitOfWork.getChanges());
    await writeChangeSets(transaction, await drainUndoLog(transaction));
  });

  expect((await readProduct(productId)).title).toBe('Middlemarch');
});
