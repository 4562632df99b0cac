import { buildPurchaseStatusUpdate, buildReceiptInsert } from '@spineout/logic/dev/sample-orders';
import { screen } from '@testing-library/react-native';
import { pressButtons, renderOrders } from '../support/orders';
import { scanCode } from '../support/render-app';

async function renderReceiving(options = {}) {
  const context = await renderOrders({ status: 'sent', ...options });
  await pressButtons(/^Harbor/, 'Receive');
  return context;
}

/** Receives 5 copies offline while another phone's mutation syncs first, then opens the panel. */
async function renderRejectedReceipt(buildOtherMutation) {
  const context = await renderReceiving();
  await context.setOnline(false);
  await pressButtons('All arrived', 'Confirm 5 copies', 'Add to stock', 'Done', 'Back');
  await context.server.store.applyMutations([buildOtherMutation(context.purchaseLine)]);
  await context.setOnline(true);
  await pressButtons(/^Sync: /);
  return context;
}

it('names the waiting customer when the copy is scanned', async () => {
  const { services, emma } = await renderReceiving({ customerQty: 1 });

  await scanCode(services, emma.code);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Emma.*Hold 1 for Tuesday book club$/);
});

it.each([
  [1, 'Ready to collect'],
  [2, 'Hold until the rest arrives'],
])(
  'after 1 copy arrives, lists an order for %i under "%s"',
  async (customerQty, expectedHeading) => {
    await renderReceiving({ customerQty });

    await pressButtons('One more: Emma', 'Confirm 1 copy', 'Add to stock');

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  },
);

it('shows the outstanding copies after a short delivery', async () => {
  await renderReceiving();

  await pressButtons('One more: Emma', 'Confirm 1 copy', 'Add to stock');

  expect(screen.getByText(/4 copies still to come/)).toBeOnTheScreen();
});

it('reverts "All arrived" as one action', async () => {
  await renderReceiving();

  await pressButtons('One more: Emma', 'All arrived', 'Undo');

  expect(screen.getByRole('button', { name: 'Confirm 1 copy' })).toBeOnTheScreen();
});

it('keeps unconfirmed scans after the screen is closed', async () => {
  await renderReceiving();

  await pressButtons('One more: Emma', 'Back', 'Back', /Continue receiving/);

  expect(screen.getByRole('button', { name: 'Confirm 1 copy' })).toBeOnTheScreen();
});

it('receives an unordered title after confirmation', async () => {
  const { services, dracula, listServerRows } = await renderReceiving();
  await scanCode(services, dracula.code);

  await pressButtons('Confirm 1 copy', 'Accept extra copies');

  expect(listServerRows('stock_movements')).toMatchObject([{ productId: dracula.id, delta: 1 }]);
});

it('receives a delivery that has no order', async () => {
  const { services, dracula, listServerRows } = await renderOrders();
  await pressButtons('New order or delivery', 'Receive without an order');
  await scanCode(services, dracula.code);

  await pressButtons('Confirm 1 copy', 'Add to stock');

  expect(listServerRows('stock_movements')).toMatchObject([{ productId: dracula.id, delta: 1 }]);
});

it("names the order in the product's history", async () => {
  await renderReceiving();

  await pressButtons('All arrived', 'Confirm 5 copies', 'Add to stock', 'Done', /^Emma/);

  expect(screen.getByText(/^Today, .* · Order 38$/)).toBeOnTheScreen();
});

describe('when another phone receives the same delivery', () => {
  it('warns while scans are unconfirmed', async () => {
    const { server, purchaseLine, setOnline } = await renderReceiving();
    await setOnline(false);
    await pressButtons('One more: Emma');

    await server.store.applyMutations([buildReceiptInsert(purchaseLine, 1)]);
    await setOnline(true);

    expect(screen.getByText(/while you were scanning/)).toBeOnTheScreen();
  });

  it('explains the rejection', async () => {
    await renderRejectedReceipt((line) => buildReceiptInsert(line, 5));

    expect(
      screen.getByText(/^Another phone received copies of this order first/),
    ).toBeOnTheScreen();
  });

  it('does not restore the scans of the rejected receipt', async () => {
    await renderRejectedReceipt((line) => buildReceiptInsert(line, 5));

    await pressButtons('Back');

    expect(screen.queryByText(/Continue receiving/)).toBeNull();
  });

  it('increases onHand once', async () => {
    const { listServerRows } = await renderRejectedReceipt((line) => buildReceiptInsert(line, 5));

    expect(listServerRows('products')[0].onHand).toBe(5);
  });

  it('adds the copies after Confirm', async () => {
    const { listServerRows } = await renderRejectedReceipt((line) => buildReceiptInsert(line, 5));

    await pressButtons('Confirm as extra copies');

    expect(listServerRows('products')[0].onHand).toBe(10);
  });
});

it('receives without an order if the order was closed meanwhile', async () => {
  const { listServerRows } = await renderRejectedReceipt((line) =>
    buildPurchaseStatusUpdate(line.poId, 'closed'),
  );

  await pressButtons('Receive without an order');

  expect(listServerRows('products')[0].onHand).toBe(5);
});
