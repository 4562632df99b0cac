import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { CameraView } from '@/platform/native/CameraView';
import { useBarcodeOutput } from '@/platform/native/useBarcodeOutput';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: jest.fn(),
}));
jest.mock('@/platform/native/useBarcodeOutput');

const { useCameraDevice } = jest.requireMock('react-native-vision-camera');

function renderCameraView(device: { hasTorch: boolean } | undefined, isActive = true) {
  useCameraDevice.mockReturnValue(device);
  render(
    <CameraView isActive={isActive} isTorchOn onBarcodesDetected={jest.fn()} onError={jest.fn()} />,
  );
}

it('renders nothing without a camera device', () => {
  renderCameraView(undefined);

  expect(screen.toJSON()).toBeNull();
});

it('stops the capture session when isActive is false', () => {
  renderCameraView({ hasTorch: true }, false);

  expect(screen.root.props.isActive).toBe(false);
});

it('scans only the part of the frame that a low view shows', () => {
  renderCameraView({ hasTorch: true });

  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 300, height: 160 } } });

  expect(useBarcodeOutput).toHaveBeenLastCalledWith(
    expect.objectContaining({ visibleFraction: 0.4 }),
  );
});

it('scans the whole frame on a landscape screen', () => {
  renderCameraView({ hasTorch: true });
  jest.spyOn(Dimensions, 'get').mockReturnValueOnce({ width: 1280, height: 800 });

  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 1280, height: 160 } } });

  expect(useBarcodeOutput).toHaveBeenLastCalledWith(
    expect.objectContaining({ visibleFraction: 1 }),
  );
});

it('sets no torch mode before the session starts', () => {
  renderCameraView({ hasTorch: true });

  expect(screen.root.props.torchMode).toBeUndefined();
});

it('turns the torch on after the session starts', () => {
  renderCameraView({ hasTorch: true });

  fireEvent(screen.root, 'started');

  expect(screen.root.props.torchMode).toBe('on');
});

it('sets no torch mode on a device without a torch', () => {
  renderCameraView({ hasTorch: false });

  fireEvent(screen.root, 'started');

  expect(screen.root.props.torchMode).toBeUndefined();
});
