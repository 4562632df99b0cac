import drawBarcode from 'jsbarcode';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { hasValidCheckDigit, type BarcodeFormat } from '@spineout/logic';
import type { CameraViewProps } from '@/platform/camera';
import type { DeviceStore } from '../../device/device-store';

const FRAME_INTERVAL_MS = 33;

interface SimulatedCameraViewProps extends CameraViewProps {
  store: DeviceStore;
}

export function SimulatedCameraView({
  store,
  isActive,
  isTorchOn,
  onBarcodesDetected,
}: SimulatedCameraViewProps): ReactElement {
  const visibleCode = useStore(store, (state) => state.visibleCode);

  const reportFrame = useEffectEvent(() => {
    const { visibleCode: value, frameCount } = store.getState();
    if (value === null) return;
    onBarcodesDetected([{ value, format: inferBarcodeFormat(value) }]);
    store.setState({ frameCount: frameCount + 1 });
  });

  useEffect(() => {
    if (!isActive) return;
    const intervalId = setInterval(() => reportFrame(), FRAME_INTERVAL_MS);
    store.setState((state) => ({ activeCameraViewCount: state.activeCameraViewCount + 1 }));
    return () => {
      clearInterval(intervalId);
      store.setState((state) => ({ activeCameraViewCount: state.activeCameraViewCount - 1 }));
    };
  }, [isActive, store]);

  return (
    <div className="camera-view camera-scene" data-torch={isTorchOn} aria-hidden>
      {visibleCode !== null && <BarcodeLabel code={visibleCode} />}
    </div>
  );
}

/** Drawn as Code 128, which also encodes the invalid codes that EAN cannot. */
function BarcodeLabel({ code }: { code: string }): ReactElement {
  function drawLabel(canvas: HTMLCanvasElement | null): void {
    if (!canvas) return;
    drawBarcode(canvas, code, {
      format: 'CODE128B',
      displayValue: false,
      margin: 0,
      background: '#e8e2d2',
    });
  }

  return <canvas className="barcode-label" ref={drawLabel} />;
}

function inferBarcodeFormat(code: string): BarcodeFormat {
  if (code.length === 8) return hasValidCheckDigit(code) ? 'ean-8' : 'upc-e';
  return code.length === 12 ? 'upc-a' : 'ean-13';
}
