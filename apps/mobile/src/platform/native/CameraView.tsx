import { useState, type ReactElement } from 'react';
import { Dimensions, StyleSheet, type LayoutRectangle } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import type { CameraViewProps } from '../camera';
import { useBarcodeOutput } from './useBarcodeOutput';

// Height ÷ width of the upright sensor. A 16:9 frame is cropped more, which leaves a margin.
const FRAME_ASPECT_RATIO = 4 / 3;

export function CameraView({
  isActive,
  isTorchOn,
  onBarcodesDetected,
  onError,
}: CameraViewProps): ReactElement | null {
  const device = useCameraDevice('back');
  const [visibleFraction, setVisibleFraction] = useState(1);
  const barcodeOutput = useBarcodeOutput({ visibleFraction, onBarcodesDetected, onError });
  const [isSessionRunning, setIsSessionRunning] = useState(false);
  if (!device) return null;

  // Setting any torch mode fails without a torch, and on Android also while the session is stopped.
  const canSetTorchMode = device.hasTorch && isActive && isSessionRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[barcodeOutput]}
      isActive={isActive}
      torchMode={canSetTorchMode ? torchMode : undefined}
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onLayout={({ nativeEvent }) =>
        setVisibleFraction(calculateVisibleFraction(nativeEvent.layout))
      }
      onStarted={() => setIsSessionRunning(true)}
      onStopped={() => setIsSessionRunning(false)}
      onError={onError}
    />
  );
}

function calculateVisibleFraction({ width, height }: LayoutRectangle): number {
  // Android 16 ignores the portrait lock on a tablet. A barcode's centerY assumes a portrait frame,
  // so a landscape screen scans the whole frame.
  const screen = Dimensions.get('screen');
  return screen.width > screen.height ? 1 : height / (width * FRAME_ASPECT_RATIO);
}
