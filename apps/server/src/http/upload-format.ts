import multer from 'multer';
import { promisify } from 'node:util';
import { ApiError } from './api-error';
import type { BodyFormat } from './body-format';

/** A multipart body with the part `file` and an optional JSON part `options`. */
export function createUploadFormat(maxByteCount: number): BodyFormat {
  const limits = { fileSize: maxByteCount, files: 2, fields: 1 };
  const parseMultipart = promisify(multer({ limits }).any());
  return {
    contentType: 'multipart/form-data',
    async readBody(request, response): Promise<unknown> {
      try {
        await parseMultipart(request, response);
        const files = Array.isArray(request.files) ? request.files : [];
        const findPart = (name: string): Buffer | undefined =>
          files.find((file) => file.fieldname === name)?.buffer;
        const fields = (request.body ?? {}) as { options?: string };
        // A client that sets the part's content type sends `options` as a file.
        const optionsJson = fields.options ?? findPart('options')?.toString() ?? '{}';
        return { file: findPart('file'), options: JSON.parse(optionsJson) as unknown };
      } catch (error) {
        if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
          throw new ApiError('file_too_large', `file is larger than ${maxByteCount} bytes`);
        }
        throw new ApiError('invalid_request', `multipart body is malformed: ${String(error)}`);
      }
    },
  };
}
