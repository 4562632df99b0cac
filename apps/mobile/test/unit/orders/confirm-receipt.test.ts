import { buildReceiptMutation } from '@/features/receiving/confirm-receipt';
import { readReceiptDraft } from '@/features/receiving/receipt-draft';
import { createScanAction, recordDraftAction } from '@/features/receiving/receipt-scans';
import { openSyncedEngine } from '../../support/test-engine';

it("sets a receipt's occurredAt to the time of its first scan", async () => {
  const { database, engine, productId } = await openSyncedEngine();
  for (const time of ['13:00', '14:00']) {
    jest.setSystemTime(Date.parse(`2030-01-16T${time}:00.000Z`));
    await recordDraftAction({ database, syncEngine: engine }, null, createScanAction(productId));
  }
  const draft = await database.read((executor) => readReceiptDraft(executor, null));

  const { payload } = buildReceiptMutation(draft, { supplierId: null, invoiceNumber: null });

  expect(payload.occurredAt).toBe('2030-01-16T13:00:00.000Z');
});
