import { useIsFocused } from '@react-navigation/native';
import { parseProductCode, type ValidProductCode } from '@spineout/logic';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSheetOpen } from '@/components';
import { getErrorMessage } from '@/features/errors/error-message';
import type { DetectedBarcode } from '@/platform/camera';
import type { ScanOutcome } from '@/platform/services';
import { useShowToast } from '@/state/AppStoresContext';
import { ScanGate } from './scan-gate';
import { useCameraAccess, type CameraAccess } from './useCameraAccess';
import { type RecentScanStore, useScanFeedback } from './useScanFeedback';

export interface ScanInput {
  camera: CameraAccess;
  isCameraActive: boolean;
  /** False while another screen or a sheet covers the scanner. */
  isListening: boolean;
  isTorchOn: boolean;
  toggleTorch: () => void;
  recentScanStore: RecentScanStore;
  submitCameraFrame: (barcodes: DetectedBarcode[]) => void;
  submitScannerText: (text: string) => void;
  submitCode: (code: ValidProductCode) => void;
}

/**
 * Joins the camera, a hardware scanner and typing into one stream of valid codes. The feedback for
 * a code plays when `onCode` settles, so a success beep means that the scan is saved.
 */
export function useScanInput(onCode: (code: ValidProductCode) => Promise<ScanOutcome>): ScanInput {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const camera = useCameraAccess();
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  const { recentScanStore, playFeedback } = useScanFeedback();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [gate] = useState(() => new ScanGate());
  const isListening = isFocused && !isSheetOpen;

  useEffect(() => () => gate.reset(), [gate]);

  function reportError(message: string): void {
    playFeedback('error');
    showToast({ tone: 'error', message });
  }

  function submitCode(code: ValidProductCode): void {
    onCode(code).then(playFeedback, (error: unknown) => reportError(getErrorMessage(t, error)));
  }

  function submitScannerText(text: string): void {
    const parsedCode = parseProductCode(text);
    if (parsedCode.isValid) submitCode(parsedCode);
    else reportError(t(`scanning.codeErrors.${parsedCode.error}`));
  }

  function submitCameraFrame(barcodes: DetectedBarcode[]): void {
    for (const { value, format } of barcodes) {
      const parsedCode = parseProductCode(value, format);
      // An invalid camera read is a misread or a Japanese price barcode.
      if (!parsedCode.isValid) continue;
      if (!isListening) gate.extendCooldown(parsedCode.code);
      else if (gate.acceptRead(parsedCode.code)) submitCode(parsedCode);
    }
  }

  return {
    camera,
    isCameraActive: isFocused && camera.isAppInForeground,
    isListening,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    recentScanStore,
    submitCameraFrame,
    submitScannerText,
    submitCode,
  };
}
