import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';
import type { LanguagePreference } from '@/i18n/languages';
import type { SettingsStorage } from '@/platform/services';

/** Settings of this phone, which are not synced. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  language: LanguagePreference;
  isScanSoundOn: boolean;
}

const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  language: 'system',
  isScanSoundOn: true,
};

export type PreferencesStore = Mutate<StoreApi<Preferences>, [['zustand/persist', unknown]]>;

/** The store holds the defaults until `persist.rehydrate` has loaded the saved values. */
export function createPreferencesStore(storage: SettingsStorage): PreferencesStore {
  return createStore<Preferences>()(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      skipHydration: true,
      storage: createJSONStorage(() => storage),
    }),
  );
}
