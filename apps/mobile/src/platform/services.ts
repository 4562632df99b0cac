import type { Day } from 'date-fns';
import type { Camera } from './camera';
import type { DatabaseDriver } from './database-driver';
import type { FilePicker, ShareSheet } from './files';

/** Every device capability that the app uses. An entry point passes one instance to `<App>`. */
export interface Services {
  platform: 'ios' | 'android';
  /** Base URL of the server, without a trailing slash. */
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  databaseDriver: DatabaseDriver;
  tokenStorage: TokenStorage;
  settingsStorage: SettingsStorage;
  networkMonitor: NetworkMonitor;
  camera: Camera;
  scanFeedback: ScanFeedback;
  keepAwake: KeepAwake;
  screenReader: ScreenReader;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  splashScreen: SplashScreen;
  locale: DeviceLocale;
}

/** Stores the session token in the platform keychain or keystore. */
export interface TokenStorage {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  clearToken: () => Promise<void>;
}

/** Unencrypted key-value storage for preferences and the sync cursor. */
export interface SettingsStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export type ScanOutcome = 'success' | 'error';

export interface ScanFeedback {
  playHaptic: (outcome: ScanOutcome) => void;
  playSound: (outcome: ScanOutcome) => void;
}

export interface KeepAwake {
  activate: () => void;
  deactivate: () => void;
}

export interface ScreenReader {
  /**
   * Moves the VoiceOver or TalkBack focus to `view`, a `HostInstance`. That type is not imported
   * because the sync engine, which also runs on Node, depends on this file.
   */
  moveFocus: (view: object) => void;
}

export interface SplashScreen {
  hide: () => Promise<void>;
}

export interface DeviceLocale {
  /** BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  /** IANA name, such as `Europe/London`. */
  timeZone: string;
  /** ISO 4217 code of the device region's currency. */
  currency: string;
  decimalSeparator: string;
  /** The first day of the week in the device's region. 0 is Sunday. */
  weekStartsOn: Day;
}
