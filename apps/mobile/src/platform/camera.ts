import type { ComponentType } from 'react';
import type { BarcodeFormat } from '@spineout/logic';

export type CameraPermission = 'granted' | 'undetermined' | 'denied';

export interface CameraStatus {
  permission: CameraPermission;
  hasDevice: boolean;
  hasTorch: boolean;
}

export interface DetectedBarcode {
  value: string;
  format: BarcodeFormat;
}

export interface CameraViewProps {
  /** The capture session runs only while `isActive` is true. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that contains at least one barcode. */
  onBarcodesDetected: (barcodes: DetectedBarcode[]) => void;
  onError: (error: Error) => void;
}

export interface Camera {
  getStatus: () => Promise<CameraStatus>;
  /** Shows the system permission dialog and resolves when it closes. */
  requestPermission: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
  /** Live preview that fills its parent view. */
  View: ComponentType<CameraViewProps>;
}
