import { tokenStorage } from '@/platform/native/token-storage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  ERROR_CODE: {
    INTERNAL_ERROR: 'E_INTERNAL_ERROR',
    STORAGE_ACCESS_ERROR: 'E_STORAGE_ACCESS_ERROR',
  },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const keychain = jest.requireMock('react-native-keychain');

it('returns the stored token', async () => {
  keychain.getGenericPassword.mockResolvedValue({ username: 'token', password: 'abc' });

  expect(await tokenStorage.getToken()).toBe('abc');
});

it('returns null when no token is stored', async () => {
  keychain.getGenericPassword.mockResolvedValue(false);

  expect(await tokenStorage.getToken()).toBeNull();
});

it.each(['E_INTERNAL_ERROR', 'E_STORAGE_ACCESS_ERROR'])(
  'returns null for the permanent error %s',
  async (code) => {
    keychain.getGenericPassword.mockRejectedValue(Object.assign(new Error(code), { code }));

    expect(await tokenStorage.getToken()).toBeNull();
  },
);

it('rethrows an error that a retry can resolve', async () => {
  const code = 'E_AUTH_INTERACTION_NOT_ALLOWED';
  keychain.getGenericPassword.mockRejectedValue(Object.assign(new Error(code), { code }));

  await expect(tokenStorage.getToken()).rejects.toThrow(code);
});

it('stores the token for this device only', async () => {
  keychain.setGenericPassword.mockResolvedValue({ service: 'app.spineout.session' });

  await tokenStorage.setToken('abc');

  expect(keychain.setGenericPassword).toHaveBeenCalledWith('token', 'abc', {
    service: 'app.spineout.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain does not store the token', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(tokenStorage.setToken('abc')).rejects.toThrow('setGenericPassword failed');
});

it('deletes the keychain item', async () => {
  await tokenStorage.clearToken();

  expect(keychain.resetGenericPassword).toHaveBeenCalledWith({ service: 'app.spineout.session' });
});
