import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildArchivedUpdate } from '@/features/products/product-mutations';
import { pressButtons } from '../support/account-actions';
import {
  advanceTime,
  buildStockedProduct,
  fillField,
  pressButton,
  renderApp,
  scanCode,
} from '../support/render-app';

const KNOWN_CODE = '9780141439549';

async function openScanner({ cameraStatus = {}, isArchived = false, role = 'admin' } = {}) {
  const product = buildStockedProduct({ code: KNOWN_CODE, title: 'Middlemarch', onHand: 3 });
  const app = await renderApp({
    role,
    mutations: [...product.mutations, buildArchivedUpdate(product.id, isArchived)],
  });
  app.services.camera.setStatus(cameraStatus);
  await pressButton('Scan');
  return { ...app, product };
}

describe('Scanner', () => {
  it('opens the product of a known code', async () => {
    const { services } = await openScanner();

    await scanCode(services, KNOWN_CODE);

    expect(screen.getByRole('heading', { name: 'Middlemarch' })).toBeOnTheScreen();
  });

  it('stops the camera while another screen covers it', async () => {
    const { services } = await openScanner();

    await scanCode(services, KNOWN_CODE);

    expect(services.camera.isActive()).toBe(false);
  });

  it('drops an unknown code after a search opens a product', async () => {
    const { services } = await openScanner();
    await scanCode(services, '9780306406157');

    await pressButtons('Type a code', 'Search by title or author', /^Middlemarch/, 'Back');

    expect(screen.queryByText('Not in your stock yet')).toBeNull();
  });

  it('turns the torch on', async () => {
    const { services } = await openScanner();

    await pressButton('Turn torch on');

    expect(services.camera.isTorchOn()).toBe(true);
  });

  it('ignores a Japanese price barcode silently', async () => {
    const { services } = await openScanner();

    await scanCode(services, '1920241008209');

    expect(services.scanFeedback.sounds).toEqual([]);
  });

  it('accepts a code from a hardware scanner', async () => {
    await openScanner();

    fireEvent(
      screen.getByTestId('hardware-scanner-input', { includeHiddenElements: true }),
      'submitEditing',
      { nativeEvent: { text: KNOWN_CODE } },
    );
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Middlemarch' })).toBeOnTheScreen();
  });

  it('restores the product of an archived code', async () => {
    const { services, server, product } = await openScanner({ isArchived: true });
    await scanCode(services, KNOWN_CODE);

    await pressButton('Restore');

    expect(server.store.database.getRow('products', product.id).archived).toBe(false);
  });

  it('refers staff to an administrator for an archived code', async () => {
    const { services } = await openScanner({ isArchived: true, role: 'staff' });

    await scanCode(services, KNOWN_CODE);

    expect(screen.getByText('Ask an administrator to restore it.')).toBeOnTheScreen();
  });

  it('starts the camera after the permission is granted', async () => {
    const { services } = await openScanner({ cameraStatus: { permission: 'undetermined' } });

    await pressButton('Use the camera');

    expect(services.camera.isActive()).toBe(true);
  });

  it('opens the system settings when the permission is denied', async () => {
    const { services } = await openScanner({ cameraStatus: { permission: 'denied' } });

    await pressButton('Open settings');

    expect(services.camera.getSettingsOpenCount()).toBe(1);
  });

  it('looks up a typed ISBN-10 on a device with no camera', async () => {
    await openScanner({ cameraStatus: { hasDevice: false } });

    await fillField('ISBN or barcode number', '0141439548');
    await pressButton('Look up');

    expect(screen.getByRole('heading', { name: 'Middlemarch' })).toBeOnTheScreen();
  });

  it('stops asking for a code while it shows a typed unknown code', async () => {
    await openScanner({ cameraStatus: { hasDevice: false } });

    await fillField('ISBN or barcode number', '4006381333931');
    await pressButton('Look up');

    expect(screen.queryByText(/Type the code below/)).toBeNull();
  });

  it('shows manual entry when the camera fails', async () => {
    const { services } = await openScanner();

    act(() => services.camera.emitError(new Error('forced failure')));

    expect(screen.getByLabelText('ISBN or barcode number')).toBeOnTheScreen();
  });
});
