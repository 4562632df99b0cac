import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../dev/fake-server';
import { pressButtons, renderOrders } from '../support/orders';
import {
  buildStockedProduct,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  scanCode,
} from '../support/render-app';

async function renderSellMode() {
  const emma = buildStockedProduct({ title: 'Emma', retailPrice: 1540, onHand: 2 });
  const dracula = buildStockedProduct({ title: 'Dracula', retailPrice: 880, onHand: 5 });
  const { server, services } = await renderApp({
    role: 'staff',
    mutations: [...emma.mutations, ...dracula.mutations],
  });
  await pressButton('Scan');
  await pressButton('Sell or refund');
  for (const { code } of [emma, emma, dracula]) await scanCode(services, code);

  const listPushedDeltas = () =>
    server.requests
      .filter((request) => request.path === '/sync/push')
      .flatMap((request) => request.body.items.map((item) => item.payload.delta));
  return { listPushedDeltas };
}

it('shows the total with tax', async () => {
  await renderSellMode();

  expect(screen.getByTestId('order-total')).toHaveTextContent('$43.56');
});

it('subtracts each line of a sale', async () => {
  const { listPushedDeltas } = await renderSellMode();

  await pressButton(/^Record sale/);

  expect(listPushedDeltas()).toEqual([-1, -2]);
});

it('adds each line of a refund', async () => {
  const { listPushedDeltas } = await renderSellMode();

  await pressControl('tab', 'Refund');
  await pressButton(/^Record refund/);

  expect(listPushedDeltas()).toEqual([1, 2]);
});

it('is empty for the next customer after a sale', async () => {
  await renderSellMode();

  await pressButton(/^Record sale/);

  expect(screen.getByText('Scan the first item')).toBeOnTheScreen();
});

it('removes a line whose quantity reaches 0', async () => {
  await renderSellMode();

  await pressButton('One fewer: Dracula');

  expect(screen.queryByText('Dracula')).toBeNull();
});

it('warns when a quantity exceeds the stock', async () => {
  await renderSellMode();

  await pressButton('One more: Emma');

  expect(screen.getByText('More than in stock')).toBeOnTheScreen();
});

it('restores cleared items on Undo', async () => {
  await renderSellMode();

  await pressButtons('Clear', 'Undo');

  expect(screen.getByTestId('order-total')).toHaveTextContent('$43.56');
});

describe('with a reserved copy', () => {
  async function submitReservedCopy() {
    const context = await renderOrders({ onHand: 1, customerQty: 1 });
    await pressButtons('Scan', 'Sell or refund');
    await scanCode(context.services, context.emma.code);
    await pressButton(/^Record sale/);
    return context;
  }

  it('keeps the stock until the sale is confirmed', async () => {
    const { listServerRows } = await submitReservedCopy();

    expect(listServerRows('products')[0].onHand).toBe(1);
  });

  it('records the sale after confirmation', async () => {
    const { listServerRows } = await submitReservedCopy();

    await pressButton('Sell anyway');

    expect(listServerRows('products')[0].onHand).toBe(0);
  });
});

it('adds a typed code when the camera permission is denied', async () => {
  const emma = buildStockedProduct({ title: 'Emma', retailPrice: 1000, onHand: 1 });
  const { services } = await renderApp({ mutations: emma.mutations });
  services.camera.setStatus({ permission: 'denied' });
  await pressButtons('Scan', 'Sell or refund', 'Type a code');

  await fillField('ISBN or barcode number', emma.code);
  await pressButton('Add');

  expect(screen.getByTestId('order-total')).toHaveTextContent('$11.00');
});

it('asks before discarding scanned items', async () => {
  await renderSellMode();

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it.each(['Scan', /Emma/])(
  'shows no Sell control after %s while salesSource is files',
  async (buttonName) => {
    const server = createFakeServer();
    server.store.updateStoreRow({ salesSource: 'files' });
    await renderApp({ server, mutations: buildStockedProduct({ title: 'Emma' }).mutations });

    await pressButton(buttonName);

    expect(screen.queryByRole('button', { name: /^Sell/ })).toBeNull();
  },
);
