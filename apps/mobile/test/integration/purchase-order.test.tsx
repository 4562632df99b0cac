import { fireEvent, screen } from '@testing-library/react-native';
import { pressButtons, renderOrders } from '../support/orders';
import { advanceTime, fillField, pressControl, scanCode } from '../support/render-app';

async function pressStepperRapidly() {
  const { listServerRows } = await renderOrders();
  await pressButtons(/^Harbor/);

  const button = screen.getByRole('button', { name: 'One more: Emma' });
  for (let pressIndex = 0; pressIndex < 10; pressIndex++) fireEvent.press(button);
  await advanceTime();
  return { listServerRows };
}

it('keeps every rapid stepper press', async () => {
  const { listServerRows } = await pressStepperRapidly();

  expect(listServerRows('purchase_lines')).toMatchObject([{ qtyOrdered: 15 }]);
});

it('logs no conflict for rapid stepper presses', async () => {
  const { listServerRows } = await pressStepperRapidly();

  expect(listServerRows('edit_conflicts')).toEqual([]);
});

it('saves the note for the supplier', async () => {
  const { listServerRows } = await renderOrders();
  await pressButtons(/^Harbor/, 'More actions', 'Note for the supplier');

  await fillField('Note (optional)', 'No back orders');
  await pressButtons('Save changes');

  expect(listServerRows('purchase_orders')).toMatchObject([{ note: 'No back orders' }]);
});

it("proposes a scanned product's unit cost from the supplier's discount", async () => {
  const { services, dracula } = await renderOrders();
  await pressButtons(/^Harbor/, 'Scan');

  await scanCode(services, dracula.code);

  expect(screen.getByText('$6.00 each · $6.00')).toBeOnTheScreen();
});

it('restores a removed line on Undo', async () => {
  const { listServerRows } = await renderOrders();

  await pressButtons(/^Harbor/, /^Emma/, 'Remove', 'Undo');

  expect(listServerRows('purchase_lines')).toMatchObject([{ qtyOrdered: 5, unitCost: 700 }]);
});

it('shows "Connection needed" for an offline approval', async () => {
  const { setOnline } = await renderOrders({ status: 'submitted' });
  await setOnline(false);

  await pressButtons(/^Harbor/, 'Approve');

  expect(screen.getByText(/^Connection needed/)).toBeOnTheScreen();
});

it.each([
  [200, 'Submit'],
  [1_000, 'Approve'],
])('%i ms after Submit is pressed, shows %s', async (elapsedMs, expectedName) => {
  await renderOrders();
  await pressButtons(/^Harbor/);

  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
  await advanceTime(elapsedMs);

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it('names the customer of a linked line', async () => {
  await renderOrders({ customerQty: 5, isLinked: true });

  await pressButtons(/^Harbor/);

  expect(screen.getByText('For Tuesday book club')).toBeOnTheScreen();
});

it('cancels a draft after confirmation', async () => {
  const { listServerRows } = await renderOrders();

  await pressButtons(/^Harbor/, 'More actions', 'Cancel order', 'Cancel order');

  expect(listServerRows('purchase_orders')).toMatchObject([{ status: 'cancelled' }]);
});

it('returns an approved order to draft', async () => {
  const { listServerRows } = await renderOrders({ status: 'approved' });

  await pressButtons(/^Harbor/, 'More actions', 'Return to draft');

  expect(listServerRows('purchase_orders')).toMatchObject([{ status: 'draft' }]);
});

it('replaces a menu of one action with that action', async () => {
  await renderOrders({ status: 'sent', role: 'staff' });

  await pressButtons(/^Harbor/);

  expect(screen.getByRole('button', { name: 'Share order' })).toBeOnTheScreen();
});

it('tells staff who approves the order', async () => {
  await renderOrders({ status: 'submitted', role: 'staff' });

  await pressButtons(/^Harbor/);

  expect(screen.getByText('Waiting for an administrator to approve.')).toBeOnTheScreen();
});

it('shows staff no Approve button', async () => {
  await renderOrders({ status: 'submitted', role: 'staff' });

  await pressButtons(/^Harbor/);

  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

it.each([
  [/^ISBN and quantity/, '9780141439587,5\r\n'],
  [
    /^Spreadsheet/,
    '\ufeffCode,Title,Quantity,Unit cost,Amount,Tax,Currency\r\n9780141439587,Emma,5,7.00,35.00,3.50,USD\r\n',
  ],
])('shares %s offline', async (format, content) => {
  const { services, setOnline } = await renderOrders({ status: 'approved' });
  await setOnline(false);

  await pressButtons(/^Harbor/, 'Share', format);

  expect(services.shareSheet.sharedFiles).toMatchObject([{ content }]);
});

it("shares the server's PDF", async () => {
  const { services } = await renderOrders({ status: 'approved' });

  await pressButtons(/^Harbor/, 'Share', /^PDF/);

  expect(services.shareSheet.sharedFiles).toMatchObject([{ name: 'order-38.pdf' }]);
});

it('requests the PDF with the language and the paper size', async () => {
  const { server } = await renderOrders({ status: 'approved' });

  await pressButtons(/^Harbor/, 'Share', /^PDF/);

  const request = server.requests.find(({ path }) => path === '/purchase-orders/{id}/pdf');
  expect(request.query).toEqual({ language: 'en', paperSize: 'LETTER' });
});

async function closeShortDelivery() {
  const { listServerRows } = await renderOrders({ status: 'sent' });
  await pressButtons(/^Harbor/, 'More actions', 'Close short delivery', 'Close order');
  await pressControl('radio', /^Harbor/);
  return { listServerRows };
}

it('shows the outstanding copies after a short delivery is closed', async () => {
  await closeShortDelivery();

  expect(screen.getByText('1 title · 5 copies')).toBeOnTheScreen();
});

it('creates a draft when a short delivery is closed', async () => {
  const { listServerRows } = await closeShortDelivery();

  expect(listServerRows('purchase_orders')).toMatchObject([
    { status: 'closed' },
    { status: 'draft' },
  ]);
});

it.each([
  ['emma', 1],
  ['38', 1],
  ['dracula', 0],
])('finds for the search text %s %i orders', async (text, expectedCount) => {
  await renderOrders();

  fireEvent.changeText(screen.getByPlaceholderText('Supplier, no. or title'), text);
  await advanceTime();

  expect(screen.queryAllByText('Harbor Book Supply')).toHaveLength(expectedCount);
});

it.each([
  [{}, '1 open'],
  [{ status: 'submitted' }, '1 to approve'],
])('captions the Orders tab for %j with "%s"', async (options, expectedCaption) => {
  await renderOrders(options);

  expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
});

it.each(['Purchase orders, 1 to approve', 'Customer orders, 1 to collect'])(
  'shows an administrator the segment "%s" while both kinds of order wait',
  async (expectedName) => {
    await renderOrders({ status: 'submitted', onHand: 1, customerQty: 1 });

    expect(screen.getByRole('tab', { name: expectedName })).toBeOnTheScreen();
  },
);

it('captions the customer segment with the orders to collect', async () => {
  await renderOrders({ status: 'submitted', onHand: 1, customerQty: 1 });

  fireEvent.press(screen.getByText('Customer orders'));
  await advanceTime();

  expect(screen.getByText('1 to collect')).toBeOnTheScreen();
});

it('shows staff no approval count', async () => {
  await renderOrders({ status: 'submitted', role: 'staff' });

  expect(screen.queryByRole('tab', { name: /to approve/ })).toBeNull();
});
