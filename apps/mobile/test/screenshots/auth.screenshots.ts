import { pressButton } from '../e2e/support/actions';
import { captureScreen, test } from './support/fixtures';

test('sign-in and store creation', async ({ openDevice }) => {
  const { page } = await openDevice();
  await captureScreen(page, 'sign-in', 'every shelf');
  await pressButton(page, 'Create a store');
  await captureScreen(page, 'create-store', 'Store name');
  await pressButton(page, /^Currency/);
  await captureScreen(page, 'create-store-currency', 'AED');
});

test('first sync', async ({ openDevice, store }) => {
  const { page, submitSignIn, setOnline } = await openDevice();
  // The handler never answers, so the request stays in flight.
  await page.route('**/api/sync?*', () => undefined);
  await submitSignIn(store.admin);
  await captureScreen(page, 'first-sync', 'Bringing in your store');
  await setOnline(false);
  await captureScreen(page, 'first-sync-offline', 'Connection needed');
});
