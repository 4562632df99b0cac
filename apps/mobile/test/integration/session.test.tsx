import { screen } from '@testing-library/react-native';
import { getDatabaseFileName } from '@/database/open-database';
import { registerStoreCopy } from '@/state/store-copies';
import { DEFAULT_SYNC_INTERVAL_MS } from '@/sync/sync-scheduler';
import {
  createErrorResponse,
  createFakeServer,
  defineFakeRoute,
  MEMBER_IDS,
} from '../../dev/fake-server';
import { createFakeServices } from '../fakes/fake-services';
import {
  fillFields,
  getRequestBodies,
  openSettings,
  renderAppWithUnsentSale,
  setOnline,
  signIn,
} from '../support/account-actions';
import { advanceTime, pressButton, renderApp } from '../support/render-app';

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

it.each([
  ['with', 'admin'],
  ['without', null],
])('hides the splash screen %s a saved session', async (_title, role) => {
  const { services } = await renderApp({ role });

  expect(services.splashScreen.isVisible()).toBe(false);
});

describe('sign-in', () => {
  it('opens the Stock tab', async () => {
    await renderApp({ role: null });

    await signIn('admin');

    expect(getHeading('Stock')).toBeOnTheScreen();
  });

  it('shows a message for invalid_credentials', async () => {
    const { server } = await renderApp({ role: null });
    server.overrideRoute(
      defineFakeRoute('post', '/auth/login', () => createErrorResponse(401, 'invalid_credentials')),
    );

    await signIn('admin');

    expect(screen.getByText('The e-mail or password isn’t right.')).toBeOnTheScreen();
  });

  it("registers a store with the phone's time zone and currency", async () => {
    const { server } = await renderApp({ role: null });
    await pressButton('Create a store');
    await fillFields({
      'Store name': 'New Books',
      'Default tax rate': '8.5',
      'Your name': 'Owner',
      'E-mail': 'Owner@Store.example ',
      Password: 'test-password',
    });

    await pressButton('Create store');

    expect(getRequestBodies(server, 'post', '/auth/register')).toEqual([
      {
        storeName: 'New Books',
        currency: 'USD',
        defaultTaxRate: '0.085',
        timeZone: 'UTC',
        displayName: 'Owner',
        email: 'owner@store.example',
        password: 'test-password',
      },
    ]);
  });

  it('suggests a 10% tax rate on a phone whose currency is JPY', async () => {
    const services = createFakeServices();
    services.locale.currency = 'JPY';
    await renderApp({ role: null, services });

    await pressButton('Create a store');

    expect(screen.getByLabelText('Default tax rate')).toHaveDisplayValue('10');
  });

  it('restores a saved session offline', async () => {
    const { server, services } = await renderAppWithUnsentSale();
    screen.unmount();

    await renderApp({ role: null, server, services });

    expect(screen.getByRole('button', { name: /^Emma/ })).toBeOnTheScreen();
  });
});

describe('first sync', () => {
  async function renderFailedFirstSync() {
    const server = createFakeServer();
    server.setFailure('unreachable');
    return renderApp({ server });
  }

  it('shows "Connection needed" when the server is unreachable', async () => {
    await renderFailedFirstSync();

    expect(screen.getByText(/^Connection needed/)).toBeOnTheScreen();
  });

  it('completes after Retry', async () => {
    const { server } = await renderFailedFirstSync();
    server.setFailure(null);

    await pressButton('Retry');

    expect(getHeading('Stock')).toBeOnTheScreen();
  });
});

describe('401 response', () => {
  async function expireSession() {
    const app = await renderAppWithUnsentSale();
    app.server.setFailure('unauthenticated');
    await setOnline(app.services, true);
    app.server.setFailure(null);
    return app;
  }

  it('returns to Sign in with the e-mail address filled in', async () => {
    await expireSession();

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('admin@spineout.example');
  });

  it('is explained once when it answers an action', async () => {
    const { server } = await renderApp();
    await pressButton(/^Sync:/);
    server.setFailure('unauthenticated');

    await pressButton('Sync now');

    expect(screen.getAllByText(/^You were signed out/)).toHaveLength(1);
  });

  it('keeps the outbox for the next sign-in', async () => {
    const { getServerOnHand } = await expireSession();

    await signIn('admin');

    expect(getServerOnHand()).toBe(2);
  });
});

describe('sign-out with an unsent sale', () => {
  async function signOutWithUnsentSale() {
    const app = await renderAppWithUnsentSale();
    await openSettings('Sign out', 'Sign out');
    await setOnline(app.services, true);
    return app;
  }

  it('states the number of unsent changes first', async () => {
    await renderAppWithUnsentSale();

    await openSettings('Sign out');

    expect(screen.getByText(/^1 change hasn’t been sent yet/)).toBeOnTheScreen();
  });

  it('clears the stored token', async () => {
    const { services } = await signOutWithUnsentSale();

    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  it('does not show the sale to a second member', async () => {
    await signOutWithUnsentSale();

    await signIn('staff');

    expect(screen.getByRole('button', { name: /^Emma/ })).toHaveAccessibleName(/3 on hand/);
  });

  it('does not send the sale as a second member', async () => {
    const { getServerOnHand } = await signOutWithUnsentSale();

    await signIn('staff');

    expect(getServerOnHand()).toBe(3);
  });

  it('sends the sale when its member signs in after a second member', async () => {
    const { getServerOnHand } = await signOutWithUnsentSale();
    await signIn('staff');
    await openSettings('Sign out', 'Sign out');

    await signIn('admin');

    expect(getServerOnHand()).toBe(2);
  });
});

describe('store_deleted response', () => {
  async function receiveStoreDeleted() {
    const { server, services } = await renderAppWithUnsentSale();
    const deleteDatabase = jest.spyOn(services.databaseDriver, 'deleteDatabase');
    server.setFailure('storeDeleted');
    await setOnline(services, true);
    return { deleteDatabase };
  }

  it('explains the sign-out', async () => {
    await receiveStoreDeleted();

    expect(screen.getByText(/^This store has been deleted/)).toBeOnTheScreen();
  });

  it("deletes the member's database", async () => {
    const { deleteDatabase } = await receiveStoreDeleted();

    expect(deleteDatabase.mock.calls).toEqual([[getDatabaseFileName(MEMBER_IDS.admin)]]);
  });

  async function receiveStoreDeletedAfterStaffSession(staffStoreId?: string) {
    const { server, services } = await renderApp({ role: null });
    await signIn('staff');
    await openSettings('Sign out', 'Sign out');
    if (staffStoreId)
      await registerStoreCopy(services.settingsStorage, MEMBER_IDS.staff, staffStoreId);
    await signIn('admin');
    const deleteDatabase = jest.spyOn(services.databaseDriver, 'deleteDatabase');
    server.setFailure('storeDeleted');
    await advanceTime(DEFAULT_SYNC_INTERVAL_MS);
    return { deleteDatabase };
  }

  it('deletes the database of another member of the store', async () => {
    const { deleteDatabase } = await receiveStoreDeletedAfterStaffSession();

    expect(deleteDatabase).toHaveBeenCalledWith(getDatabaseFileName(MEMBER_IDS.staff));
  });

  it('keeps the database of a member of another store', async () => {
    const { deleteDatabase } = await receiveStoreDeletedAfterStaffSession('other-store-id');

    expect(deleteDatabase.mock.calls).toEqual([[getDatabaseFileName(MEMBER_IDS.admin)]]);
  });

  it('deletes the checkpoint', async () => {
    const { server, services } = await renderApp({ role: null });
    const setItem = jest.spyOn(services.settingsStorage, 'setItem');
    await signIn('admin');
    const [checkpointKey] = setItem.mock.calls.find(([key]) => key.startsWith('sync-checkpoint'));

    server.setFailure('storeDeleted');
    await advanceTime(DEFAULT_SYNC_INTERVAL_MS);

    expect(await services.settingsStorage.getItem(checkpointKey)).toBeNull();
  });
});
