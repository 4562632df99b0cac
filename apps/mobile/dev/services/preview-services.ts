import type { Services } from '@/platform/services';
import { getStorageNamespace, type DeviceOptions } from '../device/device-options';
import type { DeviceStore } from '../device/device-store';
import { createCamera } from './camera/camera';
import { createDatabaseDriver } from './database-driver';
import { createShareSheet, filePicker } from './files';
import { getDeviceLocale } from './locale';
import { createNetworkMonitor, createSwitchableFetch } from './network';
import { scanFeedback } from './scan-feedback';
import { createSettingsStorage, createTokenStorage } from './storage';

export function createPreviewServices(
  options: DeviceOptions,
  store: DeviceStore,
  serverFetch: Services['fetch'],
): Services {
  const storageNamespace = getStorageNamespace(options);
  return {
    platform: options.platform,
    apiUrl: `${window.location.origin}/api`,
    fetch: createSwitchableFetch(store, serverFetch),
    databaseDriver: createDatabaseDriver(storageNamespace),
    tokenStorage: createTokenStorage(storageNamespace),
    settingsStorage: createSettingsStorage(`${storageNamespace}/settings`),
    networkMonitor: createNetworkMonitor(store),
    camera: createCamera(store),
    scanFeedback,
    keepAwake: { activate: () => undefined, deactivate: () => undefined },
    screenReader: { moveFocus: () => undefined },
    filePicker,
    shareSheet: createShareSheet(store),
    splashScreen: { hide: () => Promise.resolve() },
    locale: getDeviceLocale(options.locale),
  };
}
