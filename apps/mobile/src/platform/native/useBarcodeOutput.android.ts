import type { CameraOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { BARCODE_FORMATS, reportBarcodes, type BarcodeOutputOptions } from './detected-barcodes';

/** Reads barcodes with ML Kit, whose model is part of the app and works offline. */
export function useBarcodeOutput(options: BarcodeOutputOptions): CameraOutput {
  const output: CameraOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      // `boundingBox` is in pixels of the upright frame, and `currentResolution` is not rotated.
      const resolution = output.currentResolution;
      const frameHeight = resolution && Math.max(resolution.width, resolution.height);
      const results = barcodes.map(({ rawValue, format, boundingBox: { top, bottom } }) => ({
        value: rawValue,
        format,
        // The library replaces a missing box with zeros.
        centerY: frameHeight && bottom > 0 ? (top + bottom) / 2 / frameHeight : null,
      }));
      reportBarcodes(results, options);
    },
    onError: options.onError,
  });
  return output;
}
