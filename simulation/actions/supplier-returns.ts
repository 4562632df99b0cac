import type { OutboxItem, SupplierReturn } from '@spineout/logic';
import { v7 as uuidV7 } from 'uuid';
import {
  buildReturnAddition,
  buildReturnConfirmation,
  buildReturnInsert,
  buildReturnLineRemoval,
  buildReturnLineUpdate,
  buildReturnUpdate,
} from '@/features/returns/return-mutations';
import { findReturn, type ReturnDetail } from '@/features/returns/return-queries';
import type { WeightedOptions } from '../support/random';
import {
  executeBuiltMutations,
  executeMutation,
  pickCandidate,
  pickRow,
  pickSupplier,
  requireCopies,
  requireFewerRows,
  requirePrecondition,
  type Action,
  type ActionContext,
} from './action-context';

const IS_DRAFT = "status = 'draft'";

async function pickDraftReturn(context: ActionContext): Promise<ReturnDetail> {
  const { id } = await pickRow(context, 'supplier_returns', IS_DRAFT);
  const draft = await context.phone.database.read((executor) => findReturn(executor, id));
  requirePrecondition(draft);
  return draft;
}

async function updateReturn(
  context: ActionContext,
  condition: string,
  values: Partial<Pick<SupplierReturn, 'reference' | 'status'>>,
): Promise<void> {
  const supplierReturn = await pickRow(context, 'supplier_returns', condition);
  await executeMutation(context, buildReturnUpdate(supplierReturn, values));
}

function findFirstConfirmation(
  { journal }: ActionContext,
  returnId: string,
): OutboxItem | undefined {
  return journal.acceptedItems.find(
    ({ table, payload }) => table === 'return_confirmations' && payload.returnId === returnId,
  );
}

const draftReturn: Action = async (context) => {
  await requireFewerRows(context, 1, 'supplier_returns', IS_DRAFT);
  await executeMutation(context, buildReturnInsert(uuidV7(), (await pickSupplier(context)).id));
};

const addReturnLine: Action = async (context) => {
  const draft = await pickDraftReturn(context);
  const product = await pickRow(context, 'products', 'NOT archived AND onHand > reserved');
  await executeBuiltMutations(context, (executor) => buildReturnAddition(executor, draft, product));
};

const editReturnLine: Action = async (context) => {
  const { random } = context;
  const line = pickCandidate(context, (await pickDraftReturn(context)).lines);
  const values = { qty: random.pickInteger(1, 2), unitCost: random.pickInteger(100, 900) };
  await executeMutation(context, buildReturnLineUpdate(line, values));
};

const removeReturnLine: Action = async (context) => {
  const line = pickCandidate(context, (await pickDraftReturn(context)).lines);
  await executeMutation(context, buildReturnLineRemoval(line).removal);
};

const confirmReturn: Action = async (context) => {
  const { id: returnId, lines } = await pickDraftReturn(context);
  requirePrecondition(lines.length > 0);
  requireCopies(context, lines);
  const item = await executeMutation(context, buildReturnConfirmation(returnId, lines));
  // A second phone's confirmation of the same return is accepted, but records nothing.
  const isRecorded = (): boolean => findFirstConfirmation(context, returnId) === item;
  for (const { productId, qty } of lines) {
    context.shelves.moveCopies({ productId, time: item.createdAt, delta: -qty, isRecorded });
  }
};

const setReturnReference: Action = (context) =>
  updateReturn(context, IS_DRAFT, { reference: context.random.generateText('Reference') });

const cancelReturn: Action = (context) => updateReturn(context, IS_DRAFT, { status: 'cancelled' });

const markReturnCredited: Action = (context) =>
  updateReturn(context, "status = 'confirmed'", { status: 'credited' });

export const supplierReturnActions: WeightedOptions<Action> = [
  [3, draftReturn],
  [4, addReturnLine],
  [2, editReturnLine],
  [1, removeReturnLine],
  [5, confirmReturn],
  [1, setReturnReference],
  [1, cancelReturn],
  [1, markReturnCredited],
];
