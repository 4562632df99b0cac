import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import { reportBarcodes, type BarcodeOutputOptions } from './detected-barcodes';

// AVFoundation reports UPC-A as EAN-13. A new array instance would recreate the output.
const OBJECT_TYPES: ScannedObjectType[] = ['ean-13', 'ean-8', 'upc-e'];

/** The iOS implementation. Metro selects useBarcodeOutput.android.ts for Android. */
export function useBarcodeOutput(options: BarcodeOutputOptions): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const results = objects.filter(isScannedCode).map(({ value, type, boundingBox }) => ({
        value,
        format: type,
        // The sensor is in landscape, so its x axis is vertical on the screen.
        centerY: boundingBox.x + boundingBox.width / 2,
      }));
      reportBarcodes(results, options);
    },
  });
}
