import { clampToNow, postStockMovement, type MutationContext, type Product } from '@spineout/logic';
import { v7 as uuidV7 } from 'uuid';
import type { SessionContext } from '../../../http/route';
import { readSpreadsheet } from '../../../spreadsheet/read-spreadsheet';
import { SAMPLE_ROW_COUNT } from '../file-report';
import { ProductIndex } from '../product-index';
import { readStore } from '../../stores/read-store';
import { runImport, type ImportRequest } from '../run-import';
import type { SalesOptions, SalesReport } from '../schemas';
import { matchSaleRows, type MatchedSale } from './match-sales';
import {
  hasImportedSales,
  loadSalesLedger,
  restoreTransactionDates,
  saveSalesLedger,
} from './sale-records';
import { parseSalesFile, type SalesFile } from './sale-rows';
import type { SalesLedger } from './sales-ledger';
import { StoreCalendar } from './store-calendar';

interface SalesImport {
  context: MutationContext;
  calendar: StoreCalendar;
  ledger: SalesLedger;
  report: SalesReport;
}

export async function importSales(
  session: SessionContext,
  { file, options, isDryRun }: ImportRequest<SalesOptions>,
): Promise<SalesReport> {
  const store = await readStore(session);
  const calendar = new StoreCalendar(store.timeZone);
  const sheet = await readSpreadsheet(file, options.encoding);
  const { reader, rows, fileReport } = parseSalesFile(sheet, options, calendar, session.now);
  const { missingInput } = fileReport;

  return runImport(session, { isDryRun, missingInput }, async (context) => {
    const report = createSalesReport(fileReport, !(await hasImportedSales(context)));
    const products = await context.unitOfWork.findRows('products', 'storeId', store.id);
    const sales = matchSaleRows(reader, report, rows, new ProductIndex(products));
    const records = sales.map((sale) => sale.record);
    if (!report.hasDates) await restoreTransactionDates(context, records);

    const ledger = await loadSalesLedger(context, calendar, records);
    for (const sale of sales) await importSale({ context, calendar, ledger, report }, sale);
    if (!isDryRun) await saveSalesLedger(context, ledger);
    return report;
  });
}

async function importSale(
  salesImport: SalesImport,
  { row, product, record }: MatchedSale,
): Promise<void> {
  const { calendar, ledger, report } = salesImport;
  const { qty } = row;
  const { rowNumber } = row.source;
  const { saleDate } = record;
  const { kind, code, title, lastCountedAt } = product;
  if (qty === 0) {
    report.ignoredCount++;
    return;
  }

  const assessment = ledger.assessSale(record);
  const day = calendar.getDay(saleDate);
  const wasCountedThatDay =
    lastCountedAt !== null && lastCountedAt >= day.start && lastCountedAt <= day.end;
  // Without a time of day, it is unknown whether the count already reflects the sale.
  if (assessment.unpostedQty > 0 && row.soldAt === null && wasCountedThatDay) {
    report.recountRows.push({ rowNumber, title, productId: product.id });
    return;
  }

  ledger.recordSale(record, assessment);
  if (assessment.newQty === 0) {
    report.alreadyImportedCount++;
  } else if (assessment.unpostedQty === 0) {
    report.offsetCount++;
  } else {
    if (report.sampleRows.length < SAMPLE_ROW_COUNT) {
      report.sampleRows.push({ rowNumber, kind, code, title, saleDate, qty });
    }
    const signedQty = Math.sign(qty) * assessment.unpostedQty;
    await postSale(salesImport, product, signedQty, row.soldAt ?? day.end);
  }
}

/** A negative `qty` is a refund. */
async function postSale(
  { context, report }: SalesImport,
  product: Product,
  qty: number,
  soldAt: string,
): Promise<void> {
  const occurredAt = clampToNow(context, soldAt);
  await postStockMovement(context, {
    id: uuidV7(),
    productId: product.id,
    delta: -qty,
    reason: 'sale_adjust',
    refId: null,
    note: null,
    occurredAt,
  });

  report.postedCount++;
  if (qty > 0) report.soldQty += qty;
  else report.refundedQty -= qty;
  if (product.lastCountedAt !== null && occurredAt < product.lastCountedAt)
    report.beforeCountCount++;
}

function createSalesReport(
  fileReport: SalesFile['fileReport'],
  isFirstImport: boolean,
): SalesReport {
  return {
    ...fileReport,
    isFirstImport,
    postedCount: 0,
    alreadyImportedCount: 0,
    offsetCount: 0,
    ignoredCount: 0,
    beforeCountCount: 0,
    soldQty: 0,
    refundedQty: 0,
    recountRows: [],
    sampleRows: [],
  };
}
