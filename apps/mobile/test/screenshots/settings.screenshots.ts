import { buildProductInsert } from '@spineout/logic/dev/sample-rows';
import { fillField, openTab, pressButton } from '../e2e/support/actions';
import { setSubscription } from '../e2e/support/operator';
import {
  capturePress,
  captureScreen,
  captureSection,
  DEMO_ADMIN,
  DEMO_STAFF,
  test,
} from './support/fixtures';

async function openSettings(openDevice, credentials, deviceOptions = {}) {
  const device = await openDevice(deviceOptions);
  await device.signIn(credentials);
  await openTab(device.page, 'Settings');
  return device;
}

function pressSheetButton(page, name) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

test('settings of an administrator', async ({ openDevice }) => {
  const { page } = await openSettings(openDevice, DEMO_ADMIN);
  await captureScreen(page, 'settings', 'Default tax rate');
  await pressButton(page, /^Name/);
  await captureScreen(page, 'store-details', 'Store details');
  await pressButton(page, /^Time zone/);
  await captureScreen(page, 'store-time-zone', 'Abidjan');
  await pressSheetButton(page, 'Close');
  await pressButton(page, 'Close');
  await pressButton(page, /^Appearance/);
  await captureScreen(page, 'settings-appearance', 'Light');
  await pressSheetButton(page, 'Close');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'change-password', 'Current password');
  await pressButton(page, 'Close');
  await captureSection(page, 'settings-end', 'Delete store');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sign-out', 'Sign out?');
});

test('active subscription and currency change', async ({ openDevice }) => {
  const { page } = await openSettings(openDevice, DEMO_ADMIN);
  await pressButton(page, /^Subscription/);
  await captureScreen(page, 'subscription-active', 'is active');
  await pressButton(page, 'Back');
  await pressButton(page, /^Name/);
  await pressButton(page, /^Currency/);
  await page.getByRole('radio', { name: /^AUD/ }).click();
  await captureScreen(page, 'store-currency-warning', 'aren’t converted');
});

test('settings of a staff member', async ({ openDevice }) => {
  const { page } = await openSettings(openDevice, DEMO_STAFF);
  await captureScreen(page, 'settings-staff-role', 'Default tax rate');
  await pressButton(page, 'Staff');
  await captureScreen(page, 'staff-staff-role', 'Only an administrator');
});

test('invites', async ({ openDevice, store }) => {
  await store.addStaffMember('Weekend Bookseller');
  const { page } = await openSettings(openDevice, store.admin);
  await pressButton(page, 'Staff');
  await captureScreen(page, 'staff', 'No open invites');
  await pressButton(page, 'Invite someone');
  await captureScreen(page, 'staff-invite', 'Create invite code');
  await pressButton(page, 'Create invite code');
  await captureScreen(page, 'staff-invite-code', 'Share code');
  await pressSheetButton(page, 'Close');
  await captureScreen(page, 'staff-open-invite', 'Revoke');
  await pressButton(page, 'Revoke');
  await captureScreen(page, 'staff-revoke-invite', 'stops working');
});

test('member management', async ({ openDevice }) => {
  const { page, setOnline } = await openSettings(openDevice, DEMO_ADMIN, { server: 'fake' });
  await pressButton(page, 'Staff');
  await pressButton(page, /^Bookseller/);
  await captureScreen(page, 'member', 'Last synced');
  await page.getByRole('radio', { name: /^Administrator/ }).click();
  await captureScreen(page, 'member-role', 'Change role');
  await pressSheetButton(page, 'Cancel');
  await pressButton(page, /^Sign-in code/);
  await pressButton(page, 'Create sign-in code');
  await captureScreen(page, 'member-sign-in-code', 'Share code');
  await pressSheetButton(page, 'Close');
  await pressButton(page, 'Deactivate');
  await captureScreen(page, 'member-deactivate', 'signed out at once');
  await capturePress(page, 'member-deactivated', 'Deactivate', 'status');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await setOnline(false);
  await pressButton(page, 'Staff');
  await captureScreen(page, 'staff-offline', 'Connection needed');
});

test('grace period and store deletion', async ({ openDevice, store }) => {
  await setSubscription(store, '--ends-at', new Date().toISOString());
  const { page } = await openSettings(openDevice, store.admin);
  await pressButton(page, /^Subscription due/);
  await captureScreen(page, 'subscription-grace', 'time to renew');
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete store');
  await captureScreen(page, 'delete-store', 'After 30 days');
  await fillField(page, 'Password', store.admin.password);
  await capturePress(page, 'delete-store-pending', 'Request deletion', 'status');
  await pressButton(page, 'Back');
  await openTab(page, 'Stock');
  await captureScreen(page, 'account-banners', 'Subscription due');
});

test('subscription notice of an administrator', async ({ openDevice, store }) => {
  await store.pushItems([buildProductInsert()]);
  await setSubscription(store, '--ends-at', '2025-12-20');
  const { page, submitSignIn } = await openDevice();
  await submitSignIn(store.admin);
  await captureScreen(page, 'subscription-notice', 'has ended');
  await pressButton(page, 'How to renew');
  await captureScreen(page, 'subscription-renewal', 'Once you’ve renewed');
  await pressSheetButton(page, 'Close');
  await pressButton(page, 'View saved data');
  await captureScreen(page, 'subscription-read-only', 'Middlemarch');
  await pressButton(page, /^Middlemarch/);
  await captureScreen(page, 'product-read-only', 'Retail');
  await pressButton(page, 'Back');
  await openTab(page, 'Counts');
  await captureScreen(page, 'counts-read-only', 'No count in progress');
});

test('subscription notice of a staff member', async ({ openDevice, store }) => {
  const staff = await store.addStaffMember();
  await setSubscription(store, '--ends-at', '2025-12-20');
  const { page, submitSignIn, setOnline } = await openDevice();
  await submitSignIn(staff);
  await captureScreen(page, 'subscription-notice-staff-role', 'Ask your administrator.');
  await setOnline(false);
  await pressButton(page, 'Check again');
  await captureScreen(page, 'subscription-notice-offline', 'Connection needed');
});
