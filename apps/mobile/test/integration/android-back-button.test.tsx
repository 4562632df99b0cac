import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { pressButtons } from '../support/account-actions';
import { advanceTime, buildStockedProduct, renderApp, scanCode } from '../support/render-app';

const UNKNOWN_CODE = '9780306406157';

afterEach(() => jest.restoreAllMocks());

async function openScanner(mutations = []) {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const { services } = await renderApp({ mutations });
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
  await scanCode(services, UNKNOWN_CODE);

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Sell or refund' })).toBeOnTheScreen();
});

it('leaves a product that was scanned in one frame with an unknown code', async () => {
  const product = buildStockedProduct({ title: 'Emma' });
  const { services, pressBackButton } = await openScanner(product.mutations);
  const frame = [product.code, UNKNOWN_CODE].map((value) => ({ value, format: 'ean-13' }));
  await act(async () => {
    services.camera.emitBarcodes(frame);
    services.camera.emitBarcodes(frame);
  });
  await advanceTime();

  await pressBackButton();

  expect(screen.getByRole('heading', { name: 'Scan a barcode' })).toBeOnTheScreen();
});
