import { applyCount } from '@spineout/logic';
import {
  buildCountInsert,
  buildCountScan,
  buildCountStatusUpdate,
} from '@spineout/logic/dev/sample-counts';
import { screen } from '@testing-library/react-native';
import { createFakeServer, MEMBER_IDS } from '../../dev/fake-server';
import { pressButtons } from '../support/orders';
import { pressControl, renderApp } from '../support/render-app';
import { buildSalesHistory } from '../support/sales-history';

it('shows staff no Reports button', async () => {
  await renderApp({ role: 'staff', mutations: buildSalesHistory().mutations });

  expect(screen.queryByRole('button', { name: 'Reports' })).toBeNull();
});

it("opens the products behind a location's value", async () => {
  await renderApp({ mutations: buildSalesHistory().mutations });
  await pressButtons('Reports', /^Stock value/);

  await pressControl('tab', 'By location');
  await pressButtons(/^Shelf 2/);

  expect(screen.getByText(/×/)).toHaveTextContent('4 × $7.00');
});

it("shows a product's net sales on its detail screen", async () => {
  await renderApp({ mutations: buildSalesHistory().mutations });

  await pressButtons(/^Emma/);

  expect(screen.getByText('6 in 12 weeks')).toBeOnTheScreen();
});

it.each([
  ['Stock value', '9780141439587,Emma,Classics,Window,1,5.00,9.00,USD\r\n'],
  ['Copies sold', ',6\r\n'],
  ['Best sellers', '9780141439587,Emma,,Classics,1,6\r\n'],
  ['Unsold stock', '9780141439846,Dracula,Horror,Shelf 2,4,28.00,48.00,USD,\r\n'],
])('exports %s as CSV', async (reportName, expectedRow) => {
  const { services } = await renderApp({ mutations: buildSalesHistory().mutations });

  await pressButtons('Reports', 'Export as CSV', reportName);

  expect(services.shareSheet.sharedFiles[0].content).toContain(expectedRow);
});

/** Stores a count in review in which 1 of Dracula's 4 copies was scanned. */
async function createCountInReview() {
  const { mutations, dracula } = buildSalesHistory();
  const count = buildCountInsert();
  const countId = count.payload.id;
  const server = createFakeServer();
  await server.store.applyMutations([
    ...mutations,
    count,
    buildCountScan(countId, dracula.id),
    buildCountStatusUpdate(countId, 'review'),
  ]);
  return { server, countId };
}

it("exports an applied count's variance at cost", async () => {
  const { server, countId } = await createCountInReview();
  await server.store.runOperation(MEMBER_IDS.admin, (context) =>
    applyCount(context, countId, { zeroUncounted: false }),
  );
  const { services } = await renderApp({ server });

  await pressButtons('Reports', /^Count differences/, 'Export as CSV');

  expect(services.shareSheet.sharedFiles[0].content).toContain('Dracula,-3,7.00,-21.00,USD');
});

it.each([
  ['a counted line', 'Dracula,Shelf 2,4,1,-3,7.00,-21.00,USD'],
  ['an uncounted line', 'Emma,Window,1,,0,5.00,0.00,USD'],
])('exports %s from Count review', async (_description, expectedRow) => {
  const { server } = await createCountInReview();
  const { services } = await renderApp({ server });
  await pressControl('tab', 'Counts');

  await pressButtons(/review/i, 'Export as CSV');

  expect(services.shareSheet.sharedFiles[0].content).toContain(expectedRow);
});
