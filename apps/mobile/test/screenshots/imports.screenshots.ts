import { buildProductInsert, buildStockLevelInsert } from '@spineout/logic/dev/sample-rows';
import { openTab, pressButton } from '../e2e/support/actions';
import { chooseCsvFile } from '../e2e/support/files';
import { createTestStore } from '../e2e/support/test-store';
import { capturePress, captureScreen, captureSection, test } from './support/fixtures';

const BOOKS = [
  { code: '9780141439587', title: 'Emma', author: 'Jane Austen', retailPrice: 999 },
  { code: '9780141441146', title: 'Jane Eyre', author: 'Charlotte Brontë', retailPrice: 1204 },
  {
    code: '9780060883287',
    title: 'One Hundred Years of Solitude',
    author: 'Gabriel García Márquez',
    retailPrice: 1899,
  },
];
const PRODUCT_LINES = [
  'ISBN,Item Name,Author,Price,Current Quantity',
  ...BOOKS.map(
    ({ code, title, author, retailPrice }) => `${code},${title},${author},${retailPrice / 100},3`,
  ),
  ',Linen tote bag,,variable,24',
  '9.78014E+12,Dracula,Bram Stoker,11.00,2',
  '9780141439549,Middlemarch,George Eliot,ask,1',
];

async function openStockedStore(openDevice) {
  const store = await createTestStore();
  const inserts = BOOKS.map(buildProductInsert);
  await store.pushItems([
    ...inserts,
    ...inserts.slice(0, 2).map(({ payload }) => buildStockLevelInsert(payload.id, 4)),
  ]);
  const device = await openDevice();
  await device.signIn(store.admin);
  return { ...device, store };
}

test('product import', async ({ openDevice }) => {
  const { page, signIn, setOnline } = await openDevice();
  await signIn((await createTestStore()).admin);
  await captureScreen(page, 'import-empty-stock', 'Import a file');
  await pressButton(page, 'Import a file');
  await captureScreen(page, 'import-intro', 'Bring in your whole shop');
  await setOnline(false);
  await captureScreen(page, 'import-offline', 'Connection needed');
  await setOnline(true);
  await chooseCsvFile(page, 'Invoice.csv', ['%PDF-1.7']);
  await captureScreen(page, 'import-wrong-file', 'Couldn’t read this file');
  await setOnline(false);
  await chooseCsvFile(page, 'Bestand.csv', ['Artikel;Preis', 'Emma;9,99'], 'Choose another file');
  await captureScreen(page, 'import-unsent', 'Couldn’t send this file');
  await setOnline(true);
  await pressButton(page, 'Retry');
  await captureScreen(page, 'import-columns-required', 'No column identifies');
  await chooseCsvFile(page, 'Item library.csv', PRODUCT_LINES, 'Change');
  await page.getByRole('checkbox', { name: /Prices include tax/ }).click();
  await captureScreen(page, 'import-preview', 'Rounded prices');
  await captureSection(page, 'import-preview-rows', 'Rows left out');
  await captureSection(page, 'import-preview-columns', 'Text encoding');
  await pressButton(page, /^Retail price/);
  await captureScreen(page, 'import-column-picker', 'Not in this file');
  await page.getByRole('radio', { name: /^Price/ }).click();

  let releaseRequest;
  const releasePromise = new Promise((resolve) => (releaseRequest = resolve));
  await page.route(/dryRun=false/, (route) => releasePromise.then(() => route.continue()));
  await pressButton(page, 'Import 4 products');
  await captureScreen(page, 'import-progress', 'Importing…');
  releaseRequest();
  await captureScreen(page, 'import-result', '4 products imported');
});

test('product import into a stocked store', async ({ openDevice }) => {
  const { page } = await openStockedStore(openDevice);
  await openTab(page, 'Settings');
  await pressButton(page, 'Import products');
  await chooseCsvFile(page, 'Item library.csv', PRODUCT_LINES.slice(0, 4));
  await captureScreen(page, 'import-unchanged', 'Nothing new to import');
});

test('sales import and export', async ({ openDevice }) => {
  const { page, store } = await openStockedStore(openDevice);
  const [stockLevelMovement] = await store.pullRows('stock_movements');
  const countDate = stockLevelMovement.occurredAt.slice(0, 10);
  await openTab(page, 'Settings');
  await captureSection(page, 'settings-data', 'Sales come from');
  await pressButton(page, 'Import sales');
  await captureScreen(page, 'sales-import-intro', 'Keep stock true to the till');
  await chooseCsvFile(page, 'Item summary.csv', ['ISBN,Qty', `${BOOKS[0].code},1`]);
  await captureScreen(page, 'sales-import-date', 'The file has no dates');
  await chooseCsvFile(
    page,
    'Item sales.csv',
    ['Date,ISBN', `01/02/2020,${BOOKS[0].code}`],
    'Change',
  );
  await captureScreen(page, 'sales-import-date-order', 'more than one way');
  await chooseCsvFile(
    page,
    'Item sales.csv',
    [
      'Date,ISBN,Item,Qty',
      ...BOOKS.slice(1).map(({ code, title }) => `${countDate},${code},${title},2`),
      `${countDate},,Gift wrapping,1`,
    ],
    'Change',
  );
  await captureScreen(page, 'sales-import-preview', 'Recount these');
  await pressButton(page, 'Import 1 row');
  await captureScreen(page, 'sales-import-switch', 'Use till files');
  await pressButton(page, 'Use till files');
  await captureScreen(page, 'sales-import-result', 'Sales imported');
  await pressButton(page, 'Done');
  await pressButton(page, 'Export as a spreadsheet');
  await captureScreen(page, 'export-menu', 'Count results');
});

test('Sell mode', async ({ openDevice }) => {
  const { page, scanCode } = await openStockedStore(openDevice);
  await pressButton(page, 'Scan');
  await captureScreen(page, 'sell-entry', 'Sell or refund');
  await pressButton(page, 'Sell or refund');
  await captureScreen(page, 'sell-empty', 'Scan the first item');
  for (const { code } of BOOKS) await scanCode(code);
  await captureScreen(page, 'sell', '3 items');
  await capturePress(page, 'sell-recorded', /^Record sale/, 'status');
});
