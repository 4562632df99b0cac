import { buildFieldUpdate, type CustomerOrder } from '@spineout/logic';
import { buildCustomerOrderInsert } from '@spineout/logic/dev/sample-orders';
import {
  buildCustomerAddition,
  buildCustomerLineRemoval,
  buildCustomerLineUpdate,
  buildPickup,
  buildReservations,
  listCollectableLines,
} from '@/features/customer-orders/customer-order-mutations';
import {
  CLOSED_CUSTOMER_STATUSES,
  findCustomerOrder,
  type CustomerOrderDetail,
} from '@/features/customer-orders/customer-order-queries';
import { buildPurchaseAdditions } from '@/features/purchase-orders/purchase-order-mutations';
import type { WeightedOptions } from '../support/random';
import {
  executeBuiltMutations,
  executeMutation,
  executeMutations,
  moveCopies,
  pickCandidate,
  pickProduct,
  pickRow,
  requireCopies,
  requireFewerRows,
  requirePrecondition,
  type Action,
  type ActionContext,
} from './action-context';
import { IS_EDITABLE, pickPurchaseOrder } from './purchase-orders';

const IS_ACTIVE = `status NOT IN ${CLOSED_CUSTOMER_STATUSES}`;

async function pickActiveOrder(context: ActionContext): Promise<CustomerOrderDetail> {
  const { id } = await pickRow(context, 'customer_orders', IS_ACTIVE);
  const order = await context.phone.database.read((executor) => findCustomerOrder(executor, id));
  requirePrecondition(order);
  return order;
}

async function updateActiveOrder(
  context: ActionContext,
  values: Partial<Pick<CustomerOrder, 'contactNote' | 'deposit' | 'dueDate' | 'status'>>,
): Promise<void> {
  const payload = buildFieldUpdate(await pickRow(context, 'customer_orders', IS_ACTIVE), values);
  await executeMutation(context, { table: 'customer_orders', op: 'update', payload });
}

const createCustomerOrder: Action = async (context) => {
  await requireFewerRows(context, 5, 'customer_orders', IS_ACTIVE);
  const product = await pickProduct(context);
  const insert = buildCustomerOrderInsert({ deposit: context.random.pickItem([0, 5_000]) });
  await executeBuiltMutations(context, async (executor) => [
    insert,
    ...(await buildCustomerAddition(executor, insert.payload.id, product.id)),
  ]);
};

const editCustomerOrder: Action = (context) =>
  updateActiveOrder(context, {
    contactNote: context.random.generateText('Note'),
    deposit: context.random.pickInteger(0, 5_000),
    dueDate: `2030-12-${context.random.pickInteger(10, 31)}`,
  });

const cancelCustomerOrder: Action = (context) =>
  updateActiveOrder(context, { status: 'cancelled' });

const addCustomerLine: Action = async (context) => {
  const order = await pickActiveOrder(context);
  const product = await pickProduct(context);
  await executeBuiltMutations(context, (executor) =>
    buildCustomerAddition(executor, order.id, product.id),
  );
};

const editCustomerLine: Action = async (context) => {
  const { random } = context;
  const line = pickCandidate(context, (await pickActiveOrder(context)).lines);
  const values = { qty: random.pickInteger(1, 5), unitPrice: random.pickInteger(500, 3_000) };
  await executeBuiltMutations(context, (executor) =>
    buildCustomerLineUpdate(executor, line, values),
  );
};

const removeCustomerLine: Action = async (context) => {
  const line = pickCandidate(context, (await pickActiveOrder(context)).lines);
  const { removal, restoration } = buildCustomerLineRemoval(line);
  await executeMutation(context, removal);
  if (context.random.pickBoolean()) await executeMutations(context, restoration);
};

const orderUncoveredCopies: Action = async (context) => {
  const { lines } = await pickActiveOrder(context);
  const purchaseOrder = await pickPurchaseOrder(context, IS_EDITABLE);
  const requests = lines
    .filter((line) => line.uncoveredQty > 0)
    .map((line) => ({
      productId: line.productId,
      qty: line.uncoveredQty,
      customerOrderLineId: line.id,
    }));
  await executeBuiltMutations(context, (executor) =>
    buildPurchaseAdditions(executor, purchaseOrder, requests),
  );
};

const reserveFromStock: Action = async (context) =>
  executeMutations(context, buildReservations(await pickActiveOrder(context)));

const collectOrder: Action = async (context) => {
  const order = await pickActiveOrder(context);
  const lines = listCollectableLines(order);
  requirePrecondition(lines.length > 0);
  requireCopies(context, lines);
  const item = await executeMutation(context, buildPickup(order));
  for (const { productId, qty } of lines) moveCopies(context, item, productId, -qty);
};

export const customerOrderActions: WeightedOptions<Action> = [
  [4, createCustomerOrder],
  [1, editCustomerOrder],
  [1, cancelCustomerOrder],
  [3, addCustomerLine],
  [4, editCustomerLine],
  [1, removeCustomerLine],
  [4, orderUncoveredCopies],
  [6, reserveFromStock],
  [3, collectOrder],
];
