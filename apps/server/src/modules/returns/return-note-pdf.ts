import {
  calculateReturnCredit,
  compareByCreation,
  findCitedReceipt,
  requireRow,
  UnitOfWork,
  type BatchContext,
  type Receipt,
  type SupplierReturnStatus,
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
    { header: texts.code, widthRatio: 0.16 },
    { header: texts.title, widthRatio: 0.3 },
    { header: texts.invoice, widthRatio: 0.18 },
    { header: texts.qty, widthRatio: 0.07, align: 'right' },
    { header: texts.unitCost, widthRatio: 0.14, align: 'right' },
    { header: texts.amount, widthRatio: 0.15, align: 'right' },
  ];
}

export async function renderReturnNotePdf(
  { database, actor, now }: ActorContext,
  returnId: string,
  { paperSize, language }: DocumentOptions,
): Promise<{ fileName: string; content: Buffer }> {
  const unitOfWork = new UnitOfWork(createRowReader(database, actor.storeId));
  const context = { unitOfWork, actor, now };
  const supplierReturn = await requireRow(context, 'supplier_returns', returnId);
  const store = await requireRow(context, 'stores', actor.storeId);
  const supplier = await requireRow(context, 'suppliers', supplierReturn.supplierId);
  const lines = await unitOfWork.findRows('return_lines', 'returnId', returnId);
  const productIds = lines.map((line) => line.productId);
  await unitOfWork.preloadRows('products', 'id', productIds);
  await unitOfWork.preloadRows('receipt_lines', 'productId', productIds);
  await unitOfWork.preloadRows('receipts', 'supplierId', [supplier.id]);

  const texts = DOCUMENT_TEXTS[language];
  const formatAmount = createAmountFormatter(store.currency, language);
  const formatDate = createDateFormatter(store.timeZone, language);
  const rows: string[][] = [];
  for (const { productId, qty, unitCost } of lines.sort(compareByCreation)) {
    const { code, title, author } = await requireRow(context, 'products', productId);
    const receipt = findCitedReceipt(supplierReturn, await listProductReceipts(context, productId));
    const invoice = receipt ? joinLines(receipt.invoiceNumber, formatDate(receipt.occurredAt)) : '';
    const amounts = [unitCost, qty * unitCost].map(formatAmount);
    rows.push([code, joinLines(title, author), invoice, String(qty), ...amounts]);
  }

  const title = texts.returnNote + getTitleSuffix(texts, supplierReturn.status);
  const content = await renderPdf({ title, paperSize }, async (document) => {
    drawSupplierFields(document, texts, { store, supplier });
    drawField(document, texts.authorizationNumber, supplierReturn.reference);
    drawField(document, texts.date, formatDate(supplierReturn.confirmedAt ?? now));
    await drawTable(document, buildColumns(texts), rows);
    drawSummary(document, [[texts.credit, formatAmount(calculateReturnCredit(lines))]]);
  });
  return { fileName: 'return-note.pdf', content };
}

function getTitleSuffix(texts: DocumentTexts, status: SupplierReturnStatus): string {
  if (status === 'cancelled') return texts.cancelledSuffix;
  return status === 'draft' ? texts.draftSuffix : '';
}

async function listProductReceipts(context: BatchContext, productId: string): Promise<Receipt[]> {
  const receipts: Receipt[] = [];
  for (const line of await context.unitOfWork.findRows('receipt_lines', 'productId', productId)) {
    receipts.push(await requireRow(context, 'receipts', line.receiptId));
  }
  return receipts;
}
