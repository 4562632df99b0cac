import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../dev/fake-server';
import { createFakeServices } from '../fakes/fake-services';
import { renderAppWithUnsentSale, setOnline, signIn } from '../support/account-actions';
import { pressButton, renderApp } from '../support/render-app';

describe('database that does not open', () => {
  async function restartWithOpenFailure() {
    const app = await renderAppWithUnsentSale();
    const { server, services } = app;
    screen.unmount();
    jest
      .spyOn(services.databaseDriver, 'openDatabase')
      .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
    await renderApp({ server, services });
    await setOnline(services, true);
    return app;
  }

  it('shows the recovery screen', async () => {
    await restartWithOpenFailure();

    expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();
  });

  it('keeps the outbox for Retry', async () => {
    const { getServerOnHand } = await restartWithOpenFailure();

    await pressButton('Retry');

    expect(getServerOnHand()).toBe(2);
  });

  it('keeps the outbox after Sign out', async () => {
    const { getServerOnHand } = await restartWithOpenFailure();

    await pressButton('Sign out');
    await signIn('admin');

    expect(getServerOnHand()).toBe(2);
  });
});

describe('render error', () => {
  /** An invalid language tag makes `Intl.NumberFormat` throw during a render. */
  async function renderAppWithRenderError() {
    const server = createFakeServer();
    const services = createFakeServices({ fetch: server.fetch });
    services.locale.languageTag = 'invalid tag';
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await renderApp({ server, services });
    consoleError.mockRestore();
    return { services };
  }

  it('shows the recovery screen', async () => {
    await renderAppWithRenderError();

    expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  });

  it('resumes the session after Retry', async () => {
    const { services } = await renderAppWithRenderError();
    services.locale.languageTag = 'en-US';

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Stock' })).toBeOnTheScreen();
  });
});
