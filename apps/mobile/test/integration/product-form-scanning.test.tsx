import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { advanceTime, pressButton, renderApp, scanCode } from '../support/render-app';

async function openFormScanner() {
  const app = await renderApp();
  await pressButton('Add product');
  await pressButton('Scan a barcode');
  return app;
}

function queryScannerInput() {
  return screen.queryByTestId('hardware-scanner-input', { includeHiddenElements: true });
}

async function submitHardwareScan(text: string) {
  fireEvent.changeText(queryScannerInput(), text);
  fireEvent(queryScannerInput(), 'submitEditing', { nativeEvent: { text } });
  await advanceTime();
}

it('fills the code field from the camera', async () => {
  const { services } = await openFormScanner();

  await scanCode(services, '9780141439587');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('9780141439587');
});

it('fills the code field from a hardware scanner', async () => {
  await openFormScanner();

  await submitHardwareScan('9780141439587');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('9780141439587');
});

it('reports a hardware scan with an invalid check digit', async () => {
  await openFormScanner();

  await submitHardwareScan('9780141439588');

  expect(screen.getByText('Invalid check digit.')).toBeOnTheScreen();
});

it('unmounts the hardware scanner input after a scan', async () => {
  await openFormScanner();

  await submitHardwareScan('9780141439587');

  expect(queryScannerInput()).toBeNull();
});

it('leaves the focus in a form field while the camera is open', async () => {
  await openFormScanner();

  fireEvent(screen.getByLabelText('Title'), 'focus');
  await advanceTime(1_000);

  // React Native's Jest preset shares one `focus` mock between all inputs.
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();
});
