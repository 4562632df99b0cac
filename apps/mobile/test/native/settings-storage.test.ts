import { createSettingsStorage } from '@/platform/native/settings-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

it('returns a stored value', async () => {
  const storage = createSettingsStorage();

  await storage.setItem('language', 'ja');

  expect(await storage.getItem('language')).toBe('ja');
});

it('returns null for a removed key', async () => {
  const storage = createSettingsStorage();
  await storage.setItem('cursor', '12');

  await storage.removeItem('cursor');

  expect(await storage.getItem('cursor')).toBeNull();
});
