import type { SettingsStorage, TokenStorage } from '@/platform/services';

export function createFakeTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}

export function createFakeSettingsStorage(): SettingsStorage {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
    async removeItem(key) {
      valuesByKey.delete(key);
    },
  };
}
