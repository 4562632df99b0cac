import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';
import type { SubscriptionStatus } from '@spineout/logic';
import type { CameraPermission } from '@/platform/camera';
import type { SharedFile } from '@/platform/files';
import type { ForcedFailure } from '../fake-server';

export type CameraSource = 'simulated' | 'webcam' | 'none';

export type SharedItem = { type: 'text'; text: string } | ({ type: 'file' } & SharedFile);

/** The simulated hardware. The controls and the stand-ins communicate through it. */
export interface DeviceState {
  isOnline: boolean;
  /** Overrides the `locale` URL parameter. */
  languageTag: string | null;
  /** The system text size. */
  fontScale: number;
  cameraPermission: CameraPermission;
  cameraSource: CameraSource;
  activeCameraViewCount: number;
  /** The code of the barcode in front of the simulated camera. */
  visibleCode: string | null;
  /** The number of frames that have reported `visibleCode`. */
  frameCount: number;
  settingsOpenCount: number;
  sharedItems: SharedItem[];
  /** Applies to the fake server only. */
  subscriptionStatus: SubscriptionStatus;
  /** Applies to the fake server only. */
  forcedFailure: ForcedFailure | null;
}

export type DeviceStore = StoreApi<DeviceState>;

const INITIAL_STATE: DeviceState = {
  isOnline: true,
  languageTag: null,
  fontScale: 1,
  cameraPermission: 'granted',
  cameraSource: 'simulated',
  activeCameraViewCount: 0,
  visibleCode: null,
  frameCount: 0,
  settingsOpenCount: 0,
  sharedItems: [],
  subscriptionStatus: 'active',
  forcedFailure: null,
};

export function createDeviceStore(storageNamespace: string): DeviceStore {
  return createStore<DeviceState>()(
    persist(() => INITIAL_STATE, {
      name: `${storageNamespace}/controls`,
      partialize: ({ isOnline, cameraPermission, cameraSource }) => ({
        isOnline,
        cameraPermission,
        cameraSource,
      }),
    }),
  );
}
