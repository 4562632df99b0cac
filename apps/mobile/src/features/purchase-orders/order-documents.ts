import { calculatePurchaseTotals, formatCsv, type Store } from '@spineout/logic';
import type { TFunction } from 'i18next';
import { formatCsvAmount } from '@/features/documents/csv-formats';
import { formatOrderName } from './purchase-order-display';
import type { PurchaseOrderDetail } from './purchase-order-queries';

export function formatOrderCsv(t: TFunction, order: PurchaseOrderDetail, store: Store): string {
  const header = [
    t('products.fields.code'),
    t('products.fields.title'),
    t('orders.lines.qty'),
    t('orders.lines.unitCost'),
    t('orders.purchase.document.amount'),
    t('orders.tax'),
    t('common.currency'),
  ];
  const rows = order.lines.map((line) => {
    const { subtotal, tax } = calculatePurchaseTotals([line]);
    const amounts = [line.unitCost, subtotal, tax].map((amount) =>
      formatCsvAmount(amount, store.currency),
    );
    return [line.code, line.title, line.qtyOrdered, ...amounts, store.currency];
  });
  return formatCsv([header, ...rows]);
}

/** One `code,quantity` row per code, with no header or byte order mark, as upload forms expect. */
export function formatCodeList(order: PurchaseOrderDetail): string {
  const qtyByCode = new Map<string, number>();
  for (const { code, qtyOrdered } of order.lines) {
    qtyByCode.set(code, (qtyByCode.get(code) ?? 0) + qtyOrdered);
  }
  return [...qtyByCode].map(([code, qty]) => `${code},${qty}\r\n`).join('');
}

export function formatOrderText(
  t: TFunction,
  order: PurchaseOrderDetail,
  store: Store,
  formatMoney: (amount: number) => string,
): string {
  const { name, accountNumber } = order.supplier;
  const heading: string[] = [
    t('orders.purchase.document.heading', {
      order: formatOrderName(t, order.number),
      store: store.name,
    }),
    t('orders.purchase.document.recipient', { supplier: name }),
  ];
  if (accountNumber !== null)
    heading.push(t('orders.purchase.document.account', { accountNumber }));
  if (order.note !== null) heading.push(order.note);

  const lines = order.lines.map(({ qtyOrdered, code, title }) =>
    t('orders.purchase.document.line', { qty: qtyOrdered, code, title }),
  );
  const total = formatMoney(calculatePurchaseTotals(order.lines).total);
  return [...heading, '', ...lines, '', t('orders.purchase.document.total', { total })].join('\n');
}
