import { useEffect } from 'react';
import type { Camera, CameraStatus, CameraViewProps, DetectedBarcode } from '@/platform/camera';

export interface FakeCamera extends Camera {
  setStatus: (changes: Partial<CameraStatus>) => void;
  /** Delivers one frame to each active view. */
  emitBarcodes: (barcodes: DetectedBarcode[]) => void;
  emitError: (error: Error) => void;
  isActive: () => boolean;
  isTorchOn: () => boolean;
  getSettingsOpenCount: () => number;
}

export function createFakeCamera(): FakeCamera {
  const activeViews = new Set<CameraViewProps>();
  let status: CameraStatus = { permission: 'granted', hasDevice: true, hasTorch: true };
  let settingsOpenCount = 0;

  function FakeCameraView(props: CameraViewProps): null {
    useEffect(() => {
      if (props.isActive) activeViews.add(props);
      return () => {
        activeViews.delete(props);
      };
    }, [props]);
    return null;
  }

  return {
    View: FakeCameraView,
    getStatus: async () => status,
    async requestPermission() {
      if (status.permission !== 'undetermined') return;
      status = { ...status, permission: 'granted' };
    },
    async openSystemSettings() {
      settingsOpenCount += 1;
    },
    setStatus(changes) {
      status = { ...status, ...changes };
    },
    emitBarcodes: (barcodes) =>
      [...activeViews].forEach((view) => view.onBarcodesDetected(barcodes)),
    emitError: (error) => [...activeViews].forEach((view) => view.onError(error)),
    isActive: () => activeViews.size > 0,
    isTorchOn: () => [...activeViews].some((view) => view.isTorchOn),
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
