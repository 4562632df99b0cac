import {
  buildFieldUpdate,
  calculateAvailableQty,
  calculateReservableQty,
  isPurchaseOrderEditable,
  MutationError,
  type CustomerOrder,
  type CustomerOrderLine,
  type Mutation,
  type OutboxItem,
  type PricedLine,
} from '@spineout/logic';
import { v7 as uuidV7 } from 'uuid';
import type { SqlExecutor } from '@/database/local-database';
import { selectRowById, selectRows } from '@/database/row-reader';
import type { LineRemoval } from '@/features/orders/useLineRemoval';
import { findProductById } from '@/features/products/product-queries';
import type { CustomerLineDetail, CustomerOrderDetail } from './customer-order-queries';

type PickupItem = Extract<OutboxItem, { table: 'customer_pickups' }>;

export function buildCustomerOrderUpdate(
  order: CustomerOrder,
  values: Partial<
    Pick<CustomerOrder, 'status' | 'customerLabel' | 'contactNote' | 'deposit' | 'dueDate'>
  >,
): Mutation {
  return { table: 'customer_orders', op: 'update', payload: buildFieldUpdate(order, values) };
}

/** Adds one copy: to the product's line if the order has one, or else as a new line. */
export async function buildCustomerAddition(
  executor: SqlExecutor,
  orderId: string,
  productId: string,
): Promise<Mutation[]> {
  const product = await findProductById(executor, productId);
  if (!product) throw new MutationError('not_found', `products has no row with id ${productId}`);

  const [line] = await selectRows(
    executor,
    'customer_order_lines',
    'WHERE orderId = ? AND productId = ?',
    [orderId, product.id],
  );
  if (line) return buildCustomerLineUpdate(executor, line, { qty: line.qty + 1 });

  const expectedReserved = calculateReservableQty(
    { qty: 1, reserved: 0 },
    calculateAvailableQty(product),
  );
  const payload = {
    id: uuidV7(),
    orderId,
    productId: product.id,
    qty: 1,
    unitPrice: product.retailPrice,
    taxRate: product.taxRate,
    expectedReserved,
  };
  return [{ table: 'customer_order_lines', op: 'insert', payload }];
}

export async function buildCustomerLineUpdate(
  executor: SqlExecutor,
  line: CustomerOrderLine,
  values: Partial<PricedLine> & { qty: number },
): Promise<Mutation[]> {
  const { reserved } = (await selectRowById(executor, 'customer_order_lines', line.id)) ?? line;
  const product = await findProductById(executor, line.productId);
  const availableQty = product ? calculateAvailableQty(product) : 0;
  const expectedReserved =
    reserved + calculateReservableQty({ qty: values.qty, reserved }, availableQty);
  const payload = { ...buildFieldUpdate(line, values), expectedReserved };
  return [{ table: 'customer_order_lines', op: 'update', payload }];
}

/** Undo restores the line, and its links to purchase orders that can still be edited. */
export function buildCustomerLineRemoval(line: CustomerLineDetail): LineRemoval {
  const { orderId, productId, qty, unitPrice, taxRate } = line;
  const id = uuidV7();
  const linkUpdates = line.linkedLines
    .filter(({ status }) => isPurchaseOrderEditable(status))
    .map((linkedLine): Mutation => ({
      table: 'purchase_lines',
      op: 'update',
      payload: {
        id: linkedLine.id,
        changes: { customerOrderLineId: id },
        previousValues: { customerOrderLineId: null },
      },
    }));
  return {
    title: line.title,
    removal: { table: 'customer_order_lines', op: 'delete', payload: { id: line.id } },
    restoration: [
      {
        table: 'customer_order_lines',
        op: 'insert',
        payload: { id, orderId, productId, qty, unitPrice, taxRate },
      },
      ...linkUpdates,
    ],
  };
}

/** Returns one mutation per line for which stock is available. */
export function buildReservations({ lines }: CustomerOrderDetail): Mutation[] {
  return lines.flatMap((line): Mutation[] => {
    const reservableQty = calculateReservableQty(line, line.availableQty);
    if (reservableQty === 0) return [];
    const payload = {
      customerOrderLineId: line.id,
      expectedReserved: line.reserved + reservableQty,
    };
    return [{ table: 'reservations', op: 'insert', payload }];
  });
}

/** Returns the lines that have reserved copies, with those copies as their `qty`. */
export function listCollectableLines({ lines }: CustomerOrderDetail): CustomerLineDetail[] {
  return lines.filter((line) => line.reserved > 0).map((line) => ({ ...line, qty: line.reserved }));
}

export function buildPickup(order: CustomerOrderDetail): Mutation {
  const lines = listCollectableLines(order).map(({ id, productId, qty }) => ({
    customerOrderLineId: id,
    productId,
    qty,
  }));
  return { table: 'customer_pickups', op: 'insert', payload: { orderId: order.id, lines } };
}

/** The copies of a rejected pickup have left the store, so each line becomes a sale. */
export function buildPickupSales({ payload, createdAt }: PickupItem): Mutation[] {
  return payload.lines.flatMap(({ productId, qty }) => {
    // The field is optional for other API clients. This app always sends it.
    if (productId === undefined) return [];
    return {
      table: 'stock_movements',
      op: 'insert',
      payload: {
        id: uuidV7(),
        productId,
        delta: -qty,
        reason: 'sale_adjust',
        occurredAt: createdAt,
      },
    };
  });
}
