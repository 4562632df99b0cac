import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FilePicker } from '../files';

const BINARY_MIME_TYPE = 'application/octet-stream';

// The MIME type of a CSV file varies by Android document provider. The server checks the content.
const TEXT_FILE_TYPES =
  Platform.OS === 'ios'
    ? ['public.text']
    : ['text/*', 'application/csv', types.xls, BINARY_MIME_TYPE];

export const filePicker: FilePicker = {
  async pickSpreadsheet() {
    try {
      const [file] = await pick({ type: [...TEXT_FILE_TYPES, types.xlsx] });
      const name = file.name ?? 'spreadsheet';
      return {
        name,
        byteCount: file.size,
        formDataValue: { uri: file.uri, name, type: file.type ?? BINARY_MIME_TYPE },
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
