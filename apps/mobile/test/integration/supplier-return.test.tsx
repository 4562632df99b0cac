import {
  buildCustomerLineInsert,
  buildCustomerOrderInsert,
} from '@spineout/logic/dev/sample-orders';
import { buildReturnInsert, buildReturnLineInsert } from '@spineout/logic/dev/sample-returns';
import { screen } from '@testing-library/react-native';
import { pressButtons } from '../support/orders';
import { fillField, pressControl, renderApp, scanCode } from '../support/render-app';
import { buildSalesHistory } from '../support/sales-history';

/** Opens a draft return of 2 of the 4 copies of Dracula. */
async function renderReturn({ role = 'admin', reservedQty = 1 } = {}) {
  const { mutations, supplierId, dracula } = buildSalesHistory();
  const draft = buildReturnInsert(supplierId);
  const order = buildCustomerOrderInsert();
  const { server, services } = await renderApp({
    role,
    mutations: [
      ...mutations,
      draft,
      buildReturnLineInsert(draft.payload.id, dracula.id),
      order,
      buildCustomerLineInsert(order.payload.id, dracula.id, { qty: reservedQty }),
    ],
  });
  await pressControl('tab', 'Orders');
  await pressButtons(/^Supplier returns/, /^Harbor/);
  return { services, listServerRows: (table) => server.store.database.listRows(table) };
}

it('adds a scanned copy to its line', async () => {
  const { services, listServerRows } = await renderReturn();
  await pressButtons('Scan');

  await scanCode(services, '9780141439846');

  expect(listServerRows('return_lines')).toMatchObject([{ qty: 3 }]);
});

it('lists a scanned product under its location', async () => {
  const { services } = await renderReturn();
  await pressButtons('Scan');

  await scanCode(services, '9780141439587');

  expect(screen.getByRole('heading', { name: 'Window' })).toBeOnTheScreen();
});

it('disables Confirm while a line includes a reserved copy', async () => {
  await renderReturn({ reservedQty: 3 });

  expect(screen.getByRole('button', { name: 'Confirm return' })).toBeDisabled();
});

it('tells staff who confirms the return', async () => {
  await renderReturn({ role: 'staff' });

  expect(screen.getByText('An administrator confirms this return.')).toBeOnTheScreen();
});

it('shows staff no Confirm button', async () => {
  await renderReturn({ role: 'staff' });

  expect(screen.queryByRole('button', { name: 'Confirm return' })).toBeNull();
});

it('marks a confirmed return as credited', async () => {
  const { listServerRows } = await renderReturn();

  await pressButtons('Confirm return', 'Return 2 copies', 'Mark credited');

  expect(listServerRows('supplier_returns')).toMatchObject([{ status: 'credited' }]);
});

it('saves the authorization number', async () => {
  const { listServerRows } = await renderReturn();
  await pressButtons('More actions', 'Authorization number');

  await fillField('Authorization number', 'RA-77');
  await pressButtons('Save changes');

  expect(listServerRows('supplier_returns')).toMatchObject([{ reference: 'RA-77' }]);
});

it('shares a CSV note with the invoice number', async () => {
  const { services } = await renderReturn();

  await pressButtons('More actions', 'Share return note', /^Spreadsheet/);

  expect(services.shareSheet.sharedFiles[0].content).toMatch(
    /9780141439846,Dracula,Shelf 2,2,7\.00,14\.00,USD,\d{4}-\d\d-\d\d,INV-204/,
  );
});

it('cancels a draft after confirmation', async () => {
  const { listServerRows } = await renderReturn();

  await pressButtons('More actions', 'Cancel return', 'Cancel return');

  expect(listServerRows('supplier_returns')).toMatchObject([{ status: 'cancelled' }]);
});
