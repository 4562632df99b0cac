import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';

// The native packages are mocked as on a phone with a new installation. Our adapters are real.
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({ types: {} }));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));
jest.mock('react-native-file-access', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({ getGenericPassword: async () => false }));
jest.mock('react-native-localize', () => ({
  ...jest.requireActual('react-native-localize/mock'),
  getLocales: jest.fn(),
}));
jest.mock('react-native-sound', () => Object.assign(jest.fn(), { setCategory: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const [[appName, getRootComponent]] = registerComponent.mock.calls;
const Root = getRootComponent();
const { getLocales } = jest.requireMock('react-native-localize');

beforeEach(() => getLocales.mockReturnValue([{ languageTag: 'en-US' }]));

it('registers the component name that the native projects load', () => {
  expect(appName).toBe('Spineout');
});

it('starts on the Sign in screen', async () => {
  render(<Root />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('hides the splash screen', async () => {
  render(<Root />);

  await waitFor(() => expect(BootSplash.hide).toHaveBeenCalled());
});

it('reads the device language again when the root is mounted again', async () => {
  render(<Root />);
  await screen.findByRole('button', { name: 'Sign in' });
  screen.unmount();
  getLocales.mockReturnValue([{ languageTag: 'ja-JP' }]);

  render(<Root />);

  expect(await screen.findByRole('button', { name: 'ログイン' })).toBeOnTheScreen();
});
