import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { CameraViewProps } from '@/platform/camera';
import { scanWebcam } from './scan-webcam';

export function WebcamView({
  isActive,
  onBarcodesDetected,
  onError,
}: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportBarcodes = useEffectEvent(onBarcodesDetected);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isActive || !videoRef.current) return;
    const controller = new AbortController();
    scanWebcam(videoRef.current, controller.signal, (barcodes) => reportBarcodes(barcodes)).catch(
      (error: Error) => {
        if (!controller.signal.aborted) reportError(error);
      },
    );
    return () => controller.abort();
  }, [isActive]);

  return <video className="camera-view" ref={videoRef} muted playsInline aria-hidden />;
}
