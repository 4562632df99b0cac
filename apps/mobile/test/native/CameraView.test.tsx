import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { CameraView } from '@/platform/native/CameraView';
import { useBarcodeOutput } from '@/platform/native/useBarcodeOutput';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: jest.fn(),
}));
jest.mock('@/platform/native/useBarcodeOutput');

const { useCameraDevice } = jest.requireMock('react-native-vision-camera');

const onError = jest.fn();

afterEach(() => jest.restoreAllMocks());

function buildCameraView(isActive: boolean) {
  return (
    <CameraView isActive={isActive} isTorchOn onBarcodesDetected={jest.fn()} onError={onError} />
  );
}

function renderCameraView(device: { hasTorch: boolean } | undefined, isActive = true) {
  useCameraDevice.mockReturnValue(device);
  render(buildCameraView(isActive));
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

it.each([
  ['ios', 2],
  ['android', undefined],
] as const)('on %s, sets zoom to %s', (platform, expectedZoom) => {
  jest.replaceProperty(Platform, 'OS', platform);

  renderCameraView({ hasTorch: true });

  expect(screen.root.props.zoom).toBe(expectedZoom);
});

it('reports a session error', () => {
  renderCameraView({ hasTorch: true });
  const error = new Error('Camera is disabled');

  screen.root.props.onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('releases the capture session when isActive becomes false', () => {
    renderCameraView({ hasTorch: true });

    screen.rerender(buildCameraView(false));

    expect(screen.toJSON()).toBeNull();
  });

  it('sets no torch mode before the next session starts', () => {
    renderCameraView({ hasTorch: true });
    fireEvent(screen.root, 'started');
    screen.rerender(buildCameraView(false));

    screen.rerender(buildCameraView(true));

    expect(screen.root.props.torchMode).toBeUndefined();
  });

  it('ignores a canceled torch request', () => {
    renderCameraView({ hasTorch: true });

    screen.root.props.onError(
      new Error(
        'androidx.camera.core.CameraControl$OperationCanceledException: Camera is not active.',
      ),
    );

    expect(onError).not.toHaveBeenCalled();
  });

  it('draws the preview in a TextureView', () => {
    renderCameraView({ hasTorch: true });

    expect(screen.root.props.implementationMode).toBe('compatible');
  });
});
