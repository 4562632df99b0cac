import { getResponseData } from '@/api/api-client';
import type { WeightedOptions } from '../support/random';
import { countEvent } from '../support/simulation';
import {
  pickProduct,
  pickRow,
  requireCopies,
  runOnlineOperation,
  type Action,
  type ActionContext,
} from './action-context';

function buildUpload(csv: string, options: object = {}) {
  const form = new FormData();
  form.set('options', JSON.stringify(options));
  form.set('file', new Blob([csv]), 'file.csv');
  return { body: { file: csv }, bodySerializer: () => form };
}

/** Call it after the sync, which may bring another code. */
async function readActiveCode(context: ActionContext, productId: string): Promise<string> {
  return (await pickRow(context, 'products', 'id = ? AND NOT archived', [productId])).code;
}

const importStockFile: Action = async (context) => {
  const { id: productId } = await pickProduct(context);
  const { qty, observations } = context.shelves.getShelf(productId);
  const time = context.backend.clock.getTimestamp();
  const { updatedCount } = await runOnlineOperation(context, async (api) => {
    const csv = `Barcode,On hand\n${await readActiveCode(context, productId)},${qty}\n`;
    return getResponseData(
      api.POST('/imports/products', buildUpload(csv, { overwriteStock: true })),
    );
  });
  observations.push({ startTime: time, endTime: time, qty, isRecorded: () => updatedCount > 0 });
};

const importSalesFile: Action = async (context) => {
  const { id: productId } = await pickProduct(context);
  requireCopies(context, [{ productId, qty: 1 }]);
  const time = context.backend.clock.getTimestamp();
  const transactionId = context.random.generateText('Transaction');
  const { postedCount } = await runOnlineOperation(context, async (api) => {
    const code = await readActiveCode(context, productId);
    const csv = `Barcode,Qty,Date,Transaction ID\n${code},1,${time},${transactionId}\n`;
    return getResponseData(api.POST('/imports/sales', buildUpload(csv)));
  });
  // The import posts nothing for a row that it matches with that day's sales in the app.
  context.shelves.moveCopies({ productId, time, delta: -1, isRecorded: () => postedCount > 0 });
  if (postedCount > 0) countEvent(context, 'import.postedSale');
};

export const importActions: WeightedOptions<Action> = [
  [1, importStockFile],
  [2, importSalesFile],
];
