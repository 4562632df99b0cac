import { buildProductInsert } from '@spineout/logic/dev/sample-rows';
import { fillField, openTab, pressButton, waitUntilSynced } from './support/actions';
import { expect, test } from './support/fixtures';
import { setSubscription } from './support/operator';

const SINGLE_USE_CODE_PATTERN = /^\w{4}-\w{4}-\w{4}$/;

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

async function openStaffScreen(openDevice, store) {
  const { page, signIn } = await openDevice();
  await signIn(store.admin);
  await openTab(page, 'Settings');
  await pressButton(page, 'Staff');
  return page;
}

async function queueOfflineSale(openDevice, store) {
  await store.pushItems([buildProductInsert({ title: 'Emma' })]);
  const device = await openDevice();
  await device.signIn(store.admin);
  await device.setOnline(false);
  await pressButton(device.page, /^Emma/);
  await pressButton(device.page, 'Sell one');
  await pressButton(device.page, 'Back');
  return device;
}

test('acceptance check 11: an inactive subscription shows the notice and blocks editing', async ({
  openDevice,
  store,
}) => {
  await store.pushItems([buildProductInsert({ title: 'Emma' })]);
  await setSubscription(store, '--status', 'inactive');
  const { page, submitSignIn } = await openDevice();

  await submitSignIn(store.admin);
  await expect(getHeading(page, 'Your subscription is inactive')).toBeVisible();

  await pressButton(page, 'View saved data');
  await pressButton(page, /^Emma/);
  await expect(getHeading(page, 'Emma')).toBeVisible();
  await expect(page.getByRole('button', { name: /Edit product|Sell one|Adjust/ })).toHaveCount(0);
  await expect(store.pushItems([buildProductInsert()])).rejects.toThrow('subscription_inactive');
});

test('sends a sale that was queued before the lapse after renewal', async ({
  openDevice,
  store,
}) => {
  const { page, setOnline } = await queueOfflineSale(openDevice, store);
  await setSubscription(store, '--status', 'inactive');
  await setOnline(true);
  await expect(page.getByText('will be sent after renewal')).toBeVisible();

  await setOnline(false);
  await setSubscription(store, '--status', 'active');
  await setOnline(true);
  await waitUntilSynced(page);

  expect(await store.pullRows('stock_movements')).toMatchObject([{ delta: -1 }]);
});

test('admits a new member with an invite code', async ({ openDevice, store }) => {
  const adminPage = await openStaffScreen(openDevice, store);
  await pressButton(adminPage, 'Invite someone');
  await pressButton(adminPage, 'Create invite code');
  const inviteCode = await adminPage.getByText(SINGLE_USE_CODE_PATTERN).innerText();

  const { page } = await openDevice();
  await pressButton(page, 'I have a code');
  await fillField(page, 'Invite code', inviteCode.toLowerCase());
  await fillField(page, 'Your name', 'New Bookseller');
  await fillField(page, 'E-mail', `${crypto.randomUUID()}@example.com`);
  await fillField(page, 'Password', crypto.randomUUID());
  await pressButton(page, 'Join store');

  await expect(getHeading(page, 'Stock')).toBeVisible();
  expect(await store.pullRows('members')).toContainEqual(
    expect.objectContaining({ displayName: 'New Bookseller', role: 'staff' }),
  );
});

test('signs a deactivated member out at their next sync', async ({ openDevice, store }) => {
  const staffDevice = await openDevice();
  await staffDevice.signIn(await store.addStaffMember());
  await staffDevice.setOnline(false);
  const adminPage = await openStaffScreen(openDevice, store);

  await pressButton(adminPage, /^Test Staff/);
  await pressButton(adminPage, 'Deactivate');
  await adminPage.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();
  await expect(adminPage.getByText('Test Staff can no longer sign in')).toBeVisible();
  await staffDevice.setOnline(true);

  await expect(staffDevice.page.getByText('You were signed out.')).toBeVisible();
});

test('signs a member in with a sign-in code and a new password', async ({ openDevice, store }) => {
  const staff = await store.addStaffMember();
  const adminPage = await openStaffScreen(openDevice, store);
  await pressButton(adminPage, /^Test Staff/);
  await pressButton(adminPage, /^Sign-in code/);
  await pressButton(adminPage, 'Create sign-in code');
  const signInCode = await adminPage.getByText(SINGLE_USE_CODE_PATTERN).innerText();

  const { page } = await openDevice();
  await pressButton(page, 'Forgot password?');
  await fillField(page, 'Sign-in code', signInCode);
  await fillField(page, 'New password', crypto.randomUUID());
  await pressButton(page, 'Save and sign in');
  await openTab(page, 'Settings');

  await expect(page.getByText(staff.email)).toBeVisible();
});

test("does not send the first member's unsent sale as a second member", async ({
  openDevice,
  store,
}) => {
  const { page, signIn, setOnline } = await queueOfflineSale(openDevice, store);
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Forgot password?')).toBeVisible();
  await setOnline(true);

  await signIn(await store.addStaffMember());
  await waitUntilSynced(page);

  expect(await store.pullRows('stock_movements')).toEqual([]);
});

test('cancels a deletion request', async ({ openDevice, store }) => {
  const { page, signIn } = await openDevice();
  await signIn(store.admin);
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete store');
  await fillField(page, 'Password', store.admin.password);
  await pressButton(page, 'Request deletion');

  await pressButton(page, 'Keep this store');

  await expect(page.getByText('Deletion cancelled')).toBeVisible();
  expect(await store.pullRows('stores')).toMatchObject([{ purgeAt: null }]);
});
