import { expect, test } from './support/fixtures';

test('keeps a device signed in after a reload', async ({ store, openDevice }) => {
  const { page, signIn } = await openDevice();
  await signIn(await store.addStaffMember());

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Stock', exact: true })).toBeVisible();
});

test('keeps a device offline after a reload', async ({ openDevice }) => {
  const { page, setOnline, getState } = await openDevice();
  await setOnline(false);

  await page.reload();

  expect(await getState()).toMatchObject({ isOnline: false });
});

test('opens a second device on the desktop page', async ({ openDevice }) => {
  const { page } = await openDevice({ viewport: { width: 1440, height: 900 } });

  await page.getByRole('button', { name: 'Open a second device' }).click();

  const secondDevice = page.getByTitle('Second device').contentFrame();
  await expect(secondDevice.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});

test('signs in to the fake server with any password', async ({ openDevice }) => {
  const { page, submitSignIn } = await openDevice({ server: 'fake' });

  await submitSignIn({ email: 'admin@example.com', password: 'any password' });

  await expect(page.getByRole('heading', { name: 'Stock', exact: true })).toBeVisible();
});
