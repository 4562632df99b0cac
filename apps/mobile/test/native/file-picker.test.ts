import { filePicker } from '@/platform/native/file-picker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { xlsx: 'org.openxmlformats.spreadsheetml.sheet' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const { pick } = jest.requireMock('@react-native-documents/picker');

it('returns the picked file as a FormData part', async () => {
  pick.mockResolvedValue([{ uri: 'file:///a.csv', name: 'a.csv', type: 'text/csv', size: 120 }]);

  expect(await filePicker.pickSpreadsheet()).toEqual({
    name: 'a.csv',
    byteCount: 120,
    formDataValue: { uri: 'file:///a.csv', name: 'a.csv', type: 'text/csv' },
  });
});

it('supplies a name and a type when the provider reports none', async () => {
  pick.mockResolvedValue([{ uri: 'content://documents/1', name: null, type: null, size: null }]);

  const file = await filePicker.pickSpreadsheet();

  expect(file?.formDataValue).toEqual({
    uri: 'content://documents/1',
    name: 'spreadsheet',
    type: 'application/octet-stream',
  });
});

it('returns null on cancellation', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickSpreadsheet()).toBeNull();
});

it('rethrows any other error', async () => {
  pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(filePicker.pickSpreadsheet()).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
});
