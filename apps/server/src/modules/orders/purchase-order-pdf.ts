import {
  calculatePurchaseTotals,
  compareByCreation,
  isPurchaseOrderEditable,
  requireRow,
  UnitOfWork,
  type PurchaseOrderStatus,
} from '@spineout/logic';
import { createRowReader } from '../../database/row-reader';
import type { ActorContext } from '../../database/store-transaction';
import { drawField, renderPdf } from '../../pdf/document';
import { createAmountFormatter, createDateFormatter, joinLines } from '../../pdf/format';
import type { DocumentOptions } from '../../pdf/schemas';
import { drawSupplierFields } from '../../pdf/supplier-fields';
import { drawSummary, drawTable, type TableColumn } from '../../pdf/table';
import { DOCUMENT_TEXTS, type DocumentTexts } from '../../pdf/translations';

function buildColumns(texts: DocumentTexts): TableColumn[] {
  return [
    { header: texts.code, widthRatio: 0.19 },
    { header: texts.title, widthRatio: 0.43 },
    { header: texts.qty, widthRatio: 0.07, align: 'right' },
    { header: texts.unitCost, widthRatio: 0.14, align: 'right' },
    { header: texts.amount, widthRatio: 0.17, align: 'right' },
  ];
}

export async function renderPurchaseOrderPdf(
  { database, actor, now }: ActorContext,
  orderId: string,
  { paperSize, language }: DocumentOptions,
): Promise<{ fileName: string; content: Buffer }> {
  const unitOfWork = new UnitOfWork(createRowReader(database, actor.storeId));
  const context = { unitOfWork, actor, now };
  const order = await requireRow(context, 'purchase_orders', orderId);
  const store = await requireRow(context, 'stores', actor.storeId);
  const supplier = await requireRow(context, 'suppliers', order.supplierId);
  const lines = await unitOfWork.findRows('purchase_lines', 'poId', orderId);
  const productIds = lines.map((line) => line.productId);
  await unitOfWork.preloadRows('products', 'id', productIds);

  const texts = DOCUMENT_TEXTS[language];
  const formatAmount = createAmountFormatter(store.currency, language);
  const formatDate = createDateFormatter(store.timeZone, language);
  const rows: string[][] = [];
  for (const { productId, qtyOrdered, unitCost } of lines.sort(compareByCreation)) {
    const { code, title, author } = await requireRow(context, 'products', productId);
    const amounts = [unitCost, qtyOrdered * unitCost].map(formatAmount);
    rows.push([code, joinLines(title, author), String(qtyOrdered), ...amounts]);
  }

  const { subtotal, tax, total } = calculatePurchaseTotals(lines);
  const title = `${texts.purchaseOrder} ${order.number}${getTitleSuffix(texts, order.status)}`;
  const content = await renderPdf({ title, paperSize }, async (document) => {
    drawSupplierFields(document, texts, { store, supplier });
    drawField(document, texts.date, formatDate(order.sentAt ?? now));
    drawField(document, texts.note, order.note);
    await drawTable(document, buildColumns(texts), rows);
    drawSummary(document, [
      [texts.subtotal, formatAmount(subtotal)],
      [texts.tax, formatAmount(tax)],
      [texts.total, formatAmount(total)],
    ]);
  });
  return { fileName: `order-${order.number}.pdf`, content };
}

/** Marks an order that the supplier must not deliver. */
function getTitleSuffix(texts: DocumentTexts, status: PurchaseOrderStatus): string {
  if (status === 'cancelled') return texts.cancelledSuffix;
  return isPurchaseOrderEditable(status) ? texts.draftSuffix : '';
}
