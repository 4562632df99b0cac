import {
  buildCountInsert,
  buildCountScan,
  buildCountStatusUpdate,
} from '@spineout/logic/dev/sample-counts';
import {
  buildProductInsert,
  buildSaleInsert,
  buildStockLevelInsert,
} from '@spineout/logic/dev/sample-rows';
import { openTab, pressButton } from '../e2e/support/actions';
import {
  capturePress,
  captureScreen,
  captureSection,
  DEMO_ADMIN,
  DEMO_STAFF,
  test,
} from './support/fixtures';

async function countBySearch(page, title) {
  await pressButton(page, 'Type a code');
  await pressButton(page, 'Search by title or author');
  await page.getByRole('searchbox').fill(title);
  await pressButton(page, new RegExp(`^${title},`));
  await page.getByRole('button', { name: `Set quantity: ${title}` }).waitFor();
}

test('counts tab and session', async ({ openDevice }) => {
  const { page, signIn, setOnline, scanCode } = await openDevice();
  await signIn(DEMO_ADMIN);
  await openTab(page, 'Counts');
  await captureScreen(page, 'counts', 'Classics recount');
  await capturePress(page, 'count-start', 'New count', 'dialog');
  await pressButton(page, /^What to count/);
  await captureScreen(page, 'count-start-scope', 'being counted');
  await page.getByRole('radio', { name: /^All products/ }).click();
  await pressButton(page, 'Close');

  // Staying offline leaves the demo store unchanged for the other screenshots.
  await setOnline(false);
  await pressButton(page, /^Classics recount/);
  await openTab(page, /^Not counted/);
  await captureScreen(page, 'count-session-uncounted', 'Close for review');
  await openTab(page, /^Counted/);
  await countBySearch(page, 'Circe');
  await captureScreen(page, 'count-session-misplaced', /^Belongs in/);
  await countBySearch(page, 'Frankenstein');
  await pressButton(page, 'One more');
  await captureScreen(page, 'count-session', 'Just scanned');
  await pressButton(page, /^Set quantity:/);
  await captureScreen(page, 'count-set-quantity', 'Copies counted');
  await pressButton(page, 'Close');
  await scanCode('9780306406157');
  await captureScreen(page, 'count-unknown-code', 'Not in your stock yet');
  await pressButton(page, 'Skip');
  await pressButton(page, 'Search this count');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'count-session-no-results', 'Not in this count');
  await page.getByRole('searchbox').fill('jane');
  await captureScreen(page, 'count-session-search', 'Jane Eyre');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'count-menu', 'Close for review');
  await pressButton(page, 'Discard count');
  await captureScreen(page, 'count-discard', 'Discard this count?');
});

test('count review and record', async ({ openDevice }) => {
  const { page, signIn } = await openDevice();
  await signIn(DEMO_ADMIN);
  await openTab(page, 'Counts');
  await pressButton(page, /^Front of shop/);
  await captureScreen(page, 'count-review', /synced$/);
  await page
    .getByRole('button', { name: /Expected/ })
    .first()
    .click();
  await captureScreen(page, 'count-review-line', 'Add copies kept elsewhere');
  await pressButton(page, /^Add copies/);
  await captureScreen(page, 'count-add-copies', 'Copies to add');
  await pressButton(page, 'Close');
  await pressButton(page, 'Recount');
  await page.getByRole('dialog').getByRole('checkbox').first().click();
  await captureScreen(page, 'count-recount', 'Recount 1 title');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, /^Annual count/);
  await captureScreen(page, 'count-record', /^Expected/);
  await pressButton(page, 'Back');
  await pressButton(page, /^Cards and gifts/);
  await captureScreen(page, 'count-discarded', 'This count was discarded');
});

test('count review for staff', async ({ openDevice }) => {
  const { page, signIn } = await openDevice();
  await signIn(DEMO_STAFF);
  await openTab(page, 'Counts');
  await pressButton(page, /^Front of shop/);
  await captureScreen(page, 'count-review-staff', 'Waiting for an administrator');
  await pressButton(page, 'Scan more copies');
  await captureScreen(page, 'count-session-in-review', /^Counted/);
});

test('long values', async ({ openDevice, store }) => {
  const title =
    'The Life and Strange Surprising Adventures of Robinson Crusoe, of York, Mariner, Who Lived Eight and Twenty Years Alone';
  const product = buildProductInsert({ title, location: 'Rare books', costPrice: 999_999 });
  const misplacedProduct = buildProductInsert({ location: 'Window' });
  const count = buildCountInsert({
    name: 'Rare and antiquarian books in the upstairs reading room',
    scopeLocation: 'Rare books',
  });
  await store.addStaffMember();
  await store.pushItems([
    product,
    misplacedProduct,
    buildStockLevelInsert(product.payload.id, 1250),
    count,
  ]);
  await store.pushItems([
    buildCountScan(count.payload.id, product.payload.id, { increment: 1100 }),
    buildCountScan(count.payload.id, misplacedProduct.payload.id),
  ]);
  const { page, signIn, scanCode } = await openDevice();
  await signIn(store.admin);
  await openTab(page, 'Counts');
  await pressButton(page, /^Rare and antiquarian/);
  await scanCode(product.payload.code);
  await openTab(page, /^Not counted/);
  await captureScreen(page, 'count-session-complete', 'Just scanned');
  await pressButton(page, /^Every title has been counted/);
  await captureScreen(page, 'count-review-long-values', /synced$/);
  await page.getByRole('checkbox', { name: /^Misplaced/ }).click();
  await pressButton(page, /^Middlemarch/);
  await captureScreen(page, 'count-review-misplaced', 'Move to Rare books');
  await pressButton(page, 'Close');
  await pressButton(page, 'Apply');
  await captureScreen(page, 'count-apply-unsynced', 'may have scans');
});

test('Apply with a sale before the scan', async ({ openDevice, store }) => {
  const product = buildProductInsert({ title: 'Frankenstein', costPrice: 630 });
  const count = buildCountInsert();
  await store.pushItems([product, buildStockLevelInsert(product.payload.id, 10), count]);
  await store.pushItems([buildSaleInsert(product.payload.id)]);
  await store.pushItems([
    buildCountScan(count.payload.id, product.payload.id, { increment: 8 }),
    buildCountStatusUpdate(count.payload.id, 'review'),
  ]);
  const { page, signIn, setOnline } = await openDevice();
  await signIn(store.admin);
  await openTab(page, 'Counts');
  await pressButton(page, /^Year-end count/);
  await pressButton(page, 'Apply');
  await captureScreen(page, 'count-apply', 'Apply this count?');
  await setOnline(false);
  await captureScreen(page, 'count-apply-offline', /^Connection needed/);
});

test('a count that the server rejects', async ({ openDevice, store }) => {
  const product = buildProductInsert();
  await store.pushItems([product]);
  const { page, signIn, setOnline, scanCode } = await openDevice();
  await signIn(store.admin);
  await openTab(page, 'Counts');
  await captureScreen(page, 'counts-empty', 'No count in progress');
  await setOnline(false);
  await pressButton(page, 'Start a count');
  await pressButton(page, 'Start counting');
  await captureScreen(page, 'count-session-empty', /^Scan each copy/);
  await scanCode(product.payload.code);
  await store.pushItems([buildCountInsert()]);
  await setOnline(true);
  await captureScreen(page, 'count-rejected', 'This count wasn’t started');
  await pressButton(page, 'See my scans');
  await captureScreen(page, 'sync-rejected-scans', 'Move to Year-end count');
});

test('history that is still downloading', async ({ openDevice }) => {
  const { page, submitSignIn } = await openDevice();
  await page.route('**/api/sync?since=*', () => undefined);
  await submitSignIn(DEMO_ADMIN);
  await pressButton(page, /^1984/);
  await captureSection(page, 'product-history-downloading', 'still downloading');
  await pressButton(page, 'Back');
  await openTab(page, 'Counts');
  await pressButton(page, /^Annual count/);
  await captureScreen(page, 'count-record-downloading', 'This count is still downloading');
});
