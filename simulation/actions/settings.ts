import { buildFieldUpdate } from '@spineout/logic';
import { buildSupplierInsert } from '@spineout/logic/dev/sample-orders';
import type { WeightedOptions } from '../support/random';
import {
  executeMutation,
  pickRow,
  pickSupplier,
  requireFewerRows,
  type Action,
} from './action-context';

const editStore: Action = async (context) => {
  const { random } = context;
  const payload = buildFieldUpdate(await pickRow(context, 'stores'), {
    name: random.generateText('Store'),
    currency: random.pickItem(['USD', 'EUR']),
    defaultTaxRate: random.pickItem(['0.1', '0.0725']),
    timeZone: random.pickItem(['UTC', 'Asia/Tokyo']),
    salesSource: random.pickItem(['app', 'files']),
  });
  await executeMutation(context, { table: 'stores', op: 'update', payload });
};

const createSupplier: Action = async (context) => {
  await requireFewerRows(context, 4, 'suppliers', 'NOT archived');
  const name = context.random.generateText('Supplier');
  await executeMutation(context, buildSupplierInsert({ name, discountRate: '0.4' }));
};

const editSupplier: Action = async (context) => {
  const { random } = context;
  const payload = buildFieldUpdate(await pickSupplier(context), {
    leadDays: random.pickInteger(1, 30),
    archived: random.pickBoolean(0.3),
  });
  await executeMutation(context, { table: 'suppliers', op: 'update', payload });
};

const deleteSupplier: Action = async (context) => {
  const { id } = await pickSupplier(context);
  await executeMutation(context, { table: 'suppliers', op: 'delete', payload: { id } });
};

export const settingsActions: WeightedOptions<Action> = [
  [1, editStore],
  [5, createSupplier],
  [2, editSupplier],
  [2, deleteSupplier],
];
