import type { BarcodeFormat } from '@spineout/logic';
import type { CameraViewProps, DetectedBarcode } from '../camera';

export const BARCODE_FORMATS: BarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a', 'upc-e'];

export interface BarcodeOutputOptions extends Pick<
  CameraViewProps,
  'onBarcodesDetected' | 'onError'
> {
  /** The fraction of the upright frame's height, around its center, that the preview shows. */
  visibleFraction: number;
}

interface ScannerResult {
  value: string | undefined;
  format: string;
  /** The barcode's center, as a fraction of the upright frame's height. Null if unknown. */
  centerY: number | null;
}

/**
 * Reports the decoded, supported barcodes in one frame's `results`. The scanner also reads the part
 * of the frame that the preview crops, where a book that was already counted may lie.
 */
export function reportBarcodes(
  results: ScannerResult[],
  { visibleFraction, onBarcodesDetected }: BarcodeOutputOptions,
): void {
  const barcodes: DetectedBarcode[] = [];
  for (const { value, format, centerY } of results) {
    const isVisible = centerY === null || Math.abs(centerY - 0.5) <= visibleFraction / 2;
    if (isVisible && value !== undefined && isSupportedFormat(format)) {
      barcodes.push({ value, format });
    }
  }
  if (barcodes.length > 0) onBarcodesDetected(barcodes);
}

function isSupportedFormat(format: string): format is BarcodeFormat {
  return BARCODE_FORMATS.some((supportedFormat) => supportedFormat === format);
}
