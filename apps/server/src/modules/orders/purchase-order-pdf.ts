import {
  calculatePurchaseTotals,
  compareByCreation,
  requireRow,
  UnitOfWork,
} from '@spineout/logic';
import { createRowReader } from '../../database/row-reader';
import type { ActorContext } from '../../database/store-transaction';
import { drawField, renderPdf, type PaperSize } from '../../pdf/document';
import { createAmountFormatter, joinLines } from '../../pdf/format';
import { drawSummary, drawTable, type TableColumn } from '../../pdf/table';

const COLUMNS: TableColumn[] = [
  { header: 'ISBN / CODE', widthRatio: 0.19 },
  { header: 'TITLE', widthRatio: 0.43 },
  { header: 'QTY', widthRatio: 0.07, align: 'right' },
  { header: 'UNIT COST', widthRatio: 0.14, align: 'right' },
  { header: 'AMOUNT', widthRatio: 0.17, align: 'right' },
];

export async function renderPurchaseOrderPdf(
  { database, actor, now }: ActorContext,
  orderId: string,
  paperSize: PaperSize,
): Promise<{ fileName: string; content: Buffer }> {
  const unitOfWork = new UnitOfWork(createRowReader(database, actor.storeId));
  const context = { unitOfWork, actor, now };
  const order = await requireRow(context, 'purchase_orders', orderId);
  const store = await requireRow(context, 'stores', actor.storeId);
  const supplier = await requireRow(context, 'suppliers', order.supplierId);
  const lines = await unitOfWork.findRows('purchase_lines', 'poId', orderId);
  const productIds = lines.map((line) => line.productId);
  await unitOfWork.preloadRows('products', 'id', productIds);

  const formatAmount = createAmountFormatter(store.currency);
  const rows: string[][] = [];
  for (const { productId, qtyOrdered, unitCost } of lines.sort(compareByCreation)) {
    const { code, title, author } = await requireRow(context, 'products', productId);
    const amounts = [unitCost, qtyOrdered * unitCost].map(formatAmount);
    rows.push([code, joinLines(title, author), String(qtyOrdered), ...amounts]);
  }

  const { subtotal, tax, total } = calculatePurchaseTotals(lines);
  const dateFormat = new Intl.DateTimeFormat('en', { dateStyle: 'long', timeZone: store.timeZone });
  const title = `Purchase order ${order.number}`;
  const content = await renderPdf({ title, paperSize }, (document) => {
    drawField(document, 'FROM', store.name);
    drawField(document, 'TO', supplier.name);
    drawField(document, 'ACCOUNT NUMBER', supplier.accountNumber);
    drawField(document, 'DATE', dateFormat.format(new Date(order.sentAt ?? now)));
    drawField(document, 'NOTE', order.note);
    drawTable(document, COLUMNS, rows);
    drawSummary(document, [
      ['Subtotal', formatAmount(subtotal)],
      ['Tax', formatAmount(tax)],
      ['Total', formatAmount(total)],
    ]);
  });
  return { fileName: `order-${order.number}.pdf`, content };
}
