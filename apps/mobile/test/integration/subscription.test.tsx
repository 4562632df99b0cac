import { screen } from '@testing-library/react-native';
import {
  openSettings,
  renderAppWithStore,
  renderAppWithUnsentSale,
  setOnline,
} from '../support/account-actions';
import { advanceTime, buildStockedProduct, pressButton } from '../support/render-app';

const INACTIVE = { subscriptionStatus: 'inactive' };

it.each([
  ['2030-01-01T12:00:00.000Z', 'Your subscription has ended'],
  ['2030-02-01T12:00:00.000Z', 'Your subscription is inactive'],
])('while inactive with subscriptionEndsAt %s shows "%s"', async (subscriptionEndsAt, name) => {
  await renderAppWithStore({ ...INACTIVE, subscriptionEndsAt });

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it('shows the end date with its year', async () => {
  await renderAppWithStore({ ...INACTIVE, subscriptionEndsAt: '2030-01-01T12:00:00.000Z' });

  expect(screen.getByText('Jan 1, 2030')).toBeOnTheScreen();
});

it('shows no tab with the notice', async () => {
  await renderAppWithStore(INACTIVE);

  expect(screen.queryAllByRole('tab')).toEqual([]);
});

it("shows an administrator the server's renewal instructions", async () => {
  await renderAppWithStore(INACTIVE);

  await pressButton('How to renew');

  expect(screen.getByText('Renew from the Billing page of your store account.')).toBeOnTheScreen();
});

it('shows staff "Ask your administrator."', async () => {
  await renderAppWithStore(INACTIVE, { role: 'staff' });

  expect(screen.getByText(/Ask your administrator\./)).toBeOnTheScreen();
});

it('shows staff no renewal instructions', async () => {
  await renderAppWithStore(INACTIVE, { role: 'staff' });

  expect(screen.queryByRole('button', { name: 'How to renew' })).toBeNull();
});

it('reports an unchanged status after Check again', async () => {
  await renderAppWithStore(INACTIVE);

  await pressButton('Check again');

  expect(screen.getByText(/hasn’t been renewed yet/)).toBeOnTheScreen();
});

it.each([
  ['the banner', /^Read-only/],
  ['saved products', /^Emma/],
])('shows %s in read-only mode', async (_description, name) => {
  await renderAppWithStore(INACTIVE, {
    mutations: buildStockedProduct({ title: 'Emma' }).mutations,
  });

  await pressButton('View saved data');

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('has no Scan button in read-only mode', async () => {
  await renderAppWithStore(INACTIVE);

  await pressButton('View saved data');

  expect(screen.queryAllByRole('button', { name: /^Scan/ })).toEqual([]);
});

it('has no store editor in read-only mode', async () => {
  await renderAppWithStore(INACTIVE);
  await pressButton('View saved data');

  await openSettings();

  expect(screen.queryByRole('button', { name: /^Name/ })).toBeNull();
});

it('shows the grace end date in a banner', async () => {
  await renderAppWithStore({
    subscriptionStatus: 'grace',
    graceEndsAt: '2099-01-15T12:00:00.000Z',
  });

  expect(screen.getByText(/^Subscription due by Jan 15, 2099/)).toBeOnTheScreen();
});

it('shows the notice when the grace period ends offline', async () => {
  const graceEndsAt = new Date(Date.now() + 90_000).toISOString();
  const { services } = await renderAppWithStore({
    subscriptionEndsAt: '2030-01-01T12:00:00.000Z',
    graceEndsAt,
  });
  await setOnline(services, false);

  await advanceTime(150_000);

  expect(screen.getByRole('heading', { name: 'Your subscription has ended' })).toBeOnTheScreen();
});

it('sends a sale that was queued before the lapse after renewal', async () => {
  const { server, services, getServerOnHand } = await renderAppWithUnsentSale();
  server.setSubscriptionStatus('inactive');
  await setOnline(services, true);
  server.setSubscriptionStatus('active');

  await pressButton('Check again');

  expect(getServerOnHand()).toBe(2);
});

it("removes a sale's Undo when the subscription lapses", async () => {
  const { server, services } = await renderAppWithUnsentSale();
  const undoButton = screen.getByRole('button', { name: 'Undo' });

  server.setSubscriptionStatus('inactive');
  await setOnline(services, true);

  expect(undoButton).not.toBeOnTheScreen();
});
