import {
  calculateOutstandingQty,
  isAwaitingDelivery,
  type CustomerOrderLine,
  type PurchaseLine,
  type PurchaseOrder,
  type Supplier,
} from '@spineout/logic';
import { sumBy } from '@/features/orders/quantities';

/** A purchase line with the fields of its order that other screens show. */
export type IncomingLine = PurchaseLine &
  Pick<PurchaseOrder, 'status' | 'number' | 'sentAt'> &
  Pick<Supplier, 'leadDays'>;

export interface LineCoverage {
  /** The unreserved copies that a purchase order will deliver. */
  onOrderQty: number;
  /** The copies that are neither reserved nor on order. */
  uncoveredQty: number;
  linkedLines: IncomingLine[];
}

/**
 * Covers `line` with its linked purchase lines, then with unlinked copies on approved or sent
 * orders. `waitingLines` are the product's unreserved lines, oldest order first: receipts serve
 * them in that order, so an unlinked copy covers only one of them.
 */
export function calculateLineCoverage(
  line: CustomerOrderLine,
  waitingLines: CustomerOrderLine[],
  incomingLines: IncomingLine[],
): LineCoverage {
  const findLinkedLines = (lineId: string | null): IncomingLine[] =>
    incomingLines.filter((incoming) => incoming.customerOrderLineId === lineId);
  const calculateUnlinkedQty = ({ id, qty, reserved }: CustomerOrderLine): number =>
    Math.max(0, qty - reserved - sumBy(findLinkedLines(id), calculateOutstandingQty));

  const linkedLines = findLinkedLines(line.id);
  const index = waitingLines.findIndex(({ id }) => id === line.id);
  if (index === -1) return { onOrderQty: 0, uncoveredQty: 0, linkedLines };

  const committedLines = findLinkedLines(null).filter(
    ({ status }) => status === 'approved' || isAwaitingDelivery(status),
  );
  const claimedQty = sumBy(waitingLines.slice(0, index), calculateUnlinkedQty);
  const unclaimedQty = Math.max(0, sumBy(committedLines, calculateOutstandingQty) - claimedQty);
  const uncoveredQty = Math.max(0, calculateUnlinkedQty(line) - unclaimedQty);
  return { onOrderQty: line.qty - line.reserved - uncoveredQty, uncoveredQty, linkedLines };
}
