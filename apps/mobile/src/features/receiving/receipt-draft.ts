import { calculateOutstandingQty } from '@spineout/logic';
import type { LocalTableName, SqlExecutor } from '@/database/local-database';
import { selectAll } from '@/database/sql';
import { LINE_PRODUCT_COLUMNS, type LineProduct } from '@/features/orders/line-product';
import { sumBy } from '@/features/orders/quantities';
import {
  findPurchaseOrder,
  PURCHASE_ORDER_TABLES,
  type PurchaseOrderDetail,
} from '@/features/purchase-orders/purchase-order-queries';

/** A purchase line or an unordered product, with its unconfirmed scans. */
export interface DraftLine extends LineProduct {
  /** The purchase line's id, or the product's id if it has no line. */
  id: string;
  productId: string;
  purchaseLineId: string | null;
  customerOrderLineId: string | null;
  qtyOrdered: number;
  /** The quantity of earlier, confirmed receipts. */
  qtyReceived: number;
  scannedQty: number;
  unitCost: number;
}

export interface ReceiptDraft {
  orderId: string | null;
  order: PurchaseOrderDetail | null;
  /** Null until the first scan. It provides the receipt's id and `occurredAt`. */
  firstScan: { receiptId: string; scannedAt: string } | null;
  lines: DraftLine[];
  /** True if a line's `qtyReceived` changed after it was scanned. */
  hasConcurrentReceipt: boolean;
}

interface ScanRow extends LineProduct {
  receiptId: string;
  productId: string;
  purchaseLineId: string | null;
  delta: number;
  unitCost: number | null;
  costPrice: number;
  previousQtyReceived: number;
  scannedAt: string;
}

export const RECEIPT_DRAFT_TABLES: LocalTableName[] = [
  ...PURCHASE_ORDER_TABLES,
  'receipt_scans',
  'receipts',
  'customer_order_lines',
];

/** Returns the copies still to come. The result is negative for an over-receipt. */
export function calculateRemainingQty(line: DraftLine): number {
  return line.qtyOrdered - line.qtyReceived - line.scannedQty;
}

/** Returns how many of the scanned copies exceed the ordered quantity. */
export function calculateExcessQty(line: DraftLine): number {
  return Math.min(line.scannedQty, Math.max(0, -calculateRemainingQty(line)));
}

export function sumDraftQuantities({ lines }: ReceiptDraft): {
  expectedQty: number;
  scannedQty: number;
  remainingQty: number;
} {
  return {
    expectedQty: sumBy(lines, calculateOutstandingQty),
    scannedQty: sumBy(lines, (line) => line.scannedQty),
    remainingQty: sumBy(lines, (line) => Math.max(0, calculateRemainingQty(line))),
  };
}

export async function readReceiptDraft(
  executor: SqlExecutor,
  orderId: string | null,
): Promise<ReceiptDraft> {
  const order = orderId === null ? null : await findPurchaseOrder(executor, orderId);
  const linesById = new Map<string, DraftLine>();
  for (const line of order?.lines ?? []) {
    linesById.set(line.id, { ...line, purchaseLineId: line.id, scannedQty: 0 });
  }

  const scans = await listUnconfirmedScans(executor, orderId);
  let hasConcurrentReceipt = false;
  for (const scan of scans) {
    const line = linesById.get(scan.purchaseLineId ?? scan.productId) ?? buildUnorderedLine(scan);
    line.scannedQty += scan.delta;
    line.unitCost = scan.unitCost ?? line.unitCost;
    linesById.set(line.id, line);
    if (scan.previousQtyReceived !== line.qtyReceived) hasConcurrentReceipt = true;
  }

  const lines = [...linesById.values()];
  const unorderedLines = lines.filter(
    (line) => line.purchaseLineId === null && line.scannedQty > 0,
  );
  const orderedLines = lines.filter((line) => line.purchaseLineId !== null);
  return {
    orderId,
    order,
    firstScan: scans[0] ?? null,
    lines: [...unorderedLines.reverse(), ...orderedLines],
    hasConcurrentReceipt,
  };
}

/** Omits scans whose receipt exists: the app can stop between storing it and deleting them. */
function listUnconfirmedScans(executor: SqlExecutor, orderId: string | null): Promise<ScanRow[]> {
  return selectAll(
    executor,
    `SELECT receiptId, purchaseLineId, delta, unitCost, previousQtyReceived, scannedAt,
            product.id AS productId, product.costPrice, ${LINE_PRODUCT_COLUMNS}
     FROM receipt_scans AS scan
     LEFT JOIN product_aliases AS alias ON alias.id = scan.productId
     JOIN products AS product ON product.id = coalesce(alias.productId, scan.productId)
     WHERE scan.poId IS ? AND NOT EXISTS (SELECT 1 FROM receipts WHERE id = scan.receiptId)
     ORDER BY sequence`,
    [orderId],
  );
}

function buildUnorderedLine({
  productId,
  purchaseLineId,
  kind,
  code,
  title,
  costPrice,
}: ScanRow): DraftLine {
  return {
    id: purchaseLineId ?? productId,
    productId,
    kind,
    code,
    title,
    purchaseLineId: null,
    customerOrderLineId: null,
    qtyOrdered: 0,
    qtyReceived: 0,
    scannedQty: 0,
    unitCost: costPrice,
  };
}
