import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import { reportBarcodes, type BarcodeCallbacks } from './detected-barcodes';

// AVFoundation reports UPC-A as EAN-13. A new array instance would recreate the output.
const OBJECT_TYPES: ScannedObjectType[] = ['ean-13', 'ean-8', 'upc-e'];

/** The iOS implementation. Metro selects useBarcodeOutput.android.ts for Android. */
export function useBarcodeOutput({ onBarcodesDetected }: BarcodeCallbacks): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const results = objects
        .filter(isScannedCode)
        .map(({ value, type }) => ({ value, format: type }));
      reportBarcodes(results, onBarcodesDetected);
    },
  });
}
