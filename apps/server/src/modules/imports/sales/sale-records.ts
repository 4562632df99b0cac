import { and, eq, sql } from 'drizzle-orm';
import { createRowReader } from '../../../database/row-reader';
import { importedSales } from '../../../database/schema';
import type { ImportContext } from '../run-import';
import { SalesLedger, type SaleRecord } from './sales-ledger';
import type { StoreCalendar } from './store-calendar';

export async function hasImportedSales({ transaction, actor }: ImportContext): Promise<boolean> {
  const records = await transaction
    .select({ id: importedSales.id })
    .from(importedSales)
    .where(eq(importedSales.storeId, actor.storeId))
    .limit(1);
  return records.length > 0;
}

/**
 * Sets `saleDate` of each known transaction in `records` to the date of its earlier import, so
 * that a file with no dates is not posted again when the user chooses another date for it.
 */
export async function restoreTransactionDates(
  { transaction, actor }: ImportContext,
  records: SaleRecord[],
): Promise<void> {
  const ids = records.filter((record) => !record.isDailyTotal).map((record) => record.id);
  const importedRecords = await transaction
    .select()
    .from(importedSales)
    .where(
      and(
        eq(importedSales.storeId, actor.storeId),
        sql`${importedSales.id} = any(${sql.param(ids)})`,
      ),
    );
  const datesById = new Map(importedRecords.map((record) => [record.id, record.saleDate]));
  for (const record of records) record.saleDate = datesById.get(record.id) ?? record.saleDate;
}

export async function loadSalesLedger(
  { transaction, actor }: ImportContext,
  calendar: StoreCalendar,
  fileRecords: SaleRecord[],
): Promise<SalesLedger> {
  const dates = [...new Set(fileRecords.map((record) => record.saleDate))].sort();
  const [firstDate] = dates;
  if (firstDate === undefined) return new SalesLedger([], [], calendar);

  const records = await transaction
    .select()
    .from(importedSales)
    .where(
      and(
        eq(importedSales.storeId, actor.storeId),
        sql`${importedSales.saleDate} = any(${sql.param(dates)})`,
      ),
    );
  const previousDayEnd = new Date(Date.parse(calendar.getDay(firstDate).start) - 1).toISOString();
  const movements = await createRowReader(transaction, actor.storeId).readMovementsAfter(
    previousDayEnd,
  );
  return new SalesLedger(records, movements, calendar);
}

export async function saveSalesLedger(
  { transaction, actor }: ImportContext,
  ledger: SalesLedger,
): Promise<void> {
  await transaction.execute(sql`
    insert into imported_sales (store_id, sale_date, id, product_id, is_refund, is_daily_total, qty)
    select ${actor.storeId}::uuid, source.*
    from json_to_recordset(${JSON.stringify(ledger.listChangedRecords())}) as source(
      "saleDate" date, id uuid, "productId" uuid, "isRefund" bool, "isDailyTotal" bool, qty int)
    on conflict (store_id, sale_date, id) do update set qty = excluded.qty`);
}
