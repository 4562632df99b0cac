import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { pressButtons } from '../support/account-actions';
import { advanceTime, renderApp, scanCode } from '../support/render-app';

afterEach(() => jest.restoreAllMocks());

async function openScanner() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const { services } = await renderApp();
  await pressButtons('Scan');
  jest.replaceProperty(Platform, 'OS', 'android');

  /** Like Android, calls the listeners from the newest until one returns true. */
  async function pressBackButton() {
    act(() => void [...listeners].reverse().some((listener) => listener()));
    await advanceTime();
  }
  return { services, pressBackButton };
}

it('closes a sheet and keeps its screen', async () => {
  const { pressBackButton } = await openScanner();
  await pressButtons('Type a code');

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Sell or refund' })).toBeOnTheScreen();
});

it('dismisses an unknown code and keeps the Scanner', async () => {
  const { services, pressBackButton } = await openScanner();
  await scanCode(services, '9780306406157');

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Sell or refund' })).toBeOnTheScreen();
});
