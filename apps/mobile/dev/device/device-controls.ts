import type { CameraPermission } from '@/platform/camera';
import type { CameraSource, DeviceState, DeviceStore } from './device-store';

// The app accepts a code after 2 matching frames, and again only after 800 ms without it.
const FRAMES_PER_SCAN = 3;
const REPEAT_SCAN_DELAY_MS = 900;
const STATE_TIMEOUT_MS = 10_000;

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
  const nextScanTimesByCode = new Map<string, number>();

  function setVisibleCode(visibleCode: string | null): void {
    store.setState({ visibleCode, frameCount: 0 });
  }

  async function scanCode(code: string): Promise<void> {
    await waitForState(store, 'an active camera view', isCameraActive);
    const delayMs = Math.max(0, (nextScanTimesByCode.get(code) ?? 0) - performance.now());
    await new Promise((resolve) => setTimeout(resolve, delayMs));

    setVisibleCode(code);
    await waitForState(
      store,
      `${FRAMES_PER_SCAN} camera frames`,
      (state) => state.frameCount >= FRAMES_PER_SCAN || !isCameraActive(state),
    );
    setVisibleCode(null);
    nextScanTimesByCode.set(code, performance.now() + REPEAT_SCAN_DELAY_MS);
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
