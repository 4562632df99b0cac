import type { SettingsStorage, TokenStorage } from '@/platform/services';

export function createSettingsStorage(namespace: string): SettingsStorage {
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(`${namespace}/${key}`)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(`${namespace}/${key}`, value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(`${namespace}/${key}`)),
  };
}

export function createTokenStorage(namespace: string): TokenStorage {
  const storage = createSettingsStorage(namespace);
  return {
    getToken: () => storage.getItem('token'),
    setToken: (token) => storage.setItem('token', token),
    clearToken: () => storage.removeItem('token'),
  };
}
