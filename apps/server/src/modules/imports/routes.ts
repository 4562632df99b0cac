import { MAX_IMPORT_BYTE_COUNT } from '@spineout/logic';
import { z } from 'zod';
import type { ApiErrorCode } from '../../http/api-error';
import { defineRoute } from '../../http/route';
import { createUploadFormat } from '../../http/upload-format';
import { importProducts } from './products/import-products';
import { importSales } from './sales/import-sales';
import {
  MISSING_INPUT_CODES,
  productOptionsSchema,
  productReportSchema,
  salesOptionsSchema,
  salesReportSchema,
} from './schemas';

const FILE_ERROR_CODES: ApiErrorCode[] = [
  'file_empty',
  'file_unsupported',
  'file_truncated',
  'file_too_large',
  'too_many_rows',
];

const bodyFormat = createUploadFormat(MAX_IMPORT_BYTE_COUNT);
const fileSchema = z
  .instanceof(Buffer, { error: 'must be a file part' })
  .meta({ type: 'string', format: 'binary' });
const querySchema = z.strictObject({
  dryRun: z.enum(['true', 'false']).default('false').describe('Reports without changing data.'),
});

export const importRoutes = [
  defineRoute({
    operationId: 'importProducts',
    method: 'post',
    path: '/imports/products',
    summary: 'Create and update products from a CSV, TSV or XLSX file',
    access: 'admin',
    query: querySchema,
    bodyFormat,
    body: z.object({ file: fileSchema, options: productOptionsSchema.optional() }),
    response: productReportSchema,
    errorCodes: [...FILE_ERROR_CODES, 'columns_required'],
    handle: (context, { query, body: { file, options = {} } }) =>
      importProducts(context, { file, options, isDryRun: query.dryRun === 'true' }),
  }),

  defineRoute({
    operationId: 'importSales',
    method: 'post',
    path: '/imports/sales',
    summary: 'Post the sales and refunds in a CSV, TSV or XLSX file',
    access: 'admin',
    query: querySchema,
    bodyFormat,
    body: z.object({ file: fileSchema, options: salesOptionsSchema.optional() }),
    response: salesReportSchema,
    errorCodes: [...FILE_ERROR_CODES, ...MISSING_INPUT_CODES],
    handle: (context, { query, body: { file, options = {} } }) =>
      importSales(context, { file, options, isDryRun: query.dryRun === 'true' }),
  }),
];
