import type { CustomerOrderLine } from '../../entities/customer-order';
import type { HandlerOutcome } from '../../mutations/define-handler';
import { logEditConflict } from '../../mutations/field-update';
import { requireRow } from '../../mutations/guards';
import type { MutationContext } from '../../mutations/mutation-context';
import type { UnitOfWork } from '../../unit-of-work/unit-of-work';
import { compareByCreation, compareStrings } from '../row-order';
import { calculateAvailableQty, calculateReservableQty, isCustomerOrderActive } from './rules';
import { refreshOrderStatus } from './status';

/** Reads the rows that reserving copies of `productIds` needs, in a constant number of queries. */
export async function preloadReservationRows(
  unitOfWork: UnitOfWork,
  productIds: string[],
): Promise<void> {
  await unitOfWork.preloadRows('customer_order_lines', 'productId', productIds);
  const lines: CustomerOrderLine[] = [];
  for (const productId of productIds) {
    lines.push(...(await unitOfWork.findRows('customer_order_lines', 'productId', productId)));
  }
  const lineIds = lines.map((line) => line.id);
  const orderIds = lines.map((line) => line.orderId);
  await unitOfWork.preloadRows('customer_orders', 'id', orderIds);
  await unitOfWork.preloadRows('customer_order_lines', 'orderId', orderIds);
  await unitOfWork.preloadRows('purchase_lines', 'customerOrderLineId', lineIds);
}

/** Writes `line` with `reserved`, and keeps `product.reserved` equal to the sum of its lines. */
export async function setReservedQty(
  context: MutationContext,
  line: CustomerOrderLine,
  reserved: number,
): Promise<void> {
  const { unitOfWork } = context;
  const delta = reserved - line.reserved;
  const reservedAt = delta > 0 ? context.createdAt : line.reservedAt;
  unitOfWork.putRow('customer_order_lines', { ...line, reserved, reservedAt });
  if (delta !== 0) {
    const product = await requireRow(context, 'products', line.productId);
    unitOfWork.putRow('products', { ...product, reserved: product.reserved + delta });
  }
  await refreshOrderStatus(context, line.orderId);
}

/**
 * Writes `line` and reserves available stock for it. If another order took copies that the phone
 * showed as `expectedReserved`, the difference is logged so that the phone can explain it.
 */
export async function reserveAvailableStock(
  context: MutationContext,
  line: CustomerOrderLine,
  expectedReserved = 0,
): Promise<HandlerOutcome> {
  const product = await requireRow(context, 'products', line.productId);
  const reservableQty = calculateReservableQty(line, calculateAvailableQty(product));
  const reserved = Math.min(line.qty, line.reserved + reservableQty);
  await setReservedQty(context, line, reserved);
  if (reserved >= Math.min(expectedReserved, line.qty)) return 'applied';

  logEditConflict(context, {
    kind: 'lost_reservation',
    tableName: 'customer_order_lines',
    rowId: line.id,
    field: 'reserved',
    fieldValues: { losing: expectedReserved, winning: reserved },
  });
  return 'conflict';
}

/** Reserves up to `receivedQty` available copies for the line that they were ordered for. */
export async function reserveForLinkedLine(
  context: MutationContext,
  lineId: string,
  receivedQty: number,
): Promise<void> {
  const line = await requireRow(context, 'customer_order_lines', lineId);
  const product = await requireRow(context, 'products', line.productId);
  const availableQty = Math.min(receivedQty, calculateAvailableQty(product));
  await setReservedQty(context, line, line.reserved + calculateReservableQty(line, availableQty));
}

/** Reserves the product's available stock for its uncovered lines, oldest order first. */
export async function reserveForUncoveredLines(
  context: MutationContext,
  productId: string,
): Promise<void> {
  const lines = await context.unitOfWork.findRows('customer_order_lines', 'productId', productId);
  const candidates = [];
  for (const line of lines) {
    if (line.reserved === line.qty) continue;
    const order = await requireRow(context, 'customer_orders', line.orderId);
    if (isCustomerOrderActive(order.status)) candidates.push({ line, order });
  }
  candidates.sort(
    (left, right) =>
      compareByCreation(left.order, right.order) || compareByCreation(left.line, right.line),
  );
  for (const { line } of candidates) await reserveAvailableStock(context, line);
}

/** Releases `excessQty` reserved copies of the product, newest reservation first. */
export async function releaseNewestReservations(
  context: MutationContext,
  productId: string,
  excessQty: number,
): Promise<void> {
  const lines = await context.unitOfWork.findRows('customer_order_lines', 'productId', productId);
  lines.sort(
    (left, right) =>
      compareStrings(right.reservedAt ?? '', left.reservedAt ?? '') ||
      compareByCreation(right, left),
  );

  let remainingQty = excessQty;
  for (const line of lines) {
    const releasedQty = Math.min(line.reserved, remainingQty);
    if (releasedQty > 0) await setReservedQty(context, line, line.reserved - releasedQty);
    remainingQty -= releasedQty;
  }
}
