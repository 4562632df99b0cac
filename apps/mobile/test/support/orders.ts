import {
  buildCustomerLineInsert,
  buildCustomerOrderInsert,
  buildPurchaseLineInsert,
  buildPurchaseOrderInsert,
  buildSupplierInsert,
} from '@spineout/logic/dev/sample-orders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServer } from '../../dev/fake-server';
import {
  advanceTime,
  buildStockedProduct,
  pressButton,
  pressControl,
  renderApp,
} from './render-app';

/**
 * Opens the Orders tab of a store with a purchase order for 5 copies of Emma, a customer order for
 * `customerQty` copies of it, and Dracula, which is on no order.
 */
export async function renderOrders({
  status = 'draft',
  role = 'admin',
  onHand = 0,
  customerQty = 0,
  unitPrice = 1000,
  isLinked = false,
  sentAt = null,
} = {}) {
  const emma = buildStockedProduct({ title: 'Emma', code: '9780141439587', onHand });
  const dracula = buildStockedProduct({ title: 'Dracula', retailPrice: 1000 });
  const supplier = buildSupplierInsert({ discountRate: '0.4' });
  const purchaseOrder = buildPurchaseOrderInsert(supplier.payload.id);
  const purchaseLine = buildPurchaseLineInsert(purchaseOrder.payload.id, emma.id);
  const customerOrder = buildCustomerOrderInsert({ deposit: 500 });
  const customerLine = buildCustomerLineInsert(customerOrder.payload.id, emma.id, {
    qty: customerQty,
    unitPrice,
  });

  const server = createFakeServer();
  const { store } = server;
  await store.applyMutations([
    ...emma.mutations,
    ...dracula.mutations,
    supplier,
    purchaseOrder,
    purchaseLine,
    customerOrder,
  ]);
  if (customerQty > 0) await store.applyMutations([customerLine]);
  const draft = store.database.getRow('purchase_orders', purchaseOrder.payload.id);
  store.putRow('purchase_orders', { ...draft, status, sentAt, number: 38 });
  if (isLinked) {
    const line = store.database.getRow('purchase_lines', purchaseLine.payload.id);
    store.putRow('purchase_lines', { ...line, customerOrderLineId: customerLine.payload.id });
  }

  const { services } = await renderApp({ role, server });
  await pressControl('tab', 'Orders');
  return {
    server,
    services,
    emma,
    dracula,
    purchaseLine: purchaseLine.payload,
    customerLine: customerLine.payload,
    listServerRows: (table) => store.database.listRows(table),
    async setOnline(isOnline: boolean) {
      act(() => services.networkMonitor.setOnline(isOnline));
      await advanceTime();
    },
  };
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

export async function openCustomerOrder() {
  fireEvent.press(screen.getByText('Customer orders'));
  await advanceTime();
  await pressButton(/^Tuesday/);
}
