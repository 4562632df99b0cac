import {
  calculateReturnCredit,
  compareByCreation,
  findCitedReceipt,
  requireRow,
  UnitOfWork,
  type BatchContext,
  type Receipt,
} from '@spineout/logic';
import { createRowReader } from '../../database/row-reader';
import type { ActorContext } from '../../database/store-transaction';
import { drawField, renderPdf, type PaperSize } from '../../pdf/document';
import { createAmountFormatter, joinLines } from '../../pdf/format';
import { drawSummary, drawTable, type TableColumn } from '../../pdf/table';

const COLUMNS: TableColumn[] = [
  { header: 'ISBN / CODE', widthRatio: 0.18 },
  { header: 'TITLE', widthRatio: 0.3 },
  { header: 'INVOICE', widthRatio: 0.17 },
  { header: 'QTY', widthRatio: 0.07, align: 'right' },
  { header: 'UNIT COST', widthRatio: 0.13, align: 'right' },
  { header: 'AMOUNT', widthRatio: 0.15, align: 'right' },
];

export async function renderReturnNotePdf(
  { database, actor, now }: ActorContext,
  returnId: string,
  paperSize: PaperSize,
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

  const formatAmount = createAmountFormatter(store.currency);
  const dateFormat = new Intl.DateTimeFormat('en', {
    dateStyle: 'medium',
    timeZone: store.timeZone,
  });
  const formatDate = (timestamp: string): string => dateFormat.format(new Date(timestamp));
  const rows: string[][] = [];
  for (const { productId, qty, unitCost } of lines.sort(compareByCreation)) {
    const { code, title, author } = await requireRow(context, 'products', productId);
    const receipt = findCitedReceipt(supplierReturn, await listProductReceipts(context, productId));
    const invoice = receipt ? joinLines(receipt.invoiceNumber, formatDate(receipt.occurredAt)) : '';
    const amounts = [unitCost, qty * unitCost].map(formatAmount);
    rows.push([code, joinLines(title, author), invoice, String(qty), ...amounts]);
  }

  const title =
    supplierReturn.confirmedAt === null ? `Return note (${supplierReturn.status})` : 'Return note';
  const content = await renderPdf({ title, paperSize }, (document) => {
    drawField(document, 'FROM', store.name);
    drawField(document, 'TO', supplier.name);
    drawField(document, 'ACCOUNT NUMBER', supplier.accountNumber);
    drawField(document, 'AUTHORIZATION NUMBER', supplierReturn.reference);
    drawField(document, 'DATE', formatDate(supplierReturn.confirmedAt ?? now));
    drawTable(document, COLUMNS, rows);
    drawSummary(document, [['Credit before tax', formatAmount(calculateReturnCredit(lines))]]);
  });
  return { fileName: 'return-note.pdf', content };
}

async function listProductReceipts(context: BatchContext, productId: string): Promise<Receipt[]> {
  const receipts: Receipt[] = [];
  for (const line of await context.unitOfWork.findRows('receipt_lines', 'productId', productId)) {
    receipts.push(await requireRow(context, 'receipts', line.receiptId));
  }
  return receipts;
}
