import { useState, type ReactElement } from 'react';
import { Dimensions, Platform, StyleSheet, type LayoutRectangle } from 'react-native';
import {
  Camera,
  useCameraDevice,
  type CameraDevice,
  type CameraOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../camera';
import { useBarcodeOutput } from './useBarcodeOutput';

// Height ÷ width of the upright sensor. A 16:9 frame is cropped more, which leaves a margin.
const FRAME_ASPECT_RATIO = 4 / 3;

// Without zoom, a barcode fills the viewfinder only inside an iPhone's minimum focus distance.
const IOS_ZOOM_FACTOR = 2;

export function CameraView({
  onBarcodesDetected,
  ...sessionProps
}: CameraViewProps): ReactElement | null {
  const { isActive, onError } = sessionProps;
  const device = useCameraDevice('back');
  const [visibleFraction, setVisibleFraction] = useState(1);
  const output = useBarcodeOutput({ visibleFraction, onBarcodesDetected, onError });
  if (!device) return null;

  // On Android, a session unbinds every other session when it is configured, and `start` does not
  // bind again. A screen that regains focus therefore needs a new session.
  if (Platform.OS === 'android' && !isActive) return null;

  return (
    <CameraSession
      {...sessionProps}
      device={device}
      output={output}
      onLayout={(layout) => setVisibleFraction(calculateVisibleFraction(layout))}
    />
  );
}

interface CameraSessionProps extends Omit<CameraViewProps, 'onBarcodesDetected'> {
  device: CameraDevice;
  output: CameraOutput;
  onLayout: (layout: LayoutRectangle) => void;
}

function CameraSession({
  device,
  output,
  isActive,
  isTorchOn,
  onLayout,
  onError,
}: CameraSessionProps): ReactElement {
  const [isRunning, setIsRunning] = useState(false);
  // Setting any torch mode fails without a torch, and on Android also while the session is stopped.
  const canSetTorchMode = device.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      torchMode={canSetTorchMode ? torchMode : undefined}
      zoom={Platform.OS === 'ios' ? IOS_ZOOM_FACTOR : undefined}
      // Android's default, a SurfaceView, does not support layering or a fading transition.
      implementationMode="compatible"
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onLayout={({ nativeEvent }) => onLayout(nativeEvent.layout)}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={(error) => {
        if (!isCancellationError(error)) onError(error);
      }}
    />
  );
}

/** CameraX rejects a pending torch request when a newer one replaces it or the session stops. */
function isCancellationError(error: Error): boolean {
  return error.message.includes('OperationCanceledException');
}

function calculateVisibleFraction({ width, height }: LayoutRectangle): number {
  // Android 16 ignores the portrait lock on a tablet. A barcode's centerY assumes a portrait frame,
  // so a landscape screen scans the whole frame.
  const screen = Dimensions.get('screen');
  return screen.width > screen.height ? 1 : height / (width * FRAME_ASPECT_RATIO);
}
