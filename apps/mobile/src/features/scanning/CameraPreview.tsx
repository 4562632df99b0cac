import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/platform/ServicesContext';
import type { ScanInput } from './useScanInput';

/** Fills its parent with the live camera image, if the camera is usable. */
export function CameraPreview({ scanInput }: { scanInput: ScanInput }): ReactNode {
  const { camera } = useServices();
  if (scanInput.camera.state !== 'ready') return null;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <camera.View
        isActive={scanInput.isCameraActive}
        isTorchOn={scanInput.isTorchOn}
        onBarcodesDetected={scanInput.submitCameraFrame}
        onError={scanInput.camera.reportFailure}
      />
    </View>
  );
}
