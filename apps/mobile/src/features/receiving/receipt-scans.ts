import { MAX_LINE_QTY } from '@spineout/logic';
import { v7 as uuidV7 } from 'uuid';
import type { LocalDatabase } from '@/database/local-database';
import { insertValues } from '@/database/sql';
import type { Session } from '@/state/session';
import { calculateRemainingQty, type DraftLine, readReceiptDraft } from './receipt-draft';

interface LineChange {
  line: Pick<DraftLine, 'productId' | 'purchaseLineId' | 'qtyReceived' | 'scannedQty'>;
  delta: number;
  unitCost?: number;
}

/** Derives one undoable action from the draft's current lines. */
export type DraftAction = (lines: DraftLine[]) => LineChange[];

/** Fills the product's lines for customers first. A surplus copy goes to its last line. */
export function createScanAction(productId: string): DraftAction {
  return (lines) => {
    const productLines = lines.filter((line) => line.productId === productId);
    const openLines = productLines.filter((line) => calculateRemainingQty(line) > 0);
    const linkedLine = openLines.find((line) => line.customerOrderLineId !== null);
    const unorderedLine = { productId, purchaseLineId: null, qtyReceived: 0, scannedQty: 0 };
    return [{ line: linkedLine ?? openLines[0] ?? productLines.at(-1) ?? unorderedLine, delta: 1 }];
  };
}

export function createStepAction(lineId: string, delta: number): DraftAction {
  return (lines) => lines.filter((line) => line.id === lineId).map((line) => ({ line, delta }));
}

export function createEditAction(lineId: string, qty: number, unitCost: number): DraftAction {
  return (lines) =>
    lines
      .filter((line) => line.id === lineId)
      .map((line) => ({ line, delta: qty - line.scannedQty, unitCost }));
}

export function createAllArrivedAction(): DraftAction {
  return (lines) =>
    lines
      .map((line) => ({ line, delta: calculateRemainingQty(line) }))
      .filter(({ delta }) => delta > 0);
}

/** Reads the draft and stores `action` in one transaction, so overlapping scans all count. */
export function recordDraftAction(
  { database, syncEngine }: Pick<Session, 'database' | 'syncEngine'>,
  orderId: string | null,
  action: DraftAction,
): Promise<void> {
  const scannedAt = syncEngine.clock.createTimestamp();
  return database.write(async (transaction) => {
    const { firstScan, lines } = await readReceiptDraft(transaction, orderId);
    const receiptId = firstScan?.receiptId ?? uuidV7();
    const actionId = uuidV7();
    const rows = action(lines).map(({ line, delta, unitCost = null }) => {
      const qty = Math.max(0, Math.min(MAX_LINE_QTY, line.scannedQty + delta));
      return [
        receiptId,
        actionId,
        orderId,
        line.productId,
        line.purchaseLineId,
        qty - line.scannedQty,
        unitCost,
        line.qtyReceived,
        scannedAt,
      ];
    });
    await insertValues(
      transaction,
      `INSERT INTO receipt_scans (receiptId, actionId, poId, productId, purchaseLineId, delta,
         unitCost, previousQtyReceived, scannedAt)`,
      rows,
    );
    transaction.markChanged('receipt_scans');
  });
}

export function undoDraftAction(database: LocalDatabase, orderId: string | null): Promise<void> {
  return database.write(async (transaction) => {
    await transaction.execute(
      `DELETE FROM receipt_scans WHERE actionId =
         (SELECT actionId FROM receipt_scans WHERE poId IS ? ORDER BY sequence DESC LIMIT 1)`,
      [orderId],
    );
    transaction.markChanged('receipt_scans');
  });
}

export function deleteDraftScans(database: LocalDatabase, orderId: string | null): Promise<void> {
  return database.write(async (transaction) => {
    await transaction.execute('DELETE FROM receipt_scans WHERE poId IS ?', [orderId]);
    transaction.markChanged('receipt_scans');
  });
}
