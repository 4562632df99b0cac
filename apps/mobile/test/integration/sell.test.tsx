import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../dev/fake-server';
import {
  buildStockedProduct,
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
