import { buildProductInsert } from '@spineout/logic/dev/sample-rows';
import { findOverflowingTexts, findSmallTargets } from './support/accessibility';
import { pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { MAIN_SCREENS, openScreen } from './support/main-screens';

const DENSE_SCREEN_NAMES = ['Stock', 'Sell', 'Product detail', 'Calendar', 'Settings'];

/** Opens a 320 × 568 Android phone with 130% text. */
async function openSmallDevice(openDevice) {
  const device = await openDevice({
    platform: 'android',
    viewport: { width: 320, height: 568 },
    reducedMotion: 'reduce',
  });
  await device.setFontScale(1.3);
  return device;
}

for (const screen of MAIN_SCREENS.filter(({ name }) => DENSE_SCREEN_NAMES.includes(name))) {
  test(`${screen.name} has no layout violation on a small phone with large text`, async ({
    openDevice,
  }) => {
    const device = await openSmallDevice(openDevice);

    await openScreen(device, screen);

    expect([
      ...(await findOverflowingTexts(device.page)),
      ...(await findSmallTargets(device.page)),
    ]).toEqual([]);
  });
}

test('a toast stays above a footer whose buttons wrap', async ({ openDevice, store }) => {
  await store.pushItems([buildProductInsert({ title: 'Emma' })]);
  const { page, signIn } = await openSmallDevice(openDevice);
  await signIn(await store.addStaffMember());
  await pressButton(page, /^Emma/);

  await pressButton(page, 'Sell one');

  const undoBox = await page.getByRole('button', { name: 'Undo' }).boundingBox();
  const refundBox = await page.getByRole('button', { name: 'Refund' }).boundingBox();
  expect(undoBox.y + undoBox.height).toBeLessThan(refundBox.y);
});

test('the Scan button is inside the tab bar of a small phone', async ({ openDevice, store }) => {
  const { page, signIn } = await openSmallDevice(openDevice);

  await signIn(store.admin);

  const scanBox = await page.getByRole('button', { name: 'Scan', exact: true }).boundingBox();
  const tabBarBox = await page.getByRole('tablist').boundingBox();
  expect(scanBox.y).toBeGreaterThanOrEqual(tabBarBox.y);
});

test('a row shows the whole code of a product with a long location', async ({
  openDevice,
  store,
}) => {
  const code = '9780141439587';
  await store.pushItems([buildProductInsert({ code, location: 'Antiquarian cabinet' })]);
  const { page, signIn } = await openSmallDevice(openDevice);

  await signIn(store.admin);

  const clippedWidth = await page
    .getByText(code)
    .evaluate((element) => element.scrollWidth - element.clientWidth);
  expect(clippedWidth).toBe(0);
});

test('the Stock search has a short placeholder on a small phone with large text', async ({
  openDevice,
  store,
}) => {
  await store.pushItems([buildProductInsert()]);
  const { page, signIn } = await openSmallDevice(openDevice);

  await signIn(store.admin);

  await expect(page.getByRole('searchbox')).toHaveAttribute('placeholder', 'Search');
});
