import { fillField, pressButton } from '../e2e/support/actions';
import { capturePress, captureScreen, test } from './support/fixtures';

test('sign-in and store creation', async ({ openDevice }) => {
  const { page } = await openDevice();
  await captureScreen(page, 'sign-in', 'every shelf');
  await pressButton(page, 'Create a store');
  await captureScreen(page, 'create-store', 'Store name');
  await capturePress(page, 'create-store-currency', /^Currency/, 'dialog');
});

test('sign-in errors', async ({ openDevice }) => {
  const { page } = await openDevice();
  await capturePress(page, 'sign-in-errors', 'Sign in', 'alert');
  await fillField(page, 'E-mail', 'owner@store.example');
  await fillField(page, 'Password', 'wrong-password');
  await capturePress(page, 'sign-in-refused', 'Sign in', 'alert');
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

test('invite code and sign-in code', async ({ openDevice }) => {
  const { page } = await openDevice();
  await pressButton(page, 'I have a code');
  await captureScreen(page, 'join-store', 'Invite code');
  await pressButton(page, 'My code is for a forgotten password');
  await captureScreen(page, 'reset-password', 'Reset password');
  await fillField(page, 'Sign-in code', 'AAAA-AAAA-AAAA');
  await fillField(page, 'New password', 'new-password');
  await capturePress(page, 'reset-password-invalid-code', 'Save and sign in', 'alert');
});

test('storage failure', async ({ openDevice, store }) => {
  const { page, submitSignIn } = await openDevice();
  await page.getByText('Forgot password?').waitFor();
  await page.evaluate(() => {
    Storage.prototype.getItem = (key) => {
      if (key.endsWith('/token')) throw new Error('token is unreadable');
      return null;
    };
  });
  await submitSignIn(store.admin);
  await captureScreen(page, 'recovery', 'Nothing has been deleted');
});
