import type { Role } from '../../entities/member';
import type { Product } from '../../entities/product';
import type { PurchaseLine, PurchaseOrderStatus } from '../../entities/purchase-order';
import type { Supplier } from '../../entities/supplier';
import { multiplyByRate } from '../../money/rate';
import { calculateOrderTotals, type OrderTotals } from '../../money/totals';

type RoleByStatus = Partial<Record<PurchaseOrderStatus, Role>>;

/** The minimum role per status update. Approval and receipts set the other statuses. */
const TRANSITIONS: Record<PurchaseOrderStatus, RoleByStatus> = {
  draft: { submitted: 'staff', cancelled: 'staff' },
  submitted: { draft: 'admin', cancelled: 'staff' },
  approved: { draft: 'admin', sent: 'staff', cancelled: 'admin' },
  sent: { closed: 'admin' },
  partly_received: { closed: 'admin' },
  received: {},
  closed: {},
  cancelled: {},
};

export function canChangePurchaseStatus(
  role: Role,
  currentStatus: PurchaseOrderStatus,
  nextStatus: PurchaseOrderStatus,
): boolean {
  const minimumRole = TRANSITIONS[currentStatus][nextStatus];
  return minimumRole === 'staff' || minimumRole === role;
}

export function isPurchaseOrderEditable(status: PurchaseOrderStatus): boolean {
  return status === 'draft' || status === 'submitted';
}

export function isAwaitingDelivery(status: PurchaseOrderStatus): boolean {
  return status === 'sent' || status === 'partly_received';
}

/** A fully received order still accepts extra copies. */
export function isReceivable(status: PurchaseOrderStatus): boolean {
  return isAwaitingDelivery(status) || status === 'received';
}

export function calculateOutstandingQty(
  line: Pick<PurchaseLine, 'qtyOrdered' | 'qtyReceived'>,
): number {
  return Math.max(0, line.qtyOrdered - line.qtyReceived);
}

export function calculatePurchaseTotals(
  lines: readonly Pick<PurchaseLine, 'qtyOrdered' | 'unitCost' | 'taxRate'>[],
): OrderTotals {
  return calculateOrderTotals(
    lines.map((line) => ({
      qty: line.qtyOrdered,
      unitPrice: line.unitCost,
      taxRate: line.taxRate,
    })),
  );
}

/** Returns `costPrice`, or else `retailPrice` less the supplier's discount, or else 0. */
export function proposeUnitCost(
  { costPrice, retailPrice }: Pick<Product, 'costPrice' | 'retailPrice'>,
  { discountRate }: Pick<Supplier, 'discountRate'>,
): number {
  if (costPrice > 0 || discountRate === '0') return costPrice;
  return retailPrice - multiplyByRate(retailPrice, discountRate);
}
