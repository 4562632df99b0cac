import { Platform } from 'react-native';
import type { Services } from '../services';
import { resolveApiUrl } from './api-url';
import { camera } from './camera';
import { databaseDriver } from './database-driver';
import { filePicker } from './file-picker';
import { keepAwake } from './keep-awake';
import { createNetworkMonitor } from './network-monitor';
import { createScanFeedback } from './scan-feedback';
import { screenReader } from './screen-reader';
import { createSettingsStorage } from './settings-storage';
import { shareSheet } from './share-sheet';
import { splashScreen } from './splash-screen';
import { tokenStorage } from './token-storage';

/** Creates the services that last as long as the process. */
export function createNativeServices(configuredApiUrl?: string): Omit<Services, 'locale'> {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    apiUrl: resolveApiUrl(configuredApiUrl),
    fetch: (request) => fetch(request),
    databaseDriver,
    tokenStorage,
    settingsStorage: createSettingsStorage(),
    networkMonitor: createNetworkMonitor(),
    camera,
    scanFeedback: createScanFeedback(),
    keepAwake,
    screenReader,
    filePicker,
    shareSheet,
    splashScreen,
  };
}
