import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { SettingsStorage } from '../services';

export function createSettingsStorage(): SettingsStorage {
  const storage = createAsyncStorage('settings');
  return {
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: (key) => storage.removeItem(key),
  };
}
