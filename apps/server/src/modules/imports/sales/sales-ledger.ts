import type { StockMovement } from '@spineout/logic';
import type { importedSales } from '../../../database/schema';
import type { StoreCalendar } from './store-calendar';

/** `qty` is positive, also for a refund. */
export type SaleRecord = Omit<typeof importedSales.$inferSelect, 'storeId'>;

/** The quantities of one product, day and direction. */
interface DayTotals {
  /** The copies that stock movements record, from the app and from files. */
  movedQty: number;
  itemizedQty: number;
  dailyTotalQty: number;
}

export interface SaleAssessment {
  /** The copies that no earlier file reported. */
  newQty: number;
  /** The part of `newQty` that no stock movement records yet. */
  unpostedQty: number;
}

/** Decides how much of each row is new, given earlier files and the sales recorded in the app. */
export class SalesLedger {
  private readonly importedQtyByKey = new Map<string, number>();
  /** Rows that share a key are summed, so their order in a later file does not matter. */
  private readonly fileRecordsByKey = new Map<string, SaleRecord>();
  private readonly totalsByDay = new Map<string, DayTotals>();

  constructor(importedRecords: SaleRecord[], movements: StockMovement[], calendar: StoreCalendar) {
    for (const record of importedRecords) {
      this.importedQtyByKey.set(getRecordKey(record), record.qty);
      this.getDayTotals(record)[getTotalName(record)] += record.qty;
    }
    for (const { productId, delta, reason, refId, occurredAt } of movements) {
      if (reason !== 'sale_adjust' && reason !== 'customer_pickup') continue;
      // An undo reduces the total of the movement that it reverses.
      const isUndo = reason === 'sale_adjust' && refId !== null;
      const isRefund = isUndo ? delta < 0 : delta > 0;
      const totals = this.getDayTotals({
        productId,
        isRefund,
        saleDate: calendar.getDate(occurredAt),
      });
      totals.movedQty += isRefund ? delta : -delta;
    }
  }

  assessSale(sale: SaleRecord): SaleAssessment {
    const key = getRecordKey(sale);
    const earlierFileQty = this.fileRecordsByKey.get(key)?.qty ?? 0;
    const remainingImportedQty = Math.max(
      0,
      (this.importedQtyByKey.get(key) ?? 0) - earlierFileQty,
    );
    const newQty = Math.max(0, sale.qty - remainingImportedQty);

    // Movements beyond those of this kind of file come from the app, or from the other kind: a
    // daily summary and an itemized report describe the same sales.
    const totals = this.getDayTotals(sale);
    const offsetQty = Math.max(0, totals.movedQty - totals[getTotalName(sale)]);
    return { newQty, unpostedQty: Math.max(0, newQty - offsetQty) };
  }

  recordSale(sale: SaleRecord, { newQty, unpostedQty }: SaleAssessment): void {
    const key = getRecordKey(sale);
    const earlierFileQty = this.fileRecordsByKey.get(key)?.qty ?? 0;
    this.fileRecordsByKey.set(key, { ...sale, qty: earlierFileQty + sale.qty });
    const totals = this.getDayTotals(sale);
    totals[getTotalName(sale)] += newQty;
    totals.movedQty += unpostedQty;
  }

  /** Returns the records whose quantity exceeds that of earlier files. */
  listChangedRecords(): SaleRecord[] {
    return [...this.fileRecordsByKey.values()].filter(
      (record) => record.qty > (this.importedQtyByKey.get(getRecordKey(record)) ?? 0),
    );
  }

  private getDayTotals(day: Pick<SaleRecord, 'productId' | 'saleDate' | 'isRefund'>): DayTotals {
    const key = `${day.productId}/${day.saleDate}/${day.isRefund}`;
    const totals = this.totalsByDay.get(key) ?? { movedQty: 0, itemizedQty: 0, dailyTotalQty: 0 };
    this.totalsByDay.set(key, totals);
    return totals;
  }
}

function getRecordKey({ saleDate, id }: SaleRecord): string {
  return `${saleDate}/${id}`;
}

function getTotalName({ isDailyTotal }: SaleRecord): 'dailyTotalQty' | 'itemizedQty' {
  return isDailyTotal ? 'dailyTotalQty' : 'itemizedQty';
}
