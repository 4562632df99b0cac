import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildStockedProduct,
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../support/render-app';

async function openProduct(role = 'admin') {
  const app = await renderApp({
    role,
    mutations: buildStockedProduct({ title: 'Emma', onHand: 3 }).mutations,
  });
  await pressButton(/^Emma/);
  return app;
}

describe('Product detail', () => {
  it('subtracts a sale offline', async () => {
    const { server } = await openProduct();
    server.setFailure('unreachable');

    await pressButton('Sell one');

    expect(screen.getByTestId('on-hand')).toHaveTextContent('2');
  });

  it("reverses a sale at the sale's occurredAt on Undo", async () => {
    const { server } = await openProduct();
    await pressButton('Sell one');

    await pressButton('Undo');

    const [sale, reversal] = server.store.database.listRows('stock_movements').slice(-2);
    expect(reversal).toMatchObject({ delta: 1, occurredAt: sale.occurredAt });
  });

  it('records each of two rapid presses of Sell one', async () => {
    await openProduct();

    fireEvent.press(screen.getByRole('button', { name: 'Sell one' }));
    await pressButton('Sell one');

    expect(screen.getByTestId('on-hand')).toHaveTextContent('1');
  });

  it('sets the quantity', async () => {
    await openProduct();
    await pressButton('Adjust');

    await fillField('Copies in the store', '12');
    await pressButton('Set quantity');

    expect(screen.getByTestId('on-hand')).toHaveTextContent('12');
  });

  it('lists a write-off with its note in the history', async () => {
    await openProduct();
    await pressButton('Adjust');
    await pressControl('tab', 'Write off');

    await fillField('Note (optional)', 'Torn cover');
    await pressButton('Write off copies');

    expect(screen.getByText(/^Today, .* · Torn cover$/)).toBeOnTheScreen();
  });

  it('lets staff record a refund', async () => {
    await openProduct('staff');

    await pressButton('Refund');
    await pressButton('Record refund');

    expect(screen.getByTestId('on-hand')).toHaveTextContent('4');
  });

  it('updates the Stock list', async () => {
    await openProduct();

    await pressButton('Sell one');
    await pressButton('Back');

    expect(screen.getByLabelText('Emma, 2 on hand')).toBeOnTheScreen();
  });
});
