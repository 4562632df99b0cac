import { renderHook } from '@testing-library/react-native';
import { useBarcodeOutput as useIosOutput } from '@/platform/native/useBarcodeOutput';
import { useBarcodeOutput as useAndroidOutput } from '@/platform/native/useBarcodeOutput.android';

jest.mock('react-native-vision-camera', () => ({
  useObjectOutput: jest.fn(),
  isScannedCode: (object: object) => 'value' in object,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(() => ({ currentResolution: { width: 1280, height: 720 } })),
}));

const { useObjectOutput } = jest.requireMock('react-native-vision-camera');
const { useBarcodeScannerOutput } = jest.requireMock('react-native-vision-camera-barcode-scanner');

function emitIosFrame(value: string | undefined, format: string, centerY = 0.5) {
  const [options] = useObjectOutput.mock.lastCall;
  options.onObjectsScanned([
    { value, type: format, boundingBox: { x: centerY - 0.05, width: 0.1 } },
  ]);
}

function emitAndroidFrame(value: string | undefined, format: string, centerY = 0.5) {
  const [options] = useBarcodeScannerOutput.mock.lastCall;
  options.onBarcodeScanned([
    {
      rawValue: value,
      format,
      boundingBox: { top: centerY * 1280 - 64, bottom: centerY * 1280 + 64 },
    },
  ]);
}

describe.each([
  ['iOS', useIosOutput, emitIosFrame],
  ['Android', useAndroidOutput, emitAndroidFrame],
])('on %s', (_platform, useOutput, emitFrame) => {
  function renderOutput() {
    const onBarcodesDetected = jest.fn();
    renderHook(() => useOutput({ visibleFraction: 0.4, onBarcodesDetected, onError: jest.fn() }));
    return onBarcodesDetected;
  }

  it('reports the value and format of a barcode', () => {
    const onBarcodesDetected = renderOutput();

    emitFrame('9780306406157', 'ean-13');

    expect(onBarcodesDetected).toHaveBeenCalledWith([{ value: '9780306406157', format: 'ean-13' }]);
  });

  it.each([
    [0.28, 0],
    [0.32, 1],
    [0.68, 1],
    [0.72, 0],
  ])(
    'with visibleFraction 0.4, reports a barcode at centerY %d %i times',
    (centerY, expectedCallCount) => {
      const onBarcodesDetected = renderOutput();

      emitFrame('9780306406157', 'ean-13', centerY);

      expect(onBarcodesDetected).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  it.each([
    ['an undecoded barcode', undefined, 'ean-13'],
    ['an unsupported format', '12345678', 'code-128'],
  ])('ignores %s', (_name, value, format) => {
    const onBarcodesDetected = renderOutput();

    emitFrame(value, format);

    expect(onBarcodesDetected).not.toHaveBeenCalled();
  });
});

it.each([
  ['bounding box', { width: 1280, height: 720 }, { top: 0, bottom: 0 }],
  ['frame resolution', undefined, { top: 10, bottom: 20 }],
])('on Android, reports a barcode without a %s', (_title, currentResolution, boundingBox) => {
  const onBarcodesDetected = jest.fn();
  useBarcodeScannerOutput.mockReturnValueOnce({ currentResolution });
  renderHook(() =>
    useAndroidOutput({ visibleFraction: 0.4, onBarcodesDetected, onError: jest.fn() }),
  );

  const [{ onBarcodeScanned }] = useBarcodeScannerOutput.mock.lastCall;
  onBarcodeScanned([{ rawValue: '9780306406157', format: 'ean-13', boundingBox }]);

  expect(onBarcodesDetected).toHaveBeenCalledTimes(1);
});
