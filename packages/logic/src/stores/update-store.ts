import { storeSchema } from '../entities/store';
import { getCurrencyDecimalPlaces } from '../money/currency';
import { defineHandler } from '../mutations/define-handler';
import { mergeFieldUpdate, updatePayloadSchema } from '../mutations/field-update';
import { requireAdmin, requireRow } from '../mutations/guards';
import type { MutationContext } from '../mutations/mutation-context';
import { MutationError } from '../mutations/mutation-error';
import { hasOrderAmounts } from '../orders/stored-amounts';

const changesSchema = storeSchema
  .pick({ name: true, currency: true, defaultTaxRate: true, timeZone: true, salesSource: true })
  .partial()
  .strict();

export const updateStore = defineHandler({
  table: 'stores',
  op: 'update',
  payloadSchema: updatePayloadSchema.extend({ changes: changesSchema }),

  async apply(context, payload) {
    requireAdmin(context, 'changing store settings');
    const store = await requireRow(context, 'stores', payload.id);
    const { row, outcome } = mergeFieldUpdate(context, 'stores', store, payload);

    const hasSameDecimalPlaces =
      getCurrencyDecimalPlaces(row.currency) === getCurrencyDecimalPlaces(store.currency);
    if (!hasSameDecimalPlaces && (await hasStoredAmounts(context))) {
      throw new MutationError(
        'currency_decimals_differ',
        `currency ${row.currency} has other decimal places than ${store.currency}, and amounts exist`,
      );
    }

    context.unitOfWork.putRow('stores', row);
    return outcome;
  },
});

async function hasStoredAmounts(context: MutationContext): Promise<boolean> {
  const { unitOfWork, actor } = context;
  const products = await unitOfWork.findRows('products', 'storeId', actor.storeId);
  if (products.some((product) => product.retailPrice > 0 || product.costPrice > 0)) return true;
  const productIds = products.map((product) => product.id);
  return hasOrderAmounts(context, productIds);
}
