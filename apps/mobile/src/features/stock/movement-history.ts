import type { StockMovement } from '@spineout/logic';
import type { LocalTableName, SqlExecutor } from '@/database/local-database';
import { selectAll } from '@/database/sql';

export type MovementKind =
  | 'sale'
  | 'saleUndo'
  | 'refund'
  | 'receipt'
  | 'pickup'
  | 'supplierReturn'
  | 'count'
  | 'alreadyCounted'
  | 'quantitySet'
  | 'writeOff'
  | 'writeOffUndo';

export interface HistoryEntry extends Pick<
  StockMovement,
  'id' | 'delta' | 'reason' | 'refId' | 'note' | 'occurredAt'
> {
  isCorrection: 0 | 1;
  /** 1 if `refId` is another movement, which this one reverses or corrects. */
  isReversal: 0 | 1;
  memberName: string | null;
  /** Set if `refId` is a numbered purchase order. */
  orderNumber: number | null;
  /** Set if `refId` is a customer order. */
  customerLabel: string | null;
}

export const HISTORY_TABLES: LocalTableName[] = [
  'stock_movements',
  'members',
  'purchase_orders',
  'customer_orders',
];

/** Returns the product's latest movements, newest first. */
export function listHistoryEntries(
  executor: SqlExecutor,
  productId: string,
  limit: number,
): Promise<HistoryEntry[]> {
  return selectAll(
    executor,
    `SELECT id, delta, reason, refId, note, occurredAt, isCorrection,
            EXISTS (SELECT 1 FROM stock_movements WHERE id = movement.refId) AS isReversal,
            (SELECT number FROM purchase_orders WHERE id = movement.refId) AS orderNumber,
            (SELECT customerLabel FROM customer_orders WHERE id = movement.refId) AS customerLabel,
            (SELECT displayName FROM members WHERE id = movement.memberId) AS memberName
     FROM stock_movements AS movement
     WHERE productId = ? ORDER BY occurredAt DESC, createdAt DESC LIMIT ?`,
    [productId, limit],
  );
}

export function getMovementKind({
  reason,
  delta,
  isCorrection,
  isReversal,
}: Pick<HistoryEntry, 'reason' | 'delta' | 'isCorrection' | 'isReversal'>): MovementKind {
  switch (reason) {
    case 'receive':
      return 'receipt';
    case 'customer_pickup':
      return 'pickup';
    case 'supplier_return':
      return 'supplierReturn';
    case 'count_adjust':
      return isReversal ? 'alreadyCounted' : 'count';
    case 'sale_adjust':
      if (isReversal) return 'saleUndo';
      return delta < 0 ? 'sale' : 'refund';
    case 'manual':
      if (isCorrection) return 'quantitySet';
      return delta < 0 ? 'writeOff' : 'writeOffUndo';
  }
}
