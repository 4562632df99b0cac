import { formatCsv } from '@spineout/logic';
import type { TFunction } from 'i18next';
import { formatCsvAmount, formatCsvDate } from '@/features/documents/csv-formats';
import type { ReturnDetail } from './return-queries';

export function formatReturnCsv(
  t: TFunction,
  { lines, receiptsByProductId, reference }: ReturnDetail,
  currency: string,
): string {
  const header = [
    t('products.fields.code'),
    t('products.fields.title'),
    t('products.fields.location'),
    t('orders.lines.qty'),
    t('orders.lines.unitCost'),
    t('orders.purchase.document.amount'),
    t('common.currency'),
    t('returns.receivedColumn'),
    t('returns.invoiceColumn'),
    t('returns.reference'),
  ];
  const rows = lines.map(({ productId, code, title, location, qty, unitCost }) => {
    const receipt = receiptsByProductId[productId];
    const amounts = [unitCost, qty * unitCost].map((amount) => formatCsvAmount(amount, currency));
    const receiptCells = [formatCsvDate(receipt?.occurredAt), receipt?.invoiceNumber ?? null];
    return [code, title, location, qty, ...amounts, currency, ...receiptCells, reference];
  });
  return formatCsv([header, ...rows]);
}
