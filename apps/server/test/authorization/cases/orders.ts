import {
  buildCustomerOrderInsert,
  buildPurchaseOrderInsert,
  buildReceiptInsert,
  buildSupplierInsert,
} from '@spineout/logic/dev/sample-orders';
import { randomUUID } from 'node:crypto';
import { buildUpdate } from '../../support';
import {
  createCustomerLine,
  createPurchaseLine,
  createSentPurchaseLine,
  createSupplier,
} from '../../support/orders';
import {
  buildAdminOutcomes,
  buildMemberOutcomes,
  defineCase,
  type HandlerCase,
  type OperationCase,
} from '../case-types';

export const operationCases: OperationCase[] = [
  {
    operationId: 'approvePurchaseOrder',
    prepareRequest: async ({ admin }) => ({
      path: `/purchase-orders/${(await createPurchaseLine(admin)).poId}/approve`,
    }),
    expected: {
      ...buildAdminOutcomes('200'),
      otherStore: '404 not_found',
      inactive: '403 subscription_inactive',
    },
  },
  {
    operationId: 'downloadPurchaseOrderPdf',
    prepareRequest: async ({ admin }) => ({
      path: `/purchase-orders/${(await createPurchaseLine(admin)).poId}/pdf`,
    }),
    expected: { ...buildMemberOutcomes('200'), otherStore: '404 not_found' },
  },
];

const copyRow = (row) => ({ ...row, id: randomUUID() });
const pickId = ({ id }) => ({ id });
const buildChanges = (row, changes) => buildUpdate('', row, changes).payload;

const ADMIN_ONLY = { staff: 'forbidden' };
// The insert references no row, or the delete finds no row in the caller's store.
const STORE_INDEPENDENT = { otherStore: 'applied' };

export const handlerCases: HandlerCase[] = [
  defineCase('suppliers', 'insert', createSupplier, () => buildSupplierInsert().payload, {
    ...ADMIN_ONLY,
    ...STORE_INDEPENDENT,
  }),
  defineCase(
    'suppliers',
    'update',
    createSupplier,
    (row) => buildChanges(row, { leadDays: 9 }),
    ADMIN_ONLY,
  ),
  defineCase('suppliers', 'delete', createSupplier, pickId, {
    ...ADMIN_ONLY,
    ...STORE_INDEPENDENT,
  }),
  defineCase(
    'purchase_orders',
    'insert',
    createSupplier,
    ({ id }) => buildPurchaseOrderInsert(id).payload,
  ),
  defineCase('purchase_orders', 'update', createPurchaseLine, ({ poId }) =>
    buildChanges({ id: poId }, { status: 'cancelled' }),
  ),
  defineCase('purchase_lines', 'insert', createPurchaseLine, copyRow),
  defineCase('purchase_lines', 'update', createPurchaseLine, (line) =>
    buildChanges(line, { qtyOrdered: 2 }),
  ),
  defineCase('purchase_lines', 'delete', createPurchaseLine, pickId, STORE_INDEPENDENT),
  defineCase(
    'receipts',
    'insert',
    createSentPurchaseLine,
    (line) => buildReceiptInsert(line, 1).payload,
  ),
  defineCase(
    'customer_orders',
    'insert',
    createCustomerLine,
    () => buildCustomerOrderInsert().payload,
    STORE_INDEPENDENT,
  ),
  defineCase('customer_orders', 'update', createCustomerLine, ({ orderId }) =>
    buildChanges({ id: orderId }, { status: 'cancelled' }),
  ),
  defineCase('customer_order_lines', 'insert', createCustomerLine, copyRow),
  defineCase('customer_order_lines', 'update', createCustomerLine, (line) =>
    buildChanges(line, { qty: 2 }),
  ),
  defineCase('customer_order_lines', 'delete', createCustomerLine, pickId, STORE_INDEPENDENT),
  defineCase('reservations', 'insert', createCustomerLine, ({ id }) => ({
    customerOrderLineId: id,
  })),
  defineCase('customer_pickups', 'insert', createCustomerLine, (line) => ({
    orderId: line.orderId,
    lines: [{ customerOrderLineId: line.id, qty: 1 }],
  })),
];
