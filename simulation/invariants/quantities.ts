import { getCountLineId } from '@spineout/logic';
import { expect } from 'vitest';
import type { Simulation } from '../support/simulation';
import { createAliasResolver, indexById, Totals, type ServerRows } from './server-rows';

export function checkOnHand(rows: ServerRows): void {
  const deltas = new Totals();
  for (const { productId, delta } of rows.stock_movements) deltas.addQty(productId, delta);
  for (const { id, onHand } of rows.products) {
    expect(onHand, `onHand of ${id}, against its movements`).toBe(deltas.getTotal(id));
  }
}

/** Each accepted sale, refund, write-off, receipt, pickup and return moved its copies once. */
export function checkMovements({ shelves }: Simulation, rows: ServerRows): void {
  const resolveAlias = createAliasResolver(rows.product_aliases);
  const expectedDeltas = new Totals();
  for (const { movements } of shelves.shelvesByCode.values()) {
    for (const { productId, delta, isRecorded } of movements) {
      if (isRecorded()) expectedDeltas.addQty(resolveAlias(productId), delta);
    }
  }
  const storedDeltas = new Totals();
  for (const { productId, delta, isCorrection } of rows.stock_movements) {
    if (!isCorrection) storedDeltas.addQty(productId, delta);
  }
  for (const { id } of rows.products) {
    expect(storedDeltas.getTotal(id), `net movements of ${id}`).toBe(expectedDeltas.getTotal(id));
  }
}

/** `counted` is the sum of the accepted increments that occurred since the latest recount. */
export function checkCountedQty({ journal }: Simulation, rows: ServerRows): void {
  const resolveAlias = createAliasResolver(rows.product_aliases);
  const getLineId = (key: { countId: string; productId: string }): string =>
    getCountLineId(key.countId, resolveAlias(key.productId));

  const resetTimes = new Map<string, string>();
  for (const { table, payload, createdAt } of journal.acceptedItems) {
    if (table !== 'count_recounts') continue;
    const lineId = getLineId(payload);
    if (createdAt > (resetTimes.get(lineId) ?? '')) resetTimes.set(lineId, createdAt);
  }

  const increments = new Totals();
  const lineIds = new Set(rows.count_lines.map((line) => line.id));
  for (const { table, payload, createdAt } of journal.acceptedItems) {
    if (table !== 'count_lines') continue;
    const lineId = getLineId(payload);
    lineIds.add(lineId);
    const isReset = (payload.occurredAt ?? createdAt) < (resetTimes.get(lineId) ?? '');
    if (!isReset) increments.addQty(lineId, payload.increment);
  }

  const linesById = indexById(rows.count_lines);
  for (const id of lineIds) {
    expect(linesById.get(id)?.counted, `counted of line ${id}`).toBe(increments.getTotal(id));
  }
}

export function checkReceivedQty({ journal }: Simulation, rows: ServerRows): void {
  const receivedQtys = new Totals();
  for (const { table, payload } of journal.acceptedItems) {
    if (table !== 'receipts') continue;
    for (const { purchaseLineId, qty } of payload.lines) receivedQtys.addQty(purchaseLineId, qty);
  }
  for (const { id, qtyReceived } of rows.purchase_lines) {
    expect(qtyReceived, `qtyReceived of line ${id}`).toBe(receivedQtys.getTotal(id));
  }
}

export function checkReservations(rows: ServerRows): void {
  const ordersById = indexById(rows.customer_orders);
  const reservedQtys = new Totals();
  for (const { id, orderId, productId, qty, reserved } of rows.customer_order_lines) {
    const status = ordersById.get(orderId)?.status;
    const maxQty = status === 'collected' || status === 'cancelled' ? 0 : qty;
    expect(reserved, `reserved of line ${id}`).toBeGreaterThanOrEqual(0);
    expect(reserved, `reserved of line ${id}`).toBeLessThanOrEqual(maxQty);
    if (status === 'ready') expect(reserved, `reserved of ready line ${id}`).toBe(qty);
    reservedQtys.addQty(productId, reserved);
  }
  for (const { id, onHand, reserved } of rows.products) {
    expect(reserved, `reserved of ${id}, against its lines`).toBe(reservedQtys.getTotal(id));
    expect(reserved, `reserved of ${id}, against onHand`).toBeLessThanOrEqual(Math.max(0, onHand));
  }
}
