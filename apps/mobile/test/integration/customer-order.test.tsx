import {
  buildCustomerLineInsert,
  buildCustomerOrderInsert,
  buildPickupInsert,
} from '@spineout/logic/dev/sample-orders';
import { screen } from '@testing-library/react-native';
import { openCustomerOrder, pressButtons, renderOrders } from '../support/orders';
import { pressControl, scanCode } from '../support/render-app';

async function renderCustomerOrder(options = {}) {
  const context = await renderOrders(options);
  await openCustomerOrder();
  return context;
}

it('splits a line into reserved, on-order and uncovered copies', async () => {
  await renderCustomerOrder({ status: 'sent', onHand: 1, customerQty: 8 });

  expect(screen.getByText('1 reserved')).toBeOnTheScreen();
  expect(screen.getByText('5 on order')).toBeOnTheScreen();
  expect(screen.getByText('2 needed')).toBeOnTheScreen();
});

it('links the uncovered copies to an open draft', async () => {
  const { listServerRows, customerLine } = await renderCustomerOrder({ customerQty: 2 });

  await pressButtons('Order 2 copies', /Order 38/);

  expect(listServerRows('purchase_lines')[1]).toMatchObject({
    qtyOrdered: 2,
    customerOrderLineId: customerLine.id,
  });
});

it('warns while the linked purchase order is not sent', async () => {
  await renderCustomerOrder({ customerQty: 2, isLinked: true });

  expect(screen.getByText('Not sent to the supplier')).toBeOnTheScreen();
});

it("shows the linked purchase order's expected date", async () => {
  await renderCustomerOrder({
    status: 'sent',
    sentAt: '2020-03-01T12:00:00.000Z',
    customerQty: 2,
    isLinked: true,
  });

  expect(screen.getByText('Expected Mar 5, 2020')).toBeOnTheScreen();
});

it('marks a linked purchase order as overdue after its expected date', async () => {
  await renderCustomerOrder({
    status: 'sent',
    sentAt: '2020-03-01T12:00:00.000Z',
    customerQty: 2,
    isLinked: true,
  });

  expect(screen.getByText('Overdue · Order 38 · Sent')).toBeOnTheScreen();
});

it("includes the coverage in a line's accessible name", async () => {
  await renderCustomerOrder({ customerQty: 2 });

  expect(screen.getByRole('button', { name: /2 needed/ })).toBeOnTheScreen();
});

it('prompts for the price of a line whose unitPrice is 0', async () => {
  await renderCustomerOrder({ customerQty: 2, unitPrice: 0 });

  expect(screen.getByText('Tap to set a price')).toBeOnTheScreen();
});

it('shows the quantity instead of the price prompt after collection', async () => {
  await renderCustomerOrder({ onHand: 2, customerQty: 2, unitPrice: 0 });

  await pressButtons('Mark collected', 'Confirm collection');

  expect(screen.getByText('2 × No price')).toBeOnTheScreen();
});

it('shows the deposit of an order without lines', async () => {
  await renderCustomerOrder();

  expect(screen.getByRole('button', { name: /^Deposit/ })).toHaveTextContent(/\$5\.00/);
});

it('shares a message about the reserved part of an order', async () => {
  const { services } = await renderCustomerOrder({ onHand: 1, customerQty: 3 });

  await pressButtons(/Tell the customer/);

  expect(services.shareSheet.sharedTexts[0]).toMatch(/^Hello! Part of your order .*\n1 × Emma/);
});

it('adds a book that the store has never stocked', async () => {
  const { services } = await renderCustomerOrder();
  await pressButtons('Scan');

  await scanCode(services, '9780306406157');
  await pressButtons(/^Create/);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Sample Title.*1 on this order$/);
});

it('shares a message with the titles and the balance', async () => {
  const { services } = await renderCustomerOrder({ onHand: 1, customerQty: 1 });

  await pressButtons(/Tell the customer/);

  expect(services.shareSheet.sharedTexts).toEqual([
    'Hello! Your order is ready to collect at Sample Books:\n1 × Emma\nTo pay: $6.00',
  ]);
});

it('moves the missing copies to a new order on a partial collection', async () => {
  await renderCustomerOrder({ onHand: 1, customerQty: 3 });

  await pressButtons('Collect what’s here', 'Confirm collection', /Open it/);

  expect(screen.getByText('2 needed')).toBeOnTheScreen();
});

it('shows the deposit to refund after a cancellation', async () => {
  await renderCustomerOrder({ customerQty: 1 });

  await pressButtons('More actions', 'Cancel order', 'Cancel order');

  expect(screen.getByText(/Deposit to refund: \$5\.00/)).toBeOnTheScreen();
});

it('asks before selling a reserved copy', async () => {
  await renderOrders({ onHand: 1, customerQty: 1 });
  await pressControl('tab', 'Stock');

  await pressButtons(/^Emma/, 'Sell one');

  expect(screen.getByText('Sell a reserved copy?')).toBeOnTheScreen();
});

describe('when another phone records the collection first', () => {
  async function renderRepeatedPickup() {
    const context = await renderCustomerOrder({ onHand: 3, customerQty: 1 });
    await context.setOnline(false);
    await pressButtons('Mark collected', 'Confirm collection', 'Back', /^Sync: /);
    await context.server.store.applyMutations([buildPickupInsert(context.customerLine, 1)]);
    await context.setOnline(true);
    return context;
  }

  it('reduces onHand once', async () => {
    const { listServerRows } = await renderRepeatedPickup();

    expect(listServerRows('products')[0].onHand).toBe(2);
  });

  it('explains it in the sync panel', async () => {
    await renderRepeatedPickup();

    expect(
      screen.getByText(/^Another phone already marked this order collected/),
    ).toBeOnTheScreen();
  });
});

it('records a rejected pickup as a sale after another phone deleted its line', async () => {
  const { server, setOnline, customerLine, listServerRows } = await renderCustomerOrder({
    onHand: 3,
    customerQty: 1,
  });
  await setOnline(false);
  await pressButtons('Mark collected', 'Confirm collection', 'Back', /^Sync: /);
  await server.store.applyMutations([
    { table: 'customer_order_lines', op: 'delete', payload: { id: customerLine.id } },
  ]);
  await setOnline(true);

  await pressButtons('Record as a sale');

  expect(listServerRows('products')[0].onHand).toBe(2);
});

describe('when another phone reserves the last copy first', () => {
  async function renderLostReservation() {
    const context = await renderCustomerOrder({ onHand: 1 });
    await context.setOnline(false);
    await pressButtons('Search', /^Emma/);
    const order = buildCustomerOrderInsert({ customerLabel: 'Corner café' });
    await context.server.store.applyMutations([
      order,
      buildCustomerLineInsert(order.payload.id, context.emma.id),
    ]);
    await context.setOnline(true);
    return context;
  }

  it('reserves the copy once', async () => {
    const { listServerRows } = await renderLostReservation();

    expect(listServerRows('customer_order_lines')).toMatchObject([
      { reserved: 1 },
      { reserved: 0 },
    ]);
  });

  it('explains it on the order', async () => {
    await renderLostReservation();

    expect(
      screen.getByText('Emma · Another phone reserved or sold this stock first.'),
    ).toBeOnTheScreen();
  });

  it('explains it in the sync panel', async () => {
    await renderLostReservation();

    await pressButtons('Back', /^Sync: /);

    expect(screen.getByText('Another phone reserved or sold this stock first.')).toBeOnTheScreen();
  });
});

it('adds the first line from the footer of an empty order', async () => {
  const { listServerRows, dracula } = await renderCustomerOrder();

  await pressButtons('Search', /^Dracula/);

  expect(listServerRows('customer_order_lines')).toMatchObject([{ productId: dracula.id }]);
});

it('adds a line to a ready order from the Add menu', async () => {
  const { listServerRows, dracula } = await renderCustomerOrder({ onHand: 1, customerQty: 1 });

  await pressButtons('Add', 'Search', /^Dracula/);

  expect(listServerRows('customer_order_lines')[1].productId).toBe(dracula.id);
});
