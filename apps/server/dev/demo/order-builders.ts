import { approvePurchaseOrder, type Mutation, type PurchaseOrderStatus } from '@spineout/logic';
import {
  buildCustomerLineInsert,
  buildCustomerOrderInsert,
  buildPurchaseLineInsert,
  buildPurchaseOrderInsert,
  buildPurchaseStatusUpdate,
} from '@spineout/logic/dev/sample-orders';
import { v7 as uuidV7 } from 'uuid';
import { addDays } from '../../src/clock';
import { runMutation } from '../../src/database/store-transaction';
import { getDemoProduct } from './products';
import { applyMutations, type DemoStore } from './seed-context';

interface DemoPurchaseOrder {
  supplierId: string;
  daysAgo: number;
  /** The status before any receipt. */
  status: Extract<PurchaseOrderStatus, 'draft' | 'submitted' | 'sent'>;
  lines: { title: string; qty: number; receivedQty?: number; customerOrderLineId?: string }[];
  invoiceNumber?: string;
}

interface DemoCustomerOrder {
  customerLabel: string;
  contactNote: string;
  daysAgo: number;
  dueInDays: number;
  deposit?: number;
  qtyByTitle: Record<string, number>;
}

const DELIVERY_DAYS = 4;

export function applyAsStaff(
  store: DemoStore,
  daysAgo: number,
  mutations: Mutation[],
): Promise<void> {
  return applyMutations(
    store,
    { actor: store.staff, createdAt: addDays(store.now, -daysAgo) },
    mutations,
  );
}

export async function seedPurchaseOrder(
  store: DemoStore,
  { supplierId, daysAgo, status, lines, invoiceNumber }: DemoPurchaseOrder,
): Promise<void> {
  const orderInsert = buildPurchaseOrderInsert(supplierId);
  const poId = orderInsert.payload.id;
  const mutations: Mutation[] = [orderInsert];
  const receiptLines = [];
  for (const { title, qty, receivedQty, customerOrderLineId } of lines) {
    const { id: productId, costPrice, taxRate } = getDemoProduct(title);
    const insert = buildPurchaseLineInsert(poId, productId, {
      qtyOrdered: qty,
      unitCost: costPrice,
      taxRate,
      customerOrderLineId,
    });
    mutations.push(insert);
    if (receivedQty) {
      receiptLines.push({ productId, purchaseLineId: insert.payload.id, qty: receivedQty });
    }
  }
  if (status !== 'draft') mutations.push(buildPurchaseStatusUpdate(poId, 'submitted'));
  await applyAsStaff(store, daysAgo, mutations);
  if (status !== 'sent') return;

  await runMutation({ ...store, actor: store.admin }, (context) =>
    approvePurchaseOrder(context, poId),
  );
  await applyAsStaff(store, daysAgo, [buildPurchaseStatusUpdate(poId, 'sent')]);
  if (receiptLines.length === 0) return;

  const payload = { id: uuidV7(), poId, invoiceNumber, lines: receiptLines };
  await applyAsStaff(store, daysAgo - DELIVERY_DAYS, [
    { table: 'receipts', op: 'insert', payload },
  ]);
}

export async function seedCustomerOrder(
  store: DemoStore,
  { daysAgo, dueInDays, qtyByTitle, ...fields }: DemoCustomerOrder,
): Promise<{
  orderId: string;
  lines: { customerOrderLineId: string; productId: string; title: string; qty: number }[];
}> {
  const dueDate = addDays(store.now, dueInDays).slice(0, 10);
  const orderInsert = buildCustomerOrderInsert({ ...fields, dueDate });
  const orderId = orderInsert.payload.id;
  const lines = Object.entries(qtyByTitle).map(([title, qty]) => ({
    customerOrderLineId: uuidV7(),
    productId: getDemoProduct(title).id,
    title,
    qty,
  }));
  const lineInserts = lines.map(({ customerOrderLineId, title, qty }) => {
    const product = getDemoProduct(title);
    return buildCustomerLineInsert(orderId, product.id, {
      id: customerOrderLineId,
      qty,
      unitPrice: product.retailPrice,
    });
  });
  await applyAsStaff(store, daysAgo, [orderInsert, ...lineInserts]);
  return { orderId, lines };
}
