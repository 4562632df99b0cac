import {
  buildFieldUpdate,
  type OutboxItem,
  type ReturnLine,
  type SupplierReturn,
} from '@spineout/logic';
import { v7 as uuidV7 } from 'uuid';
import { sumBy } from '@/features/orders/quantities';
import type { WeightedOptions } from '../support/random';
import {
  executeMutation,
  pickRow,
  pickSupplier,
  requireCopies,
  requireFewerRows,
  requirePrecondition,
  type Action,
  type ActionContext,
} from './action-context';

const IS_DRAFT = "status = 'draft'";

async function pickDraftLine(context: ActionContext): Promise<ReturnLine> {
  const { id } = await pickRow(context, 'supplier_returns', IS_DRAFT);
  return pickRow(context, 'return_lines', 'returnId = ?', [id]);
}

async function updateReturn(
  context: ActionContext,
  condition: string,
  values: Partial<Pick<SupplierReturn, 'reference' | 'status'>>,
): Promise<void> {
  const payload = buildFieldUpdate(await pickRow(context, 'supplier_returns', condition), values);
  await executeMutation(context, { table: 'supplier_returns', op: 'update', payload });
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
  const payload = { id: uuidV7(), supplierId: (await pickSupplier(context)).id };
  await executeMutation(context, { table: 'supplier_returns', op: 'insert', payload });
};

const addReturnLine: Action = async (context) => {
  const { id: returnId } = await pickRow(context, 'supplier_returns', IS_DRAFT);
  const { id: productId } = await pickRow(
    context,
    'products',
    'NOT archived AND onHand > reserved',
  );
  const payload = { id: uuidV7(), returnId, productId, qty: 1, unitCost: 400 };
  await executeMutation(context, { table: 'return_lines', op: 'insert', payload });
};

const editReturnLine: Action = async (context) => {
  const { random } = context;
  const values = { qty: random.pickInteger(1, 2), unitCost: random.pickInteger(100, 900) };
  const payload = buildFieldUpdate(await pickDraftLine(context), values);
  await executeMutation(context, { table: 'return_lines', op: 'update', payload });
};

const removeReturnLine: Action = async (context) => {
  const { id } = await pickDraftLine(context);
  await executeMutation(context, { table: 'return_lines', op: 'delete', payload: { id } });
};

const confirmReturn: Action = async (context) => {
  const { id: returnId } = await pickRow(context, 'supplier_returns', IS_DRAFT);
  const lines = await context.phone.selectRows('return_lines', 'WHERE returnId = ?', [returnId]);
  requirePrecondition(lines.length > 0);
  requireCopies(context, lines);
  const item = await executeMutation(context, {
    table: 'return_confirmations',
    op: 'insert',
    payload: { returnId, expectedQty: sumBy(lines, (line) => line.qty) },
  });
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
