import { MAX_IMPORT_BYTE_COUNT } from '@spineout/logic';
import { getResponseData, type ApiClient } from '@/api/api-client';
import { ApiError } from '@/api/api-error';
import type { components } from '@/api/generated';
import type { PickedFile } from '@/platform/files';

export type ProductOptions = components['schemas']['ProductImportOptions'];
export type ProductReport = components['schemas']['ProductImportReport'];
export type SalesOptions = components['schemas']['SalesImportOptions'];
export type SalesReport = components['schemas']['SalesImportReport'];
export type ImportField = components['schemas']['ImportField'];
export type ImportRowError = components['schemas']['ImportRowError'];

export type FileOptions = Pick<ProductOptions, 'mapping' | 'encoding' | 'decimalSeparator'>;
export type FileReport = ProductReport | SalesReport;

export interface Upload<Options> {
  file: PickedFile;
  options: Options;
  dryRun: 'true' | 'false';
}

export function hasColumn({ mapping }: FileReport, field: ImportField): boolean {
  return (mapping[field] ?? []).length > 0;
}

export function uploadProducts(
  api: ApiClient,
  { file, options, dryRun }: Upload<ProductOptions>,
): Promise<ProductReport> {
  return getResponseData(
    api.POST('/imports/products', {
      params: { query: { dryRun } },
      body: { file: file.name, options },
      bodySerializer: () => createFormData(file, options),
    }),
  );
}

export function uploadSales(
  api: ApiClient,
  { file, options, dryRun }: Upload<SalesOptions>,
): Promise<SalesReport> {
  return getResponseData(
    api.POST('/imports/sales', {
      params: { query: { dryRun } },
      body: { file: file.name, options },
      bodySerializer: () => createFormData(file, options),
    }),
  );
}

function createFormData({ byteCount, formDataValue }: PickedFile, options: object): FormData {
  if (byteCount !== null && byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new ApiError(
      'file_too_large',
      `byteCount must be at most ${MAX_IMPORT_BYTE_COUNT}, received ${byteCount}`,
    );
  }
  const formData = new FormData();
  formData.append('options', JSON.stringify(options));
  // React Native's FormData also takes a file's uri, which the standard type does not declare.
  const filePart = formDataValue as Blob;
  formData.append('file', filePart);
  return formData;
}
