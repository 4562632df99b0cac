import { calculatePurchaseTotals, type PurchaseOrderStatus } from '@spineout/logic';
import { v7 as uuidV7 } from 'uuid';
import {
  buildDraftInsert,
  buildOrderClosure,
  buildPurchaseAdditions,
  buildPurchaseLineRemoval,
  buildPurchaseLineUpdate,
  buildPurchaseOrderUpdate,
} from '@/features/purchase-orders/purchase-order-mutations';
import {
  CLOSED_PURCHASE_STATUSES,
  findPurchaseOrder,
  type PurchaseOrderDetail,
} from '@/features/purchase-orders/purchase-order-queries';
import type { WeightedOptions } from '../support/random';
import {
  executeBuiltMutations,
  executeMutation,
  executeMutations,
  pickCandidate,
  pickProduct,
  pickRow,
  pickSupplier,
  requireFewerRows,
  requirePrecondition,
  runOnlineOperation,
  type Action,
  type ActionContext,
} from './action-context';

export const IS_EDITABLE = "status IN ('draft', 'submitted')";
export const IS_AWAITING_DELIVERY = "status IN ('sent', 'partly_received')";
const IS_OPEN = `status NOT IN ${CLOSED_PURCHASE_STATUSES}`;

export async function pickPurchaseOrder(
  context: ActionContext,
  condition: string,
): Promise<PurchaseOrderDetail> {
  const { id } = await pickRow(context, 'purchase_orders', condition);
  const order = await context.phone.database.read((executor) => findPurchaseOrder(executor, id));
  requirePrecondition(order);
  return order;
}

async function changeStatus(
  context: ActionContext,
  condition: string,
  status: PurchaseOrderStatus,
): Promise<void> {
  const order = await pickRow(context, 'purchase_orders', condition);
  await executeMutation(context, buildPurchaseOrderUpdate(order, { status }));
}

const draftPurchaseOrder: Action = async (context) => {
  await requireFewerRows(context, 5, 'purchase_orders', IS_OPEN);
  const order = { id: uuidV7(), supplier: await pickSupplier(context) };
  const request = { productId: (await pickProduct(context)).id, qty: 3 };
  await executeBuiltMutations(context, async (executor) => [
    buildDraftInsert(order.id, order.supplier.id),
    ...(await buildPurchaseAdditions(executor, order, [request])),
  ]);
};

const addPurchaseLine: Action = async (context) => {
  const order = await pickPurchaseOrder(context, IS_EDITABLE);
  const request = { productId: (await pickProduct(context)).id, qty: 2 };
  await executeBuiltMutations(context, (executor) =>
    buildPurchaseAdditions(executor, order, [request]),
  );
};

const editPurchaseLine: Action = async (context) => {
  const { random } = context;
  const { lines } = await pickPurchaseOrder(context, IS_EDITABLE);
  const values = { qtyOrdered: random.pickInteger(1, 4), unitCost: random.pickInteger(100, 900) };
  await executeMutation(context, buildPurchaseLineUpdate(pickCandidate(context, lines), values));
};

const removePurchaseLine: Action = async (context) => {
  const { lines } = await pickPurchaseOrder(context, IS_EDITABLE);
  const { removal, restoration } = buildPurchaseLineRemoval(pickCandidate(context, lines));
  await executeMutation(context, removal);
  if (context.random.pickBoolean()) await executeMutations(context, restoration);
};

const editPurchaseOrder: Action = async (context) => {
  const order = await pickRow(context, 'purchase_orders', IS_EDITABLE);
  const { id: supplierId } = await pickSupplier(context);
  const note = context.random.generateText('Note');
  await executeMutation(context, buildPurchaseOrderUpdate(order, { supplierId, note }));
};

const submitPurchaseOrder: Action = (context) =>
  changeStatus(context, "status = 'draft'", 'submitted');

const returnOrderToDraft: Action = (context) =>
  changeStatus(context, "status IN ('submitted', 'approved')", 'draft');

const cancelPurchaseOrder: Action = (context) => changeStatus(context, IS_OPEN, 'cancelled');

const markOrderSent: Action = (context) => changeStatus(context, "status = 'approved'", 'sent');

const approvePurchaseOrder: Action = async (context) => {
  const { id, lines } = await pickPurchaseOrder(context, "status = 'submitted'");
  const body = { expectedTotal: calculatePurchaseTotals(lines).total };
  await runOnlineOperation(context, (api) =>
    api.POST('/purchase-orders/{id}/approve', { params: { path: { id } }, body }),
  );
};

const closeShortDelivery: Action = async (context) => {
  const order = await pickRow(context, 'purchase_orders', IS_AWAITING_DELIVERY);
  const supplierId = context.random.pickBoolean(0.8) ? order.supplierId : undefined;
  await executeMutation(context, buildOrderClosure(order, supplierId));
};

export const purchaseOrderActions: WeightedOptions<Action> = [
  [4, draftPurchaseOrder],
  [3, addPurchaseLine],
  [2, editPurchaseLine],
  [1, removePurchaseLine],
  [1, editPurchaseOrder],
  [4, submitPurchaseOrder],
  [1, returnOrderToDraft],
  [1, cancelPurchaseOrder],
  [8, approvePurchaseOrder],
  [8, markOrderSent],
  [3, closeShortDelivery],
];
