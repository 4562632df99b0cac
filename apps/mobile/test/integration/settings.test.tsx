import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillFields,
  getRequestBodies,
  openSettings,
  pressButtons,
  renderAppWithStore,
} from '../support/account-actions';
import {
  advanceTime,
  buildStockedProduct,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  scanCode,
} from '../support/render-app';

const PURGE_AT = '2098-03-31T12:00:00.000Z';

async function pickOption(fieldName, searchText) {
  await pressButton(fieldName);
  fireEvent.changeText(screen.getByRole('searchbox'), searchText);
  await advanceTime();
  await pressControl('radio', new RegExp(`^${searchText}`));
}

describe('store details', () => {
  it('saves the edited fields', async () => {
    const { server } = await renderApp();
    await openSettings(/^Name/);
    await fillFields({ 'Store name': 'Harbour Books', 'Default tax rate': '8' });
    await pickOption(/^Currency/, 'EUR');
    await pickOption(/^Time zone/, 'New York');

    await pressButton('Save changes');

    expect(server.store.getStoreRow()).toMatchObject({
      name: 'Harbour Books',
      currency: 'EUR',
      defaultTaxRate: '0.08',
      timeZone: 'America/New_York',
    });
  });

  it('keeps a field that another phone edits while the form is open', async () => {
    const { server } = await renderApp();
    await openSettings(/^Name/);
    server.store.updateStoreRow({ defaultTaxRate: '0.2' });
    await advanceTime(30_000);

    await fillField('Store name', 'Harbour Books');
    await pressButton('Save changes');

    expect(server.store.getStoreRow()).toMatchObject({
      name: 'Harbour Books',
      defaultTaxRate: '0.2',
    });
  });

  it('rejects a currency with other decimal places when prices exist', async () => {
    await renderApp({ mutations: buildStockedProduct({ retailPrice: 1200 }).mutations });
    await openSettings(/^Name/);
    await pickOption(/^Currency/, 'JPY');

    await pressButton('Save changes');

    expect(screen.getByText(/different number of decimals/)).toBeOnTheScreen();
  });
});

it.each([/^Name/, 'Delete store'])('shows staff no %s button', async (name) => {
  await renderApp({ role: 'staff' });

  await openSettings();

  expect(screen.queryByRole('button', { name })).toBeNull();
});

it('persists the selected appearance', async () => {
  const { services } = await renderApp();
  await openSettings(/^Appearance/);

  await pressControl('radio', 'Dark');

  expect(await services.settingsStorage.getItem('preferences')).toContain('"appearance":"dark"');
});

it('plays only the haptic when Scan sound is off', async () => {
  const product = buildStockedProduct();
  const { services } = await renderApp({ mutations: product.mutations });
  await openSettings();
  await pressControl('switch', 'Scan sound');
  await pressControl('tab', 'Stock');

  await pressButton('Scan');
  await scanCode(services, product.code);

  expect(services.scanFeedback).toMatchObject({ haptics: ['success'], sounds: [] });
});

it('sends the current and new password', async () => {
  const { server } = await renderApp();
  await openSettings('Change password');
  await fillFields({ 'Current password': 'old-password', 'New password': 'new-password' });

  await pressButton('Save new password');

  expect(getRequestBodies(server, 'post', '/auth/password')).toEqual([
    { currentPassword: 'old-password', newPassword: 'new-password' },
  ]);
});

describe('store deletion', () => {
  it('shows the purge date after a request', async () => {
    await renderApp();
    await openSettings('Delete store');
    await fillField('Password', 'test-password');

    await pressButton('Request deletion');

    expect(screen.getByRole('heading', { name: /^Scheduled for/ })).toBeOnTheScreen();
  });

  it('shows staff a banner while a request is pending', async () => {
    await renderAppWithStore({ purgeAt: PURGE_AT }, { role: 'staff' });

    expect(screen.getByText('This store will be deleted on Mar 31, 2098.')).toBeOnTheScreen();
  });

  it('cancels a request from the banner', async () => {
    const { server } = await renderAppWithStore({ purgeAt: PURGE_AT });

    await pressButtons(/will be deleted/, 'Keep this store');

    expect(server.store.getStoreRow().purgeAt).toBeNull();
  });
});
