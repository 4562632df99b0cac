import chardet from 'chardet';
import iconv from 'iconv-lite';
import { ApiError } from '../http/api-error';

export function detectEncoding(content: Buffer): string {
  const encoding = String(chardet.detect(content));
  if (iconv.encodingExists(encoding)) return encoding;
  throw new ApiError('file_unsupported', 'file is not text in a supported encoding');
}
