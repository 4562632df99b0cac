import { lazy, Suspense, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Camera, CameraViewProps } from '@/platform/camera';
import type { DeviceStore } from '../../device/device-store';
import { SimulatedCameraView } from './SimulatedCameraView';
import './camera.css';

const WebcamView = lazy(async () => ({ default: (await import('./WebcamView')).WebcamView }));

export function createCamera(store: DeviceStore): Camera {
  function CameraView(props: CameraViewProps): ReactElement {
    const source = useStore(store, (state) => state.cameraSource);
    if (source !== 'webcam') return <SimulatedCameraView {...props} store={store} />;
    return (
      <Suspense>
        <WebcamView {...props} />
      </Suspense>
    );
  }

  return {
    View: CameraView,
    getStatus() {
      const { cameraPermission, cameraSource } = store.getState();
      return Promise.resolve({
        permission: cameraPermission,
        hasDevice: cameraSource !== 'none',
        hasTorch: cameraSource === 'simulated',
      });
    },
    requestPermission() {
      if (store.getState().cameraPermission === 'undetermined') {
        store.setState({ cameraPermission: 'granted' });
      }
      return Promise.resolve();
    },
    openSystemSettings() {
      store.setState((state) => ({ settingsOpenCount: state.settingsOpenCount + 1 }));
      return Promise.resolve();
    },
  };
}
