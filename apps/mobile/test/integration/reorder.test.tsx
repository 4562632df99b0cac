import {
  buildCustomerLineInsert,
  buildCustomerOrderInsert,
  buildPurchaseOrderInsert,
} from '@spineout/logic/dev/sample-orders';
import { buildProductInsert } from '@spineout/logic/dev/sample-rows';
import { screen } from '@testing-library/react-native';
import { pressButtons } from '../support/orders';
import { pressControl, renderApp } from '../support/render-app';
import { buildSalesHistory } from '../support/sales-history';

async function renderSuggestions(mutations = buildSalesHistory().mutations) {
  const { server } = await renderApp({ mutations });
  await pressControl('tab', 'Orders');
  await pressButtons(/to reorder/);
  return { listServerLines: () => server.store.database.listRows('purchase_lines') };
}

it('suggests nothing after the drafts are created', async () => {
  await renderSuggestions();

  await pressButtons('Create 1 draft', 'Back', 'New order or delivery', 'Reorder suggestions');

  expect(screen.getByText('Nothing to reorder')).toBeOnTheScreen();
});

it('opens the draft if there is only one', async () => {
  await renderSuggestions();

  await pressButtons('Create 1 draft');

  expect(screen.getByRole('button', { name: 'Submit' })).toBeOnTheScreen();
});

it("adds to the supplier's existing draft", async () => {
  const { mutations, supplierId } = buildSalesHistory();
  const draft = buildPurchaseOrderInsert(supplierId);
  const { listServerLines } = await renderSuggestions([...mutations, draft]);

  await pressButtons('Create 1 draft');

  expect(listServerLines()).toMatchObject([{ poId: draft.payload.id }]);
});

it('orders an adjusted quantity', async () => {
  const { listServerLines } = await renderSuggestions();

  await pressButtons('One more: Emma', 'Create 1 draft');

  expect(listServerLines()).toMatchObject([{ qtyOrdered: 3 }]);
});

it('disables the button when every row is skipped', async () => {
  await renderSuggestions();

  await pressButtons(/^Emma/, 'Skip this time');

  expect(screen.getByRole('button', { name: 'Nothing selected' })).toBeDisabled();
});

it("links a customer's uncovered copies on their own line", async () => {
  const { mutations, emma } = buildSalesHistory();
  const order = buildCustomerOrderInsert();
  const line = buildCustomerLineInsert(order.payload.id, emma.id, { qty: 2 });
  const { listServerLines } = await renderSuggestions([...mutations, order, line]);

  await pressButtons('Create 1 draft');

  expect(listServerLines()).toMatchObject([
    { qtyOrdered: 1, customerOrderLineId: line.payload.id },
    { qtyOrdered: 3, customerOrderLineId: null },
  ]);
});

it('offers a supplier as the main action if no suggestion has one', async () => {
  await renderSuggestions([buildProductInsert({ reorderLevel: 4 })]);

  expect(screen.getByRole('button', { name: 'Choose a supplier' })).toBeEnabled();
});

it('orders a product without a usual supplier from the chosen supplier', async () => {
  const insert = buildProductInsert({ reorderLevel: 4 });
  const { listServerLines } = await renderSuggestions([...buildSalesHistory().mutations, insert]);

  await pressButtons('Choose supplier');
  await pressControl('radio', /^Harbor/);
  await pressButtons('Create 1 draft');

  expect(listServerLines()).toMatchObject([{ qtyOrdered: 2 }, { qtyOrdered: 5 }]);
});
