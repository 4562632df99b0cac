import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Services } from '@/platform/services';
import { createPreferencesStore, type Preferences, type PreferencesStore } from './preferences';
import { SessionManager } from './session-manager';
import { createToastStore, type Toast, type ToastState } from './toast';

/** The state of one running app, which outlives its sessions. */
export interface AppStores {
  sessionManager: SessionManager;
  preferencesStore: PreferencesStore;
  toastStore: StoreApi<ToastState>;
}

export function createAppStores(services: Services): AppStores {
  return {
    sessionManager: new SessionManager(services),
    preferencesStore: createPreferencesStore(services.settingsStorage),
    toastStore: createToastStore(),
  };
}

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  const stores = useContext(AppStoresContext);
  if (!stores) throw new Error('useAppStores requires an AppStoresContext provider');
  return stores;
}

export function usePreferences(): Preferences {
  return useStore(useAppStores().preferencesStore);
}

export function useShowToast(): (toast: Toast) => void {
  return useStore(useAppStores().toastStore, (state) => state.showToast);
}
