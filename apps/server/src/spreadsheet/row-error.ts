import type { Field } from './columns';

export const ROW_ERROR_CODES = [
  'extra_cells',
  'missing_cells',
  'invalid_format',
  'invalid_check_digit',
  'price_code',
  'rounded_code',
  'invalid_text',
  'undecodable_text',
  'invalid_number',
  'ambiguous_number',
  'too_many_decimals',
  'out_of_range',
  'invalid_kind',
  'missing_title',
  'duplicate_row',
  'invalid_date',
  'future_date',
  'missing_value',
  'unmatched_product',
] as const;
export type RowErrorCode = (typeof ROW_ERROR_CODES)[number];

interface RowErrorDetails {
  field?: Field;
  value?: string;
  /** For `duplicate_row`, the row that has the same product. */
  firstRowNumber?: number;
}

/** One row cannot be imported. The other rows are not affected. */
export class RowError extends Error {
  override readonly name = 'RowError';

  constructor(
    readonly code: RowErrorCode,
    readonly details: RowErrorDetails = {},
  ) {
    super(code);
  }
}
