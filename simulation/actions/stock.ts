import type { Mutation } from '@spineout/logic';
import { buildStockLevelInsert } from '@spineout/logic/dev/sample-rows';
import { v7 as uuidV7 } from 'uuid';
import type { WeightedOptions } from '../support/random';
import {
  executeMutation,
  moveCopies,
  pickProduct,
  requireCopies,
  type Action,
  type ActionContext,
} from './action-context';

type MovementPayload = Extract<Mutation, { table: 'stock_movements' }>['payload'];

async function insertMovement(context: ActionContext, payload: MovementPayload): Promise<void> {
  const item = await executeMutation(context, { table: 'stock_movements', op: 'insert', payload });
  moveCopies(context, item, payload.productId, payload.delta);
}

async function recordMovement(
  context: ActionContext,
  delta: number,
  reason: MovementPayload['reason'],
): Promise<MovementPayload> {
  const { id: productId } = await pickProduct(context);
  requireCopies(context, [{ productId, qty: -delta }]);
  const occurredAt = context.phone.syncEngine.clock.createTimestamp();
  const payload = { id: uuidV7(), productId, delta, reason, occurredAt };
  await insertMovement(context, payload);
  return payload;
}

const sellCopies: Action = (context) =>
  recordMovement(context, -context.random.pickInteger(1, 2), 'sale_adjust');

const refundCopy: Action = (context) => recordMovement(context, 1, 'sale_adjust');

const writeOffCopy: Action = (context) => recordMovement(context, -1, 'manual');

const undoSale: Action = async (context) => {
  const sale = await recordMovement(context, -1, 'sale_adjust');
  await insertMovement(context, { ...sale, id: uuidV7(), delta: 1, refId: sale.id });
};

const setOnHand: Action = async (context) => {
  const product = await pickProduct(context);
  const { qty, observations } = context.shelves.getShelf(product.id);
  const { id, createdAt } = await executeMutation(context, buildStockLevelInsert(product.id, qty));
  const isRecorded = (): boolean => context.journal.isAccepted(id);
  observations.push({ startTime: createdAt, endTime: createdAt, qty, isRecorded });
};

/** Records one copy while two leave the store, which gives counts a variance to find. */
const underreportSale: Action = async (context) => {
  const { shelves, backend } = context;
  const { productId } = await recordMovement(context, -1, 'sale_adjust');
  if (shelves.getShelf(productId).qty === 0) return;
  const time = backend.clock.getTimestamp();
  shelves.moveCopies({ productId, time, delta: -1, isRecorded: () => false });
};

export const stockActions: WeightedOptions<Action> = [
  [12, sellCopies],
  [4, refundCopy],
  [2, writeOffCopy],
  [2, undoSale],
  [1, setOnHand],
  [3, underreportSale],
];
