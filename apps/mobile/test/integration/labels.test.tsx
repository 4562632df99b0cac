import { screen } from '@testing-library/react-native';
import { pressButtons, renderOrders } from '../support/orders';
import { pressControl } from '../support/render-app';

async function renderDeliveryLabels() {
  const orders = await renderOrders({ status: 'sent' });
  await pressButtons(
    /^Harbor/,
    'Receive',
    'All arrived',
    /^Confirm 5/,
    'Add to stock',
    'Print labels',
  );
  const getRequestBody = () =>
    orders.server.requests.find(({ path }) => path === '/labels/pdf').body;
  return { ...orders, getRequestBody };
}

it('requests one label per delivered copy', async () => {
  const { emma, getRequestBody } = await renderDeliveryLabels();

  await pressButtons('Print or share PDF');

  expect(getRequestBody().lines).toEqual([{ productId: emma.id, qty: 5 }]);
});

it('sends the chosen position as startIndex', async () => {
  const { getRequestBody } = await renderDeliveryLabels();

  await pressButtons(/^Start at/);
  await pressControl('radio', 'Row 2, column 3');
  await pressButtons('Print or share PDF');

  expect(getRequestBody().startIndex).toBe(5);
});

it('sends the tax option as pricesIncludeTax', async () => {
  const { getRequestBody } = await renderDeliveryLabels();

  await pressControl('checkbox', 'Print prices with tax');
  await pressButtons('Print or share PDF');

  expect(getRequestBody().pricesIncludeTax).toBe(true);
});

it('shows "Connection needed" offline', async () => {
  const { setOnline } = await renderDeliveryLabels();
  await setOnline(false);

  await pressButtons('Print or share PDF');

  expect(screen.getByText(/^Connection needed/)).toBeOnTheScreen();
});
