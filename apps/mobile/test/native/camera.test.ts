import { Linking } from 'react-native';
import { camera } from '@/platform/native/camera';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { cameraPermissionStatus: 'authorized', requestCameraPermission: jest.fn() },
  getDefaultCameraDevice: jest.fn(),
}));

const { VisionCamera, getDefaultCameraDevice } = jest.requireMock('react-native-vision-camera');

afterEach(() => jest.restoreAllMocks());

it.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('maps the permission status %s to %s', async (status, expectedPermission) => {
  jest.replaceProperty(VisionCamera, 'cameraPermissionStatus', status);

  expect(await camera.getStatus()).toMatchObject({ permission: expectedPermission });
});

it.each([
  [undefined, { hasDevice: false, hasTorch: false }],
  [{ hasTorch: false }, { hasDevice: true, hasTorch: false }],
  [{ hasTorch: true }, { hasDevice: true, hasTorch: true }],
])('reports the capabilities of the device %j', async (device, expectedCapabilities) => {
  getDefaultCameraDevice.mockResolvedValueOnce(device);

  expect(await camera.getStatus()).toMatchObject(expectedCapabilities);
});

it('requests the camera permission', async () => {
  await camera.requestPermission();

  expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(1);
});

it('opens the system settings', async () => {
  await camera.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
