import { screen } from '@testing-library/react-native';
import { getFigureValue } from '../support/figures';
import { pressButtons, renderOrders } from '../support/orders';
import { fillField, pressButton, pressControl } from '../support/render-app';

async function openProduct(name: RegExp, options = {}) {
  const orders = await renderOrders(options);
  await pressControl('tab', 'Stock');
  await pressButton(name);
  return orders;
}

describe('a product with open orders', () => {
  function openOrderedProduct() {
    return openProduct(/^Emma/, { status: 'sent', onHand: 3, customerQty: 1 });
  }

  it.each([
    ['Reserved', '1'],
    ['Available', '2'],
    ['On order', '5'],
  ])('shows "%s" as %s', async (label, expectedQty) => {
    await openOrderedProduct();

    expect(getFigureValue(label)).toBe(expectedQty);
  });

  it.each([
    ['customer order', '1 copy · 1 reserved', 'Tuesday book club'],
    ['purchase order', 'Order 38 · Sent · 5 to come', 'Harbor Book Supply'],
  ])('opens its %s from the row "%s"', async (_orderKind, rowName, expectedHeading) => {
    await openOrderedProduct();

    await pressButton(rowName);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

it('excludes a cancelled purchase order from On order', async () => {
  await openProduct(/^Emma/, { status: 'cancelled', customerQty: 1 });

  expect(getFigureValue('On order')).toBe('0');
});

describe('the Order action', () => {
  it('adds 1 copy to a draft purchase order', async () => {
    const { listServerRows, purchaseLine, dracula } = await openProduct(/^Dracula/);

    await pressButtons('Order', /^For the store/, /Order 38/);

    expect(listServerRows('purchase_lines')[1]).toMatchObject({
      poId: purchaseLine.poId,
      productId: dracula.id,
      qtyOrdered: 1,
    });
  });

  it('creates a customer order for 1 copy', async () => {
    const { listServerRows, dracula } = await openProduct(/^Dracula/);

    await pressButtons('Order', /^For a customer/);
    await fillField('Customer', 'Corner café');
    await pressButton('Create order');

    expect(listServerRows('customer_order_lines')).toMatchObject([
      { productId: dracula.id, qty: 1 },
    ]);
  });
});
