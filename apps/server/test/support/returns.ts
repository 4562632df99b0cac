import { buildReceiptInsert } from '@spineout/logic/dev/sample-orders';
import { buildReturnInsert, buildReturnLineInsert } from '@spineout/logic/dev/sample-returns';
import type { TestMember } from './accounts';
import { applyMutation, createSentPurchaseLine } from './orders';
import { pullRow } from './sync';

/** Receives 5 copies on invoice INV-204, drafts a return of 2 at 700 and returns its only line. */
export async function createReturnLine(admin: TestMember) {
  const purchaseLine = await createSentPurchaseLine(admin);
  await applyMutation(admin, buildReceiptInsert(purchaseLine, 5, { invoiceNumber: 'INV-204' }));
  const { supplierId } = await pullRow(admin, 'purchase_orders', purchaseLine.poId);
  const { id } = await applyMutation(admin, buildReturnInsert(supplierId));
  return applyMutation(admin, buildReturnLineInsert(id, purchaseLine.productId));
}
