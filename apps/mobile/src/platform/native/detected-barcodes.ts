import type { BarcodeFormat } from '@spineout/logic';
import type { CameraViewProps, DetectedBarcode } from '../camera';

export const BARCODE_FORMATS: BarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a', 'upc-e'];

export type BarcodeCallbacks = Pick<CameraViewProps, 'onBarcodesDetected' | 'onError'>;

interface ScannerResult {
  value: string | undefined;
  format: string;
}

/** Calls `onBarcodesDetected` if one frame's `results` contain a decoded, supported barcode. */
export function reportBarcodes(
  results: ScannerResult[],
  onBarcodesDetected: CameraViewProps['onBarcodesDetected'],
): void {
  const barcodes = results.filter(isDetectedBarcode);
  if (barcodes.length > 0) onBarcodesDetected(barcodes);
}

function isDetectedBarcode(result: ScannerResult): result is DetectedBarcode {
  return result.value !== undefined && BARCODE_FORMATS.some((format) => format === result.format);
}
