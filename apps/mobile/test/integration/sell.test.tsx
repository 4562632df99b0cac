import { fireEvent, screen } from '@testing-library/react-native';
import { loadBasket, saveBasket } from '@/state/saved-basket';
import { DEFAULT_SYNC_INTERVAL_MS } from '@/sync/sync-scheduler';
import { createFakeServer, MEMBER_IDS } from '../../dev/fake-server';
import { pressButtons, renderOrders } from '../support/orders';
import {
  advanceTime,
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
  return { server, services, emma, listPushedDeltas };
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

  expect(screen.getByText('Only 2 in stock')).toBeOnTheScreen();
});

it('adds a product from the search', async () => {
  await renderSellMode();

  await pressButtons('Search', /^Dracula/);

  expect(screen.getByTestId('order-total')).toHaveTextContent('$53.24');
});

it("uses a price that is entered from the product's line", async () => {
  const emma = buildStockedProduct({ title: 'Emma', retailPrice: 0 });
  const { services } = await renderApp({ mutations: emma.mutations });
  await pressButtons('Scan', 'Sell or refund');
  await scanCode(services, emma.code);

  await pressButtons(/No price/, 'Edit product');
  await fillField('Retail price', '10');
  await pressButtons('Save changes', 'Back');

  expect(screen.getByTestId('order-total')).toHaveTextContent('$11.00');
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

describe('unrecorded basket', () => {
  async function restartApp({ server, services }, role = 'staff') {
    screen.unmount();
    await renderApp({ role, server, services });
  }

  it('is shown on the Stock tab after Close', async () => {
    await renderSellMode();

    await pressButton('Close');

    expect(screen.getByText(/^A sale of 3 items isn’t recorded/)).toBeOnTheScreen();
  });

  it('keeps its lines across a restart', async () => {
    const app = await renderSellMode();

    await restartApp(app);
    await pressButtons(/isn’t recorded/, /^Record sale/);

    expect(app.listPushedDeltas()).toEqual([-1, -2]);
  });

  it('stays a refund across a restart', async () => {
    const app = await renderSellMode();
    await pressControl('tab', 'Refund');

    await restartApp(app);
    await pressButtons('Scan', 'Sell or refund');

    expect(screen.getByRole('button', { name: 'Record refund · $43.56' })).toBeOnTheScreen();
  });

  it('is not shown to another member', async () => {
    const app = await renderSellMode();

    await restartApp(app, 'admin');

    expect(screen.queryByText(/isn’t recorded/)).toBeNull();
  });

  it('is empty after a restart between recording it and saving it', async () => {
    const app = await renderSellMode();
    const { settingsStorage } = app.services;
    const unrecordedBasket = await loadBasket(settingsStorage, MEMBER_IDS.staff);
    await pressButton(/^Record sale/);
    await saveBasket(settingsStorage, MEMBER_IDS.staff, unrecordedBasket);

    await restartApp(app);

    expect(screen.queryByText(/isn’t recorded/)).toBeNull();
  });

  it('follows a price that another phone changes', async () => {
    const { server, emma } = await renderSellMode();

    await server.store.applyMutations([
      { table: 'products', op: 'update', payload: { id: emma.id, changes: { retailPrice: 1000 } } },
    ]);
    await advanceTime(DEFAULT_SYNC_INTERVAL_MS);

    expect(screen.getByTestId('order-total')).toHaveTextContent('$31.68');
  });

  it('is deleted with the store', async () => {
    const { server, services } = await renderSellMode();

    server.setFailure('storeDeleted');
    await advanceTime(DEFAULT_SYNC_INTERVAL_MS);

    expect(await loadBasket(services.settingsStorage, MEMBER_IDS.staff)).toBeNull();
  });
});

it('reopens as a sale after an empty refund', async () => {
  await renderSellMode();
  await pressControl('tab', 'Refund');

  await pressButtons('Clear', 'Close', 'Scan', 'Sell or refund');

  expect(screen.getByRole('tab', { name: 'Sale' })).toBeSelected();
});

it('keeps a copy that is scanned while a sale is being recorded', async () => {
  const { services, emma } = await renderSellMode();

  fireEvent.press(screen.getByRole('button', { name: /^Record sale/ }));
  await scanCode(services, emma.code);

  expect(screen.getByTestId('order-total')).toHaveTextContent('$16.94');
});

it('plays the error sound for a scan that is not saved', async () => {
  const { services, emma } = await renderSellMode();
  jest.spyOn(services.settingsStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  await scanCode(services, emma.code);

  expect(services.scanFeedback.sounds.at(-1)).toBe('error');
});

it('asks for the maker of an unknown code that is not an ISBN', async () => {
  const { services } = await renderSellMode();

  await scanCode(services, '4006381333931');

  expect(screen.getByLabelText('Maker')).toBeOnTheScreen();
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

it('restores a cleared refund as a refund after reopening', async () => {
  await renderSellMode();
  await pressControl('tab', 'Refund');

  await pressButtons('Clear', 'Close', 'Scan', 'Sell or refund', 'Undo');

  expect(screen.getByRole('button', { name: /^Record refund/ })).toBeOnTheScreen();
});

it("has no Sell one in a basket line's product detail", async () => {
  await renderSellMode();

  await pressButton(/^Dracula/);

  expect(screen.getByRole('button', { name: 'Edit product' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sell one' })).toBeNull();
});
