import type { CameraOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { BARCODE_FORMATS, reportBarcodes, type BarcodeCallbacks } from './detected-barcodes';

/** Reads barcodes with ML Kit, whose model is part of the app and works offline. */
export function useBarcodeOutput({ onBarcodesDetected, onError }: BarcodeCallbacks): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const results = barcodes.map(({ rawValue, format }) => ({ value: rawValue, format }));
      reportBarcodes(results, onBarcodesDetected);
    },
    onError,
  });
}
