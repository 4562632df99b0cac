import { screen } from '@testing-library/react-native';
import { fillFields } from '../support/account-actions';
import { getFigureValue } from '../support/figures';
import { openCustomerOrder, pressButtons, renderOrders } from '../support/orders';
import { fillField, pressButton } from '../support/render-app';

describe('a new order', () => {
  async function createOrder(textsByLabel: Record<string, string>) {
    const { listServerRows } = await renderOrders();
    await pressButtons('New order or delivery', 'New customer order');
    await fillFields({ Customer: 'Corner café', ...textsByLabel });
    await pressButton('Create order');
    return listServerRows('customer_orders').at(-1);
  }

  it('saves the contact note', async () => {
    const serverOrder = await createOrder({ 'Contact note': '555-0142\nCall after 5' });

    expect(serverOrder.contactNote).toBe('555-0142\nCall after 5');
  });

  it('shows each line of the contact note', async () => {
    await createOrder({ 'Contact note': '555-0142\nCall after 5' });

    expect(screen.getByRole('button', { name: /^555-0142/ })).toHaveTextContent(/Call after 5$/);
  });

  it('saves the deposit in minor units', async () => {
    const serverOrder = await createOrder({ Deposit: '12.50' });

    expect(serverOrder.deposit).toBe(1250);
  });
});

describe('an order for $22.00 with a deposit of $5.00', () => {
  async function openOrder() {
    await renderOrders({ customerQty: 2 });
    await openCustomerOrder();
  }

  it.each([
    ['Deposit', '−\u2060$5.00'],
    ['To pay', '$17.00'],
  ])('shows "%s" as %s', async (label, expectedAmount) => {
    await openOrder();

    expect(getFigureValue(label)).toBe(expectedAmount);
  });

  it.each([
    ['12.50', 'To pay', '$9.50'],
    ['22', 'To pay', '$0.00'],
    ['30', 'To refund', '$8.00'],
  ])('after the deposit is set to %s, shows "%s" as %s', async (text, label, expectedAmount) => {
    await openOrder();
    await pressButtons('More actions', 'Edit details');

    await fillField('Deposit', text);
    await pressButton('Save changes');

    expect(getFigureValue(label)).toBe(expectedAmount);
  });
});
