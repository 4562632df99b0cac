import { buildReceiptMutation } from '@/features/receiving/confirm-receipt';
import { readReceiptDraft } from '@/features/receiving/receipt-draft';
import {
  createAllArrivedAction,
  createScanAction,
  deleteDraftScans,
  recordDraftAction,
  type DraftAction,
} from '@/features/receiving/receipt-scans';
import type { WeightedOptions } from '../support/random';
import {
  executeMutation,
  moveCopies,
  pickCandidate,
  pickProduct,
  pickSupplier,
  requirePrecondition,
  type Action,
  type ActionContext,
} from './action-context';
import { IS_AWAITING_DELIVERY, pickPurchaseOrder } from './purchase-orders';

async function receiveDelivery(
  context: ActionContext,
  orderId: string | null,
  draftActions: DraftAction[],
): Promise<void> {
  const { phone, random } = context;
  const { id: supplierId } = await pickSupplier(context);
  for (const draftAction of draftActions) await recordDraftAction(phone, orderId, draftAction);
  const draft = await phone.database.read((executor) => readReceiptDraft(executor, orderId));
  await deleteDraftScans(phone.database, orderId);

  const invoiceNumber = random.generateText('Invoice');
  const mutation = buildReceiptMutation(draft, { supplierId, invoiceNumber });
  requirePrecondition(mutation);
  const item = await executeMutation(context, mutation);
  for (const { productId, scannedQty } of draft.lines) {
    if (scannedQty > 0) moveCopies(context, item, productId, scannedQty);
  }
}

const receiveWholeOrder: Action = async (context) => {
  const order = await pickPurchaseOrder(context, IS_AWAITING_DELIVERY);
  await receiveDelivery(context, order.id, [createAllArrivedAction()]);
};

/** Receives one ordered copy, and one that may not have been ordered. */
const receivePartOfOrder: Action = async (context) => {
  const order = await pickPurchaseOrder(context, IS_AWAITING_DELIVERY);
  await receiveDelivery(context, order.id, [
    createScanAction(pickCandidate(context, order.lines).productId),
    createScanAction((await pickProduct(context)).id),
  ]);
};

const receiveWithoutOrder: Action = async (context) => {
  const { id } = await pickProduct(context);
  requirePrecondition(context.shelves.getShelf(id).qty < 3);
  const scan = createScanAction(id);
  await receiveDelivery(context, null, [scan, scan, scan]);
};

export const receiptActions: WeightedOptions<Action> = [
  [2, receiveWholeOrder],
  [4, receivePartOfOrder],
  [12, receiveWithoutOrder],
];
