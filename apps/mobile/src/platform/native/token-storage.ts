import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../services';

const SERVICE = 'app.spineout.session';
const ACCOUNT = 'token';

export const tokenStorage: TokenStorage = {
  async getToken() {
    try {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    } catch (error) {
      // Android can lose the Keystore key. Signing in again replaces the unreadable token.
      if (isPermanentError(error)) return null;
      throw error;
    }
  },

  async setToken(token) {
    const result = await setGenericPassword(ACCOUNT, token, {
      service: SERVICE,
      // iOS: a backup cannot restore the item to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: encrypted with a Keystore key, without a biometric prompt.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`setGenericPassword failed for service ${SERVICE}`);
  },

  async clearToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};

function isPermanentError(error: unknown): boolean {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return code === ERROR_CODE.INTERNAL_ERROR || code === ERROR_CODE.STORAGE_ACCESS_ERROR;
}
