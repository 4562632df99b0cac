import { screen } from '@testing-library/react-native';
import { getFigureValue } from '../support/figures';
import { pressButtons, renderOrders } from '../support/orders';
import { fillField, pressButton } from '../support/render-app';

async function saveSupplierField(label: string, text: string) {
  const orders = await renderOrders();
  await pressButtons('Suppliers', /^Harbor/);
  await fillField(label, text);
  await pressButton('Save supplier');
  return orders;
}

it('saves the lead days', async () => {
  const { listServerRows } = await saveSupplierField('Days to deliver', '10');

  expect(listServerRows('suppliers')).toMatchObject([{ leadDays: 10 }]);
});

it('saves the discount percentage as a rate', async () => {
  const { listServerRows } = await saveSupplierField('Discount off retail', '42.5');

  expect(listServerRows('suppliers')).toMatchObject([{ discountRate: '0.425' }]);
});

it('shows the saved terms in the supplier list', async () => {
  await saveSupplierField('Days to deliver', '10');

  expect(screen.getByText('Usually delivers in 10 days · 40% off retail')).toBeOnTheScreen();
});

it.each([
  ['Days to deliver', '2.5', 'Enter a whole number.'],
  ['Discount off retail', '101', 'Enter a percentage from 0 to 100.'],
])('rejects "%s" with the value %s', async (label, text, expectedMessage) => {
  await saveSupplierField(label, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it.each([
  ['Days to deliver', '4'],
  ['Discount off retail', '40%'],
])('shows staff "%s" as read-only text', async (label, expectedValue) => {
  await renderOrders({ role: 'staff' });

  await pressButtons('Suppliers', /^Harbor/);

  expect(getFigureValue(label)).toBe(expectedValue);
});
