import { renderHook } from '@testing-library/react-native';
import { useBarcodeOutput as useIosOutput } from '@/platform/native/useBarcodeOutput';
import { useBarcodeOutput as useAndroidOutput } from '@/platform/native/useBarcodeOutput.android';

jest.mock('react-native-vision-camera', () => ({
  useObjectOutput: jest.fn(),
  isScannedCode: (object: object) => 'value' in object,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const { useObjectOutput } = jest.requireMock('react-native-vision-camera');
const { useBarcodeScannerOutput } = jest.requireMock('react-native-vision-camera-barcode-scanner');

function emitIosFrame(value: string | undefined, format: string) {
  const [options] = useObjectOutput.mock.lastCall;
  options.onObjectsScanned([{ value, type: format }]);
}

function emitAndroidFrame(value: string | undefined, format: string) {
  const [options] = useBarcodeScannerOutput.mock.lastCall;
  options.onBarcodeScanned([{ rawValue: value, format }]);
}

describe.each([
  ['iOS', useIosOutput, emitIosFrame],
  ['Android', useAndroidOutput, emitAndroidFrame],
])('on %s', (_platform, useOutput, emitFrame) => {
  function renderOutput() {
    const onBarcodesDetected = jest.fn();
    renderHook(() => useOutput({ onBarcodesDetected, onError: jest.fn() }));
    return onBarcodesDetected;
  }

  it('reports the value and format of a barcode', () => {
    const onBarcodesDetected = renderOutput();

    emitFrame('9780306406157', 'ean-13');

    expect(onBarcodesDetected).toHaveBeenCalledWith([{ value: '9780306406157', format: 'ean-13' }]);
  });

  it.each([
    ['an undecoded barcode', undefined, 'ean-13'],
    ['an unsupported format', '12345678', 'code-128'],
  ])('ignores %s', (_name, value, format) => {
    const onBarcodesDetected = renderOutput();

    emitFrame(value, format);

    expect(onBarcodesDetected).not.toHaveBeenCalled();
  });
});
