import type { Services } from '@/platform/services';
import { createFakeCamera, type FakeCamera } from './fake-camera';
import {
  createFakeKeepAwake,
  createFakeScanFeedback,
  createFakeSplashScreen,
  type FakeKeepAwake,
  type FakeScanFeedback,
  type FakeSplashScreen,
} from './fake-feedback';
import {
  createFakeFilePicker,
  createFakeShareSheet,
  type FakeFilePicker,
  type FakeShareSheet,
} from './fake-files';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from './fake-network-monitor';
import { createFakeSettingsStorage, createFakeTokenStorage } from './fake-storage';
import { createLibsqlDriver } from './libsql-driver';

export interface FakeServices extends Services {
  networkMonitor: FakeNetworkMonitor;
  camera: FakeCamera;
  scanFeedback: FakeScanFeedback;
  keepAwake: FakeKeepAwake;
  filePicker: FakeFilePicker;
  shareSheet: FakeShareSheet;
  splashScreen: FakeSplashScreen;
}

/** `fetch` rejects while the network monitor is offline, and always without `overrides.fetch`. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const networkMonitor = overrides.networkMonitor ?? createFakeNetworkMonitor();
  return {
    platform: 'ios',
    apiUrl: 'https://api.spineout.test',
    databaseDriver: createLibsqlDriver(),
    tokenStorage: createFakeTokenStorage(),
    settingsStorage: createFakeSettingsStorage(),
    networkMonitor,
    camera: createFakeCamera(),
    scanFeedback: createFakeScanFeedback(),
    keepAwake: createFakeKeepAwake(),
    screenReader: { moveFocus: () => undefined },
    filePicker: createFakeFilePicker(),
    shareSheet: createFakeShareSheet(),
    splashScreen: createFakeSplashScreen(),
    locale: {
      languageTag: 'en-US',
      timeZone: 'UTC',
      currency: 'USD',
      decimalSeparator: '.',
      weekStartsOn: 0,
    },
    ...overrides,
    async fetch(request) {
      if (!overrides.fetch || !networkMonitor.isOnline()) {
        throw new TypeError('Network request failed');
      }
      return overrides.fetch(request);
    },
  };
}
