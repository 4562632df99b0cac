import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../dev/fake-server';
import { createFakeServices } from '../fakes/fake-services';
import { pressButtons } from '../support/account-actions';
import { buildStockedProduct, pressButton, pressControl, renderApp } from '../support/render-app';

describe('language', () => {
  it('follows the device language', async () => {
    const server = createFakeServer();
    const locale = {
      languageTag: 'ja-JP',
      timeZone: 'Asia/Tokyo',
      currency: 'JPY',
      decimalSeparator: '.',
      weekStartsOn: 0,
    };

    await renderApp({ server, services: createFakeServices({ fetch: server.fetch, locale }) });

    expect(screen.getByRole('heading', { name: '在庫' })).toBeOnTheScreen();
  });

  it('follows the choice in Settings', async () => {
    await renderApp();
    await pressControl('tab', 'Settings');

    await pressButton('Language');
    await pressControl('radio', '日本語');

    expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
  });

  it('dismisses a toast when the language changes', async () => {
    await renderApp({ mutations: buildStockedProduct({ title: 'Emma', onHand: 1 }).mutations });
    await pressButtons(/^Emma/, 'Sell one', 'Back');
    await pressControl('tab', 'Settings');
    const undoButton = screen.getByText('Undo');

    await pressButton('Language');
    await pressControl('radio', '日本語');

    expect(undoButton).not.toBeOnTheScreen();
  });

  it('shows no screen until the saved preference has loaded', async () => {
    const services = createFakeServices();
    const { getItem } = services.settingsStorage;
    services.settingsStorage.getItem = (key) =>
      key === 'preferences' ? new Promise(() => undefined) : getItem(key);

    await renderApp({ role: null, services });

    expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
  });
});
