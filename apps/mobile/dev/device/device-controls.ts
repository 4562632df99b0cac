import { SCAN_COOLDOWN_MS } from '@/features/scanning/scan-gate';
import type { CameraPermission } from '@/platform/camera';
import type { CameraSource, DeviceState, DeviceStore } from './device-store';

// The app accepts a code after 2 matching frames.
const FRAMES_PER_SCAN = 3;
const COOLDOWN_MARGIN_MS = 150;
const STATE_TIMEOUT_MS = 60_000;

/** Used by the desktop page's control panel and by the end-to-end tests. */
export interface DeviceControls {
  store: DeviceStore;
  setOnline: (isOnline: boolean) => void;
  setCameraPermission: (permission: CameraPermission) => void;
  setCameraSource: (source: CameraSource) => void;
  /** Keeps `code` in front of the simulated camera until it is set to null. */
  setVisibleCode: (code: string | null) => void;
  /** Waits for an active camera view and shows it `code` for exactly one scan. */
  scanCode: (code: string) => Promise<void>;
}

declare global {
  interface Window {
    deviceControls: DeviceControls;
  }
}

export function createDeviceControls(store: DeviceStore): DeviceControls {
  const cooldownsByCode = new Map<string, Promise<void>>();

  function setVisibleCode(visibleCode: string | null): void {
    store.setState({ visibleCode, frameCount: 0 });
  }

  async function scanCode(code: string): Promise<void> {
    await cooldownsByCode.get(code);
    await waitForState(store, 'an active camera view', isCameraActive);

    setVisibleCode(code);
    await waitForState(
      store,
      `${FRAMES_PER_SCAN} camera frames`,
      (state) => state.frameCount >= FRAMES_PER_SCAN || !isCameraActive(state),
    );
    setVisibleCode(null);
    cooldownsByCode.set(code, waitForCooldown());
  }

  return {
    store,
    setOnline: (isOnline) => store.setState({ isOnline }),
    setCameraPermission(cameraPermission) {
      store.setState({ cameraPermission });
      emitForegroundEvent();
    },
    setCameraSource(cameraSource) {
      store.setState({ cameraSource });
      emitForegroundEvent();
    },
    setVisibleCode,
    scanCode,
  };
}

export function isCameraActive(state: DeviceState): boolean {
  return state.activeCameraViewCount > 0;
}

/** The app's cooldown is two consecutive timers. After a stall, one timer would expire before it. */
async function waitForCooldown(): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, SCAN_COOLDOWN_MS));
  await new Promise((resolve) => setTimeout(resolve, COOLDOWN_MARGIN_MS));
}

/** Makes AppState emit `active`, as it does when the user returns from the system settings. */
function emitForegroundEvent(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

function waitForState(
  store: DeviceStore,
  description: string,
  predicate: (state: DeviceState) => boolean,
): Promise<void> {
  if (predicate(store.getState())) return Promise.resolve();
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      unsubscribe();
      reject(new Error(`Timed out after ${STATE_TIMEOUT_MS} ms waiting for ${description}`));
    }, STATE_TIMEOUT_MS);
    const unsubscribe = store.subscribe((state) => {
      if (!predicate(state)) return;
      clearTimeout(timeoutId);
      unsubscribe();
      resolve();
    });
  });
}
