import { screen } from '@testing-library/react-native';
import { setOnline } from '../support/account-actions';
import {
  advanceTime,
  buildStockedProduct,
  fillField,
  pressButton,
  renderApp,
} from '../support/render-app';

/** Goes offline, runs `changeProduct` on Product detail, and opens the sync panel. */
async function openPanelAfter(changeProduct) {
  const product = buildStockedProduct({ title: 'Emma' });
  const { server, services } = await renderApp({ mutations: product.mutations });
  await setOnline(services, false);
  await pressButton(/^Emma/);
  await changeProduct();
  await pressButton('Back');
  await pressButton('Sync: Offline');

  return { server, product, restoreConnection: () => setOnline(services, true) };
}

function sellOne() {
  return pressButton('Sell one');
}

async function moveToWindow() {
  await pressButton('Edit product');
  await fillField('Location', 'Window');
  await pressButton('Save changes');
}

async function openPanelWithRejectedSale() {
  const { server, product, restoreConnection } = await openPanelAfter(sellOne);
  await server.store.applyMutations([
    { table: 'products', op: 'delete', payload: { id: product.id } },
  ]);
  await restoreConnection();
}

async function openPanelWithReplacedEdit() {
  const { server, product, restoreConnection } = await openPanelAfter(moveToWindow);
  await server.store.applyMutations([
    {
      table: 'products',
      op: 'update',
      payload: { id: product.id, changes: { location: 'Classics' } },
    },
  ]);
  await restoreConnection();
  return { server, product };
}

describe('Sync panel', () => {
  it('describes a waiting change', async () => {
    await openPanelAfter(sellOne);

    expect(screen.getByText('Sold 1')).toBeOnTheScreen();
  });

  it('shows the date of a change that has waited since an earlier day', async () => {
    await openPanelAfter(async () => {
      jest.setSystemTime(new Date(2031, 2, 4, 12));
      await sellOne();
      jest.setSystemTime(new Date(2031, 2, 5, 12));
    });

    expect(screen.getByText('Mar 4')).toBeOnTheScreen();
  });

  it('flags a change after 5 server errors', async () => {
    const { server, restoreConnection } = await openPanelAfter(sellOne);
    server.setFailure('serverError');

    await restoreConnection();
    await advanceTime(31_000);

    expect(screen.getByText('1 change couldn’t be sent')).toBeOnTheScreen();
  });

  it('sends a flagged change on Retry', async () => {
    const { server, restoreConnection } = await openPanelAfter(sellOne);
    server.setFailure('serverError');
    await restoreConnection();
    await advanceTime(31_000);
    server.setFailure(null);

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
  });

  it('gives the reason for a rejected change', async () => {
    await openPanelWithRejectedSale();

    expect(screen.getByText(/^It no longer exists/)).toBeOnTheScreen();
  });

  it('removes a rejected change after Discard is confirmed', async () => {
    await openPanelWithRejectedSale();

    await pressButton('Discard');
    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
  });

  it('shows the losing value of a conflict', async () => {
    await openPanelWithReplacedEdit();

    expect(screen.getByText('“Window” replaced by “Classics”')).toBeOnTheScreen();
  });

  it('restores the losing value of a conflict', async () => {
    const { server, product } = await openPanelWithReplacedEdit();

    await pressButton('Emma · Location');
    await pressButton('Restore the replaced value');

    expect(server.store.database.getRow('products', product.id).location).toBe('Window');
  });
});
