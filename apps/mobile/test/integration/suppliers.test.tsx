import { pressButtons, renderOrders } from '../support/orders';
import { fillField } from '../support/render-app';

it('archives a supplier that has orders', async () => {
  const { listServerRows } = await renderOrders();

  await pressButtons('Suppliers', /^Harbor/, /^Archive supplier/);

  expect(listServerRows('suppliers')).toMatchObject([{ archived: true }]);
});

it('keeps an unsaved edit when the supplier is archived', async () => {
  const { listServerRows } = await renderOrders();
  await pressButtons('Suppliers', /^Harbor/);
  await fillField('Account number', 'HB-1');

  await pressButtons(/^Archive supplier/, 'Save supplier');

  expect(listServerRows('suppliers')).toMatchObject([{ archived: true, accountNumber: 'HB-1' }]);
});

it('deletes a supplier that has no orders', async () => {
  const { listServerRows } = await renderOrders();
  await pressButtons('Suppliers', 'Add supplier');
  await fillField('Name', 'Northline');
  await pressButtons('Save supplier');

  await pressButtons(/^Northline/, 'Delete supplier', 'Delete');

  expect(listServerRows('suppliers')).toMatchObject([{ name: 'Harbor Book Supply' }]);
});
