import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { CameraStatus } from '@/platform/camera';
import { useServices } from '@/platform/ServicesContext';

export type CameraProblem = 'undetermined' | 'denied' | 'noDevice' | 'failed';

export interface CameraAccess {
  state: 'loading' | 'ready' | CameraProblem;
  hasTorch: boolean;
  isAppInForeground: boolean;
  requestPermission: () => void;
  reportFailure: () => void;
  retry: () => void;
}

export function useCameraAccess(): CameraAccess {
  const { camera } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const [isAppInForeground, setIsAppInForeground] = useState(true);
  const {
    data: status,
    isError,
    refetch,
  } = useQuery({ queryKey: ['cameraStatus'], queryFn: () => camera.getStatus() });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      setIsAppInForeground(appState === 'active');
      // The user may have changed the permission in the system settings.
      if (appState === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  const reportFailure = (): void => setHasFailed(true);
  return {
    state: hasFailed || isError ? 'failed' : getCameraState(status),
    hasTorch: status?.hasTorch ?? false,
    isAppInForeground,
    requestPermission: () => void camera.requestPermission().then(() => refetch(), reportFailure),
    reportFailure,
    retry: () => {
      setHasFailed(false);
      void refetch();
    },
  };
}

function getCameraState(status: CameraStatus | undefined): CameraAccess['state'] {
  if (!status) return 'loading';
  if (!status.hasDevice) return 'noDevice';
  return status.permission === 'granted' ? 'ready' : status.permission;
}
