import { screen } from '@testing-library/react-native';
import { createErrorResponse, defineFakeRoute } from '../../dev/fake-server/fake-route';
import { PRODUCT_REPORT, SALES_REPORT } from '../../dev/fake-server/import-routes';
import { pressButton, pressControl, renderApp } from '../support/render-app';

async function renderDataScreen(rowName, byteCount = 10) {
  const context = await renderApp();
  context.services.filePicker.setPickedFile({
    name: 'stock.csv',
    byteCount,
    formDataValue: new Blob(['']),
  });
  await pressControl('tab', 'Settings');
  await pressButton(rowName);
  return context;
}

it('sends only a dry run until the import is confirmed', async () => {
  const { server } = await renderDataScreen('Import products');

  await pressButton('Choose a file');

  const uploads = server.requests.filter((request) => request.path === '/imports/products');
  expect(uploads.map((request) => request.query)).toEqual([{ dryRun: 'true' }]);
});

it.each([
  [{}, []],
  [{ mapping: { code: [0], retailPrice: [2] } }, ['Prices include tax']],
  [{ keptStockCount: 1 }, ['Overwrite stock']],
])('for a report with %j, offers the options %j', async (reportFields, expectedOptions) => {
  const { server } = await renderDataScreen('Import products');
  server.overrideRoute(
    defineFakeRoute('post', '/imports/products', () => ({ ...PRODUCT_REPORT, ...reportFields })),
  );

  await pressButton('Choose a file');

  const options = screen.queryAllByText(/^(Prices include tax|Overwrite stock)$/);
  expect(options.map((option) => option.props.children)).toEqual(expectedOptions);
});

it('asks before chosen columns are lost', async () => {
  await renderDataScreen('Import products');
  await pressButton('Choose a file');
  await pressButton(/^Retail price/);
  await pressControl('radio', /^Qty/);

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('shares the failed rows with their reasons', async () => {
  const { services } = await renderDataScreen('Import products');
  await pressButton('Choose a file');

  await pressButton(/Share these rows/);

  expect(services.shareSheet.sharedFiles[0].content).toBe(
    '\ufeffRow,Problem,ISBN,Title,Qty\r\n3,“9780000000001” has an invalid check digit.,9780000000001,Misprint,1\r\n',
  );
});

it('names the cause when the server refuses the file', async () => {
  const { server } = await renderDataScreen('Import products');
  server.overrideRoute(
    defineFakeRoute('post', '/imports/products', () => createErrorResponse(400, 'file_empty')),
  );

  await pressButton('Choose a file');

  expect(screen.getByText('The file has no rows to import.')).toBeOnTheScreen();
});

it('refuses a file above 20 MB', async () => {
  await renderDataScreen('Import products', 21 * 1024 * 1024);

  await pressButton('Choose a file');

  expect(screen.getByText(/^The file is too large/)).toBeOnTheScreen();
});

it('keeps the preview when the connection fails during the import', async () => {
  const { server } = await renderDataScreen('Import products');
  await pressButton('Choose a file');
  server.setFailure('unreachable', '/imports/products');

  await pressButton('Import 1 product');

  expect(screen.getByText(/^Connection needed.*Importing again is safe/)).toBeOnTheScreen();
});

it('asks for the day of a sales file that has no dates', async () => {
  const { server } = await renderDataScreen('Import sales');
  server.overrideRoute(
    defineFakeRoute('post', '/imports/sales', () => ({
      ...SALES_REPORT,
      postedCount: 0,
      hasDates: false,
      missingInput: 'sale_date_required',
    })),
  );

  await pressButton('Choose a file');

  expect(screen.getByRole('button', { name: /Day of these sales/ })).toBeOnTheScreen();
});

it('switches salesSource when the offer after the first sales import is accepted', async () => {
  await renderDataScreen('Import sales');

  for (const name of ['Choose a file', 'Import 1 row', 'Use till files', 'Done'])
    await pressButton(name);

  expect(screen.getByRole('button', { name: /Sales come from/ })).toHaveTextContent(/Till files/);
});

it('shows staff no import or export', async () => {
  await renderApp({ role: 'staff' });

  await pressControl('tab', 'Settings');

  expect(screen.queryByRole('button', { name: /^(Import|Export)/ })).toBeNull();
});
