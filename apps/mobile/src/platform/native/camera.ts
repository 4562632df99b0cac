import { Linking } from 'react-native';
import {
  getDefaultCameraDevice,
  VisionCamera,
  type PermissionStatus,
} from 'react-native-vision-camera';
import type { Camera, CameraPermission } from '../camera';
import { CameraView } from './CameraView';

const PERMISSIONS_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

export const camera: Camera = {
  async getStatus() {
    const device = await getDefaultCameraDevice('back');
    return {
      permission: PERMISSIONS_BY_STATUS[VisionCamera.cameraPermissionStatus],
      hasDevice: device !== undefined,
      hasTorch: device?.hasTorch ?? false,
    };
  },
  async requestPermission() {
    await VisionCamera.requestCameraPermission();
  },
  openSystemSettings: () => Linking.openSettings(),
  View: CameraView,
};
